import {AppState, type AppStateStatus} from 'react-native';
import type {AppStateMonitor} from '../AppStateMonitor';

// iOS reports `inactive` while a permission prompt or Control Centre covers the visible app.
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const appStateMonitor: AppStateMonitor = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) === isForeground) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
