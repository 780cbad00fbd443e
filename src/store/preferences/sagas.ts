import {all, call} from 'typed-redux-saga';
import {getServices, watchSelector, type Saga} from '../sagaEffects';
import {selectLanguage, selectPreferences} from './selectors';

export function* preferencesSaga(): Saga {
  const {i18n, platform} = yield* getServices();
  yield* all([
    watchSelector(selectLanguage, language => call(() => i18n.changeLanguage(language))),
    watchSelector(
      state => selectPreferences(state).theme,
      theme => call(() => platform.appearanceGateway.setColorScheme(theme)),
    ),
  ]);
}
