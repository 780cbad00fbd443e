import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundRefreshGateway} from '../BackgroundRefreshGateway';

const MIN_INTERVAL_MINUTES = 15;

export const backgroundRefreshGateway: BackgroundRefreshGateway = {
  registerTask(task) {
    // The system penalises an app that does not finish a task, also one that has timed out.
    const finishTask = (taskId: string): void => BackgroundFetch.finish(taskId);
    const runTask = (taskId: string): Promise<void> => task().finally(() => finishTask(taskId));

    BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    const config = {
      minimumFetchInterval: MIN_INTERVAL_MINUTES,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    };
    // iOS rejects this when the user has turned Background App Refresh off.
    BackgroundFetch.configure(config, taskId => void runTask(taskId), finishTask).catch(() => {});
  },
};
