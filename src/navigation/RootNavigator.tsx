import React from 'react';
import {useAppSelector} from '../hooks/useStore';
import {
  selectCurrentUserId,
  selectSessionPhase,
  selectSignedInPhase,
} from '../store/session/selectors';
import PhaseNavigator from './PhaseNavigator';
import SignedInNavigator from './SignedInNavigator';

export default function RootNavigator(): React.JSX.Element | null {
  const phase = useAppSelector(selectSessionPhase);
  const signedInPhase = useAppSelector(selectSignedInPhase);
  const userId = useAppSelector(selectCurrentUserId);
  if (phase === 'restoring') return null;
  return (
    <>
      {userId !== undefined && (
        <SignedInNavigator key={`${userId}:${signedInPhase}`} phase={signedInPhase} />
      )}
      {phase === 'guest' && <PhaseNavigator phase="guest" />}
    </>
  );
}
