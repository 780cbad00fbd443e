import React from 'react';
import PhotoViewerScreen from '../components/Photos/PhotoViewerScreen';
import {useAppSelector} from '../hooks/useStore';
import {selectSessionPhase, type SessionPhase} from '../store/session/selectors';
import PhaseNavigator from './PhaseNavigator';
import type {ScreenRegistry} from './routes';
import {accountScreens, guestScreens, profileSetupScreens} from './screens/accountScreens';
import {chatScreens} from './screens/chatScreens';
import {exploreScreens} from './screens/exploreScreens';
import {planScreens} from './screens/planScreens';

export const SCREENS_BY_PHASE: Record<Exclude<SessionPhase, 'restoring'>, ScreenRegistry> = {
  guest: guestScreens,
  profileSetup: profileSetupScreens,
  member: {
    ...exploreScreens,
    ...planScreens,
    ...chatScreens,
    ...accountScreens,
    PhotoViewer: {component: PhotoViewerScreen, options: {animation: 'fade'}},
  },
};

export default function RootNavigator(): React.JSX.Element | null {
  const phase = useAppSelector(selectSessionPhase);
  if (phase === 'restoring') return null;
  return <PhaseNavigator key={phase} phase={phase} screens={SCREENS_BY_PHASE[phase]} />;
}
