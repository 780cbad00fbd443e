import {all, put, select} from 'typed-redux-saga';
import {api} from '../requests/api';
import {runRequestWithRetry} from '../requests/sagas';
import {watchResync, watchSelector, type Saga} from '../sagaEffects';
import {selectCurrentUser, selectUnsavedLocale, type AccountLocale} from '../session/selectors';
import {currentUserReceived, localeSaved} from '../session/slice';
import {takeEveryServerEvent} from './serverEvents';

function* saveLocale(locale: AccountLocale): Saga {
  if (!locale.language && !locale.hourCycle) return;
  const user = yield* select(selectCurrentUser);
  if (locale.language || locale.hourCycle !== user?.hourCycle) {
    const outcome = yield* runRequestWithRetry(api.updateCurrentUser, locale);
    if (outcome.status !== 'succeeded') return;
  }
  yield* put(localeSaved(locale));
}

export function* sessionSyncSaga(): Saga {
  yield* all([
    watchResync(() => runRequestWithRetry(api.getCurrentUser, undefined), {scope: 'account'}),
    watchSelector(selectUnsavedLocale, locale => watchResync(() => saveLocale(locale))),
    takeEveryServerEvent('current_user_changed', ({user}) => put(currentUserReceived(user))),
  ]);
}
