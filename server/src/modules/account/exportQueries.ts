import type {Selectable} from 'kysely';
import type {Database} from '../../db/database';
import type {Tables} from '../../db/tables';

interface ExportQuery {
  execute(): Promise<object[]>;
}

/**
 * Returns the query of each list in the export. Omitted on purpose: token hashes, other people's
 * blocks of and reports about the user, and the copies of other people's content in reports.
 */
export function buildExportQueries(
  database: Database,
  userId: string,
): Record<string, ExportQuery> {
  return {
    sessions: database
      .selectFrom('sessions')
      .select(['id', 'pushToken', 'createdAt', 'expiresAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
    hostedPlans: database
      .selectFrom('plans')
      .select(['id', 'pitch', 'category', 'capacity', 'coverMediaId'])
      .select(['placeName', 'lat', 'lng', 'isApproximate'])
      .select(['startAt', 'durationMin', 'timeZone', 'cancelledAt', 'createdAt', 'updatedAt'])
      .where('hostId', '=', userId)
      .orderBy('createdAt'),
    rsvps: database
      .selectFrom('rsvps')
      .select(['planId', 'state', 'arrivalStatus', 'changedAt'])
      .where('userId', '=', userId)
      .orderBy('changedAt'),
    messages: database
      .selectFrom('messages')
      .select(['id', 'planId', 'messageType', 'text', 'photoMediaId', 'sentAt'])
      .where('senderId', '=', userId)
      .orderBy('sentAt')
      .orderBy('sequenceNumber'),
    chatStates: database.selectFrom('chatStates').selectAll().where('userId', '=', userId),
    nearbyAlerts: database.selectFrom('nearbyAlerts').selectAll().where('userId', '=', userId),
    capacityAlerts: database
      .selectFrom('capacityAlerts')
      .select(['planId', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
    notifications: database
      .selectFrom('notifications')
      .select(['id', 'type', 'planId', 'createdAt', 'acknowledgedAt', 'readAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
    blocks: database
      .selectFrom('userBlocks')
      .select(['blockedId', 'createdAt'])
      .where('blockerId', '=', userId)
      .orderBy('createdAt'),
    reports: database
      .selectFrom('reports')
      .select(['id', 'targetType', 'targetId', 'reason', 'createdAt', 'resolvedAt'])
      .where('reporterId', '=', userId)
      .orderBy('createdAt'),
    moderatorActions: database
      .selectFrom('moderationLog')
      .select(['action', 'targetType', 'createdAt'])
      .where('moderatorId', '=', userId)
      .orderBy('sequenceNumber'),
  };
}

export function findOwnedMedia(
  database: Database,
  ownerId: string,
): Promise<Selectable<Tables['media']>[]> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .execute();
}
