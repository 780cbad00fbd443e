import 'react-native-gesture-handler/jestSetup';
import {act, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {createI18n} from '../../src/i18n';
import RootNavigator from '../../src/navigation/RootNavigator';
import {PlatformContext} from '../../src/platform/PlatformContext';
import {createStore} from '../../src/store/createStore';
import {routesChanged} from '../../src/store/navigation/slice';
import {selectSessionPhase} from '../../src/store/session/selectors';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

/** A string outside Text is an error on a phone, but renders in a browser. */
function expectStringsInsideText() {
  const strings = screen.UNSAFE_root.findAll(
    ({type}) => typeof type === 'string' && type !== 'Text',
  ).flatMap(({children}) => children.filter(child => typeof child === 'string'));
  expect(strings).toEqual([]);
}

/** Renders `route` from the state that `actions` produce. No saga runs. Requires fake timers. */
export async function renderScreen(route, actions) {
  const platform = createFakePlatform();
  const i18n = createI18n('en');
  const {store} = createStore(platform, i18n);
  for (const action of actions) store.dispatch(action);
  store.dispatch(routesChanged({phase: selectSessionPhase(store.getState()), routes: [route]}));
  render(
    <PlatformContext value={platform}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
            <RootNavigator />
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </PlatformContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  expectStringsInsideText();
  return store;
}
