import {RESYNC_SCOPES, type ResyncScope} from '@nowish/contract';
import {addToMultimap} from '../collections';
import type {Database} from '../db/database';
import type {ServerEvent} from '../events/serverEvent';
import {findReaderIds} from '../modules/chat/chatQueries';

/** The users that an event outdates: those in `userIds`, and the readers of `chatPlanId`. */
interface EventEffect {
  scopes: readonly ResyncScope[];
  userIds?: string[];
  chatPlanId?: string;
}

function getEventEffect(event: ServerEvent): EventEffect {
  switch (event.type) {
    case 'messages_created':
    case 'messages_changed':
    case 'chat_history_changed':
      return {scopes: ['chats'], chatPlanId: event.planId};
    case 'chat_state_changed':
      return {scopes: ['chats'], userIds: [event.userId]};
    case 'notifications_created':
    case 'notification_statuses_changed':
      return {scopes: ['notifications'], userIds: event.userIds};
    case 'notifications_read':
      return {scopes: ['notifications'], userIds: [event.userId]};
    case 'user_changed':
      return {scopes: ['account'], userIds: [event.userId]};
    case 'plan_cancelled':
      return {scopes: RESYNC_SCOPES, chatPlanId: event.planId};
    case 'rsvp_changed':
      return {scopes: RESYNC_SCOPES, userIds: [event.userId]};
    case 'plan_viewers_changed':
    case 'blocks_changed':
    case 'user_event':
      return {scopes: RESYNC_SCOPES, userIds: event.userIds};
    // A delivery's `onMissedEvents`, the handshake or a new subscription covers each of these.
    case 'plan_changed':
    case 'notification_recheck_requested':
    case 'notification_mail_due':
    case 'availability_changed':
    case 'sessions_revoked':
      return {scopes: []};
  }
}

/** Returns what each user has to refetch after missing `events`, by user id. */
export async function findMissedScopes(
  database: Database,
  events: ServerEvent[],
): Promise<Map<string, Set<ResyncScope>>> {
  const scopesByUserId = new Map<string, Set<ResyncScope>>();
  const scopesByPlanId = new Map<string, Set<ResyncScope>>();

  function addScopes(userIds: Iterable<string>, scopes: Iterable<ResyncScope>): void {
    for (const userId of userIds)
      for (const scope of scopes) addToMultimap(scopesByUserId, userId, scope);
  }

  for (const {scopes, userIds = [], chatPlanId} of events.map(getEventEffect)) {
    addScopes(userIds, scopes);
    if (chatPlanId) for (const scope of scopes) addToMultimap(scopesByPlanId, chatPlanId, scope);
  }
  for (const [planId, readerIds] of await findReaderIds(database, [...scopesByPlanId.keys()]))
    addScopes(readerIds, scopesByPlanId.get(planId) ?? []);
  return scopesByUserId;
}
