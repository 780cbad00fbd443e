import {availabilitySyncSaga} from './availabilitySync';
import {chatSyncSaga} from './chatSync';
import {connectionSaga} from './connection';
import {exploreSyncSaga} from './exploreSync';
import {groupsSyncSaga} from './groupsSync';
import {notificationSyncSaga} from './notificationSync';
import {plansSyncSaga} from './plansSync';
import {resyncSaga} from './resync';
import {forwardServerEvents} from './serverEvents';
import {sessionSyncSaga} from './sessionSync';

/** The only consumers of socket events. */
export const SYNC_SAGAS = [
  forwardServerEvents,
  connectionSaga,
  resyncSaga,
  sessionSyncSaga,
  plansSyncSaga,
  exploreSyncSaga,
  availabilitySyncSaga,
  chatSyncSaga,
  notificationSyncSaga,
  groupsSyncSaga,
];
