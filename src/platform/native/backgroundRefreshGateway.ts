import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundRefreshGateway} from '../BackgroundRefreshGateway';
import {appStateMonitor} from './appStateMonitor';

const FETCH_CONFIG = {
  // In minutes.
  minimumFetchInterval: 15,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

function runOnceInForeground(callback: () => void): void {
  if (appStateMonitor.isForeground()) return callback();
  const unsubscribe = appStateMonitor.subscribe(() => {
    unsubscribe();
    callback();
  });
}

export const backgroundRefreshGateway: BackgroundRefreshGateway = {
  registerTask(task) {
    // The system penalises an app that does not finish a task, also one that has timed out.
    const finishTask = (taskId: string): void => BackgroundFetch.finish(taskId);
    const runTask = (taskId: string): Promise<void> => task().finally(() => finishTask(taskId));

    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );

    function configureFetch(): void {
      // iOS rejects this when the user has turned Background App Refresh off.
      BackgroundFetch.configure(FETCH_CONFIG, id => void runTask(id), finishTask).catch(() => {});
    }
    // On Android, `configure` finishes and cancels a running job, such as the one that started this
    // process. iOS delivers its event only after `configure`.
    if (Platform.OS === 'android') runOnceInForeground(configureFetch);
    else configureFetch();
  },
};
