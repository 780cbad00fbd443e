import {configureStore, Tuple, type Store} from '@reduxjs/toolkit';
import type {i18n as I18n} from 'i18next';
import createSagaMiddleware from 'redux-saga';
import type {PlatformServices} from '../platform/PlatformServices';
import {createServices} from '../services/createServices';
import StateStorage from './persistence/StateStorage';
import {rootReducer, sliceDeclarations, type RootState} from './rootReducer';
import {rootSaga} from './rootSaga';

export type AppStore = Store<RootState>;

export interface StoreRuntime {
  store: AppStore;
  /** Restores stored state and runs the sagas. Returns a function that stops them. */
  startSagas: () => () => void;
}

export function createStore(platform: PlatformServices, i18n: I18n): StoreRuntime {
  const sagaMiddleware = createSagaMiddleware({
    context: {
      services: createServices(platform, i18n),
      stateStorage: new StateStorage(platform.keyValueStore, sliceDeclarations),
    },
    onError: error => platform.crashReporter.reportError(error),
  });
  return {
    store: configureStore({reducer: rootReducer, middleware: () => new Tuple(sagaMiddleware)}),
    startSagas() {
      const task = sagaMiddleware.run(rootSaga);
      return () => task.cancel();
    },
  };
}
