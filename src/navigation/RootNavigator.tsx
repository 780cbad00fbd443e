import React from 'react';
import {useAppSelector} from '../hooks/useStore';
import {selectSessionPhase} from '../store/session/selectors';
import PhaseNavigator from './PhaseNavigator';
import {SCREENS_BY_PHASE} from './screens';

export default function RootNavigator(): React.JSX.Element | null {
  const phase = useAppSelector(selectSessionPhase);
  if (phase === 'restoring') return null;
  return <PhaseNavigator key={phase} phase={phase} screens={SCREENS_BY_PHASE[phase]} />;
}
