import {call} from 'typed-redux-saga';
import {getServices, watchSelector, type Saga} from '../sagaEffects';
import {selectLanguage} from './selectors';

export function* preferencesSaga(): Saga {
  const {i18n} = yield* getServices();
  yield* watchSelector(selectLanguage, language => call(() => i18n.changeLanguage(language)));
}
