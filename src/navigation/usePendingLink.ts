import {StackActions, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {usePlatform} from '../platform/PlatformContext';
import {linkHandled} from '../store/navigation/slice';
import {noticeShown} from '../store/notices/slice';
import {parseDeepLink, type LinkedRoute} from './deepLinks';
import type {RootStackParamList} from './routes';

type Navigator = NavigationContainerRef<RootStackParamList>;

function openRoute(navigator: Navigator, {name, params}: LinkedRoute): void {
  const currentRoute = navigator.getCurrentRoute();
  const isOpen = currentRoute?.name === name && currentRoute.params.planId === params.planId;
  if (isOpen) navigator.setParams(params);
  else navigator.dispatch(StackActions.push(name, params));
}

/** Opens the screen of a link or a tapped notification as soon as `isEnabled`. */
export function usePendingLink(navigator: Navigator, isEnabled: boolean): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {apiUrl} = usePlatform().config;
  const pendingUrl = useAppSelector(state => state.navigation.pendingUrl);

  useEffect(() => {
    if (!isEnabled || pendingUrl === null) return;
    dispatch(linkHandled());
    const route = parseDeepLink(pendingUrl, apiUrl);
    if (route) openRoute(navigator, route);
    else dispatch(noticeShown({message: t('link.invalid')}));
  }, [apiUrl, dispatch, isEnabled, navigator, pendingUrl, t]);
}
