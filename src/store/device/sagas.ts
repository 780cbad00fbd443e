import {SECOND_MS} from '@nowish/contract';
import {all, delay, put} from 'typed-redux-saga';
import {forwardActions, forwardEvents, getServices, watchSelector, type Saga} from '../sagaEffects';
import {selectIsForeground} from './selectors';
import {clockTicked, foregroundChanged, localeRead} from './slice';

/** Runs the one timer behind every countdown. System settings can change while the app is in the background. */
function* trackTimeAndLocale(isForeground: boolean): Saga {
  const {clock, platform} = yield* getServices();
  yield* put(localeRead(platform.localeProvider.getLocale()));
  do {
    yield* put(clockTicked(clock.getNowMs()));
  } while (isForeground && (yield* delay(SECOND_MS)));
}

export function* deviceSaga(): Saga {
  const {clock, platform} = yield* getServices();
  const {appStateMonitor} = platform;
  yield* put(foregroundChanged(appStateMonitor.isForeground()));
  yield* all([
    forwardActions(emit =>
      appStateMonitor.subscribe(isForeground => emit(foregroundChanged(isForeground))),
    ),
    // Otherwise the response that corrects the clock is rendered with the time of the previous tick.
    forwardEvents(clock.events, 'corrected', ({nowMs}) => clockTicked(nowMs)),
    watchSelector(selectIsForeground, trackTimeAndLocale),
  ]);
}
