import {CommonActions, StackActions, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppDispatch, useAppSelector} from '../hooks/useStore';
import {useTranslation} from '../hooks/useTranslation';
import {usePlatform} from '../platform/PlatformContext';
import {linkHandled} from '../store/navigation/slice';
import {noticeShown} from '../store/notices/slice';
import {selectCurrentUserId} from '../store/session/selectors';
import {parseDeepLink, type LinkedRoute} from './deepLinks';
import type {RootStackParamList} from './routes';

type Navigator = NavigationContainerRef<RootStackParamList>;

function openRoute(navigator: Navigator, route: LinkedRoute, userId: string | undefined): void {
  const params = route.name === 'Profile' ? {userId} : route.params;
  const currentRoute = navigator.getCurrentRoute();
  const isOpen =
    currentRoute?.name === route.name &&
    shallowEqual({...currentRoute.params, action: null}, {...params, action: null});
  navigator.dispatch(
    isOpen ? CommonActions.setParams(params) : StackActions.push(route.name, params),
  );
}

/** Opens the screen of a link or a tapped notification as soon as `isEnabled`. */
export function usePendingLink(navigator: Navigator, isEnabled: boolean): void {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {apiUrl} = usePlatform().config;
  const pendingUrl = useAppSelector(state => state.navigation.pendingUrl);
  const userId = useAppSelector(selectCurrentUserId);

  useEffect(() => {
    if (!isEnabled || pendingUrl === null) return;
    dispatch(linkHandled());
    const route = parseDeepLink(pendingUrl, apiUrl);
    if (route) openRoute(navigator, route, userId);
    else dispatch(noticeShown({message: t('link.invalid')}));
  }, [apiUrl, dispatch, isEnabled, navigator, pendingUrl, t, userId]);
}
