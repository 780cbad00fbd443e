import {nanoid} from '@reduxjs/toolkit';
import {all, call, cancelled, delay, put, race, select, take, takeEvery} from 'typed-redux-saga';
import {getFailureMessage} from '../../utils/failureMessage';
import {getBackoffDelayMs, isRetryableFailure} from '../../utils/retry';
import {selectIsOffline} from '../connectivity/selectors';
import {accountCleared, resyncRequested} from '../lifecycleActions';
import {showActionNotice} from '../notices/sagas';
import {noticeDismissed, noticeShown} from '../notices/slice';
import {getServices, toRequestFailure, waitUntil, type Saga} from '../sagaEffects';
import {selectIsSocketConnected, selectResumeToken} from '../socket/selectors';
import {resumeTokenDiscarded} from '../socket/slice';
import type {Request, RequestOutcome} from './createRequest';
import {entitiesReceived} from './entities';
import {selectRequestEntry} from './selectors';
import {
  commandRequested,
  queryInvalidated,
  queryRequested,
  requestSettled,
  requestStarted,
  type CommandInvocation,
  type QueryInvocation,
  type RequestEntry,
  type RequestInvocation,
} from './slice';

const MAX_RETRY_COUNT = 6;

function* executeRequest<Args, Result>(
  request: Request<Args, Result>,
  args: Args,
): Saga<RequestOutcome<Result>> {
  const services = yield* getServices();
  try {
    const {response} = yield* race({
      response: call(async () => ({result: await request.execute(services, args)})),
      cleared: take(accountCleared.match),
    });
    return response ? {status: 'succeeded', ...response} : {status: 'superseded'};
  } catch (error) {
    return {status: 'failed', failure: yield* toRequestFailure(error)};
  }
}

function* publishOutcome<Args, Result>(
  request: Request<Args, Result>,
  args: Args,
  outcome: RequestOutcome<Result>,
): Saga {
  if (outcome.status === 'failed') {
    // Some failed requests are repeated only by a full resync.
    if (yield* select(selectResumeToken)) yield* put(resumeTokenDiscarded());
    yield* put(request.failed({args, failure: outcome.failure}));
  }
  if (outcome.status !== 'succeeded') return;
  const {result} = outcome;
  yield* put(entitiesReceived(result));
  yield* put(request.succeeded({args, result}));
  for (const {name} of request.invalidates ?? []) yield* put(queryInvalidated(name));
}

/** Runs a request whose status no component observes. Never throws. */
export function* runRequest<Args, Result>(
  request: Request<Args, Result>,
  args: Args,
): Saga<RequestOutcome<Result>> {
  const outcome = yield* executeRequest(request, args);
  yield* publishOutcome(request, args, outcome);
  return outcome;
}

/** Includes the resync that follows, because it restarts most callers and would repeat their request. */
function* waitForReconnection(): Saga {
  yield* waitUntil(state => !selectIsOffline(state));
  if (!(yield* select(selectIsSocketConnected))) yield* take(resyncRequested.match);
}

/** Runs an idempotent request that has no Retry button, and repeats it after a transient failure. */
export function* runRequestWithRetry<Args, Result>(
  request: Request<Args, Result>,
  args: Args,
): Saga<RequestOutcome<Result>> {
  for (let retryCount = 0; ; retryCount += 1) {
    const outcome = yield* runRequest(request, args);
    if (outcome.status !== 'failed') return outcome;
    if (!isRetryableFailure(outcome.failure) || retryCount === MAX_RETRY_COUNT) return outcome;
    yield* delay(outcome.failure.retryAfterMs ?? getBackoffDelayMs(retryCount));
    if (yield* select(selectIsOffline)) yield* waitForReconnection();
  }
}

/** Runs a request and records its status under `key`. Only the latest request of a key is published. */
function* runTrackedRequest<Args, Result>(
  {request, args, key}: RequestInvocation<Args, Result>,
  getEntry: (outcome: RequestOutcome<Result>) => RequestEntry,
): Saga<RequestOutcome<Result>> {
  const pendingId = nanoid();
  function* isLatestRequest(): Saga<boolean> {
    return (yield* select(selectRequestEntry, key))?.pendingId === pendingId;
  }
  yield* put(requestStarted({key, pendingId}));
  try {
    const outcome = yield* executeRequest(request, args);
    if (!(yield* isLatestRequest())) return {status: 'superseded'};
    yield* publishOutcome(request, args, outcome);
    yield* put(requestSettled({key, ...getEntry(outcome)}));
    return outcome;
  } finally {
    if ((yield* cancelled()) && (yield* isLatestRequest())) yield* put(requestSettled({key}));
  }
}

function* runQuery(query: QueryInvocation): Saga {
  const cachedResult = (yield* select(selectRequestEntry, query.key))?.result;
  const request =
    cachedResult && query.mapRequest
      ? query.mapRequest(query.request, cachedResult)
      : query.request;
  yield* runTrackedRequest({...query, request}, outcome => {
    if (outcome.status === 'superseded') return {};
    if (outcome.status === 'succeeded')
      return {result: query.mapResult?.(outcome.result) ?? outcome.result};
    const {failure} = outcome;
    // A permanent failure, such as NOT_FOUND after a block, also withdraws the cached result.
    return isRetryableFailure(failure) ? {failure} : {failure, result: undefined};
  });
}

/** Runs a user's command, unless one with the same key is in flight, and offers Retry on a failure. */
function* runCommand<Args, Result>(command: CommandInvocation<Args, Result>): Saga {
  const {i18n} = yield* getServices();
  if ((yield* select(selectRequestEntry, command.key))?.pendingId) return;
  const outcome = yield* runTrackedRequest(command, settled =>
    settled.status === 'failed' ? {failure: settled.failure} : {},
  );
  if (outcome.status === 'succeeded') command.onSuccess?.(outcome.result);
  if (outcome.status !== 'failed') return;

  const {failure} = outcome;
  command.onFailure?.(failure);
  // After UNAUTHENTICATED, the sign-in screen explains the expired session.
  if (command.failureDisplay === 'inline' || failure.code === 'UNAUTHENTICATED') return;
  const notice = {message: getFailureMessage(failure)};
  const {isApplied = () => false} = command;
  if (!isRetryableFailure(failure)) {
    yield* put(noticeShown(notice));
  } else if (!isApplied()) {
    const {isRetried, isObsolete} = yield* race({
      isRetried: showActionNotice({...notice, actionLabel: i18n.t('common.retry')}),
      isObsolete: waitUntil(isApplied),
    });
    if (isObsolete) yield* put(noticeDismissed());
    if (isRetried) yield* runCommand(command);
  }
}

export function* requestsSaga(): Saga {
  yield* all([
    takeEvery(queryRequested.match, ({payload}) => runQuery(payload)),
    takeEvery(commandRequested.match, ({payload}) => runCommand(payload)),
  ]);
}
