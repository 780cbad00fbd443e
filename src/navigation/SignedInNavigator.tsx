import React, {useEffect, useState} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {IsBehindSignInContext} from '../hooks/useIsScreenVisible';
import {useAppSelector} from '../hooks/useStore';
import {selectIsSessionExpired, type SignedInPhase} from '../store/session/selectors';
import PhaseNavigator from './PhaseNavigator';

interface SignedInNavigatorProps {
  phase: SignedInPhase;
}

function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** Stays mounted, hidden and inert, while the session is expired, so that no screen loses its state. */
export default function SignedInNavigator({
  phase,
}: SignedInNavigatorProps): React.JSX.Element | null {
  const isHidden = useAppSelector(selectIsSessionExpired);
  const [wasVisible, setWasVisible] = useState(!isHidden);
  if (!isHidden && !wasVisible) setWasVisible(true);

  useEffect(() => {
    if (!isHidden || Platform.OS !== 'android') return;
    // A back press that sign-in does not handle would otherwise close a hidden screen.
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, [isHidden]);

  if (!wasVisible) return null;
  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}>
      <IsBehindSignInContext value={isHidden}>
        <PhaseNavigator phase={phase} />
      </IsBehindSignInContext>
    </View>
  );
}

// `display: 'none'` would reset scroll positions and the map's camera.
const styles = StyleSheet.create({hidden: {opacity: 0, pointerEvents: 'none'}});
