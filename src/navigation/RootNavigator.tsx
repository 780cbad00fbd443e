import React from 'react';
import StorageErrorScreen from '../components/AppShell/StorageErrorScreen';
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
  const isStorageUnreadable = useAppSelector(state => state.session.status === 'unreadable');
  if (phase === 'restoring') return isStorageUnreadable ? <StorageErrorScreen /> : null;
  return (
    <>
      {userId !== undefined && (
        <SignedInNavigator key={`${userId}:${signedInPhase}`} phase={signedInPhase} />
      )}
      {phase === 'guest' && <PhaseNavigator phase="guest" />}
    </>
  );
}
