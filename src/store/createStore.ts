import {resolveLanguage} from '@nowish/contract';
import {configureStore, Tuple, type Store} from '@reduxjs/toolkit';
import type {i18n as I18n} from 'i18next';
import createSagaMiddleware from 'redux-saga';
import {createI18n} from '../i18n';
import type {PlatformServices} from '../platform/PlatformServices';
import {createServices} from '../services/createServices';
import {backgroundRefreshSaga} from './backgroundRefresh';
import StateStorage from './persistence/StateStorage';
import {rootReducer, sliceDeclarations, type RootState} from './rootReducer';
import {rootSaga, type RootSagaOptions} from './rootSaga';
import {selectStorableState} from './storableState';

export type AppStore = Store<RootState>;

export interface StoreRuntime {
  store: AppStore;
  i18n: I18n;
  /** Restores stored state and runs the sagas. Returns a function that stops them. */
  startSagas: (options?: RootSagaOptions) => () => void;
}

interface RunningStore {
  refresh: () => Promise<void>;
  stop: () => void;
}

/** One store at a time writes a device's storage and tray. */
const runningStores = new WeakMap<PlatformServices, RunningStore>();

export function createStore(
  platform: PlatformServices,
  i18n = createI18n(resolveLanguage(platform.localeProvider.getLocale().languageTags)),
): StoreRuntime {
  const sagaMiddleware = createSagaMiddleware({
    context: {
      services: createServices(platform, i18n),
      stateStorage: new StateStorage(platform.keyValueStore, sliceDeclarations),
      selectStorableState,
    },
    onError: error => platform.crashReporter.reportError(error),
  });
  return {
    store: configureStore({reducer: rootReducer, middleware: () => new Tuple(sagaMiddleware)}),
    i18n,
    startSagas(options) {
      runningStores.get(platform)?.stop();
      const tasks = new Set([sagaMiddleware.run(rootSaga, options)]);
      const runningStore: RunningStore = {
        async refresh() {
          const task = sagaMiddleware.run(backgroundRefreshSaga);
          tasks.add(task);
          await task.toPromise().finally(() => tasks.delete(task));
        },
        stop() {
          for (const task of tasks) task.cancel();
          if (runningStores.get(platform) === runningStore) runningStores.delete(platform);
        },
      };
      runningStores.set(platform, runningStore);
      return runningStore.stop;
    },
  };
}

/** Uses the mounted app's store or, with no component mounted, one of its own. */
export async function runBackgroundRefresh(platform: PlatformServices): Promise<void> {
  const stopOwnSagas = runningStores.has(platform)
    ? undefined
    : createStore(platform).startSagas({isHeadless: true});
  await runningStores.get(platform)?.refresh().finally(stopOwnSagas);
}
