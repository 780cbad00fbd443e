import {sql, type RawBuilder, type Selectable, type SelectQueryBuilder} from 'kysely';
import {isPlanVisible} from '../../access/planPolicy';
import type {Database} from '../../db/database';
import type {Tables} from '../../db/tables';

// Other requests wait while a batch is parsed and encoded.
const BATCH_SIZE = 200;

export type RowBatches<Row = object> = AsyncIterable<Row[]>;

/** `keyColumn` is unique in the result. No connection is held between batches. */
async function* readInBatches<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  keyColumn: keyof Row & string,
): RowBatches<Row> {
  const key = sql.ref(keyColumn);
  const batchQuery = query.orderBy(key).limit(BATCH_SIZE);
  let rows: Row[] = [];
  do {
    const lastKey = rows.at(-1)?.[keyColumn];
    const nextQuery = lastKey === undefined ? batchQuery : batchQuery.where(key, '>', lastKey);
    rows = await nextQuery.execute();
    if (rows.length > 0) yield rows;
  } while (rows.length === BATCH_SIZE);
}

/** Reads each chat by ranges of sequence numbers. Includes the retained content of deleted messages. */
async function* readMessages(database: Database, userId: string): RowBatches {
  const ranges = await database
    .selectFrom('messages')
    .select(['planId', sql<number>`sequence_number / ${sql.lit(BATCH_SIZE)}`.as('rangeIndex')])
    .distinct()
    .where('senderId', '=', userId)
    .orderBy('planId')
    .orderBy('rangeIndex')
    .execute();
  for (const {planId, rangeIndex} of ranges) {
    const rows = await database
      .selectFrom('messages')
      .leftJoin('deletedMessages', 'messageId', 'id')
      .select(['id', 'planId', 'sequenceNumber', 'messageType', 'replyToMessageId'])
      .select(({fn}) => [
        fn.coalesce('messages.text', 'deletedMessages.text').as('text'),
        fn.coalesce('messages.photoMediaId', 'deletedMessages.photoMediaId').as('photoMediaId'),
        'sentAt',
        'deletedAt',
      ])
      .where('planId', '=', planId)
      .where('sequenceNumber', '>=', rangeIndex * BATCH_SIZE)
      .where('sequenceNumber', '<', (rangeIndex + 1) * BATCH_SIZE)
      // With `=`, the planner may scan the sender's index over the whole chat for each range.
      .where('senderId', 'is not distinct from', userId)
      .where('messageType', '<>', 'system')
      .orderBy('sequenceNumber')
      .execute();
    if (rows.length > 0) yield rows;
  }
}

/** Names the plan of the `own` row. Null if the user has no access to it. */
function buildPlanLabel(userId: string): RawBuilder<unknown> {
  return sql`(
    select json_build_object('pitch', pitch, 'startAt', start_at) from plans
    where plans.id = own.plan_id and ${isPlanVisible(userId)}
  )`;
}

/** False for the `own` rows of a later plan to which a removal was carried over. */
function isPlanExported(userId: string): RawBuilder<boolean> {
  return sql`not exists (
    select from rsvps
    where plan_id = own.plan_id and user_id = ${userId} and state = 'removed' and plan_version = 0
    offset 0
  )`;
}

/**
 * Returns each list of the export, which is read when it is iterated. Omitted on purpose: token
 * hashes, other people's blocks of and reports about the user, the cause of a removal, and the
 * copies of other people's content in reports.
 */
export function readExportLists(database: Database, userId: string): Record<string, RowBatches> {
  function readList<Name extends keyof Tables>(
    tableName: Name,
    userColumn: keyof Tables[Name] & string,
    columns: [key: keyof Tables[Name] & string, ...(keyof Tables[Name] & string)[]],
  ): RowBatches {
    const keyColumn: string = columns[0];
    const query = database
      .selectFrom(sql<Record<string, unknown>>`${sql.table(tableName)}`.as('own'))
      .select(columns.map((column: string) => sql.ref(column).as(column)))
      .$if(keyColumn === 'planId', builder =>
        builder.select(buildPlanLabel(userId).as('plan')).where(isPlanExported(userId)),
      )
      .where(sql.ref(userColumn), '=', userId);
    return readInBatches(query, keyColumn);
  }

  return {
    sessions: readList('sessions', 'userId', ['id', 'pushToken', 'createdAt', 'expiresAt']),
    hostedPlans: readList('plans', 'hostId', [
      'id',
      ...(['pitch', 'details', 'category', 'audience', 'coverMediaId'] as const),
      ...([
        'capacity',
        'minimumCount',
        'maxGuestCount',
        'isWeekly',
        'previousPlanId',
        'groupId',
      ] as const),
      ...(['placeName', 'lat', 'lng', 'isApproximate'] as const),
      ...(['startAt', 'durationMin', 'timeZone', 'cancelledAt', 'createdAt', 'updatedAt'] as const),
    ]),
    rsvps: readList('rsvps', 'userId', [
      'planId',
      'state',
      'guestCount',
      'arrivalStatus',
      'changedAt',
    ]),
    joinRequests: readList('joinRequests', 'userId', [
      'id',
      'planId',
      'note',
      'guestCount',
      'createdAt',
    ]),
    planInvitations: readList('planInvitees', 'userId', ['planId', 'missedCount', 'isStopped']),
    heldLinks: readList('linkHolders', 'userId', ['planId']),
    capacityAlerts: readList('capacityAlerts', 'userId', ['planId', 'createdAt']),
    groups: readInBatches(
      database
        .selectFrom('groupMembers')
        .innerJoin('groups', 'id', 'groupId')
        .select(eb => [
          'id',
          'name',
          eb('ownerId', '=', userId).as('isOwner'),
          'isMuted',
          'joinedAt',
        ])
        .where('userId', '=', userId),
      'id',
    ),
    groupDepartures: readList('groupDepartures', 'userId', ['groupId']),
    groupRemovals: readList('groupRemovals', 'userId', ['groupId']),
    messages: readMessages(database, userId),
    reactions: readList('messageReactions', 'userId', ['messageId', 'emoji']),
    chatStates: readList('chatStates', 'userId', ['planId', 'lastReadSequenceNumber', 'isMuted']),
    nearbyAlerts: readList('nearbyAlerts', 'userId', [
      'userId',
      'categories',
      'radiusKm',
      'lat',
      'lng',
      'timeZone',
    ]),
    availabilities: readList('availabilities', 'userId', ['endsAt', 'categories', 'lat', 'lng']),
    availabilityPeriods: readList('availabilityPeriods', 'userId', ['startedAt', 'endsAt']),
    notifications: readList('notifications', 'userId', [
      'id',
      'type',
      'planId',
      'groupId',
      'createdAt',
      'acknowledgedAt',
      'readAt',
    ]),
    blocks: readList('userBlocks', 'blockerId', ['blockedId', 'createdAt']),
    reports: readList('reports', 'reporterId', [
      'id',
      'targetType',
      'targetId',
      'reasons',
      'createdAt',
      'resolvedAt',
    ]),
    moderatorActions: readList('moderationLog', 'moderatorId', [
      'sequenceNumber',
      'action',
      'targetType',
      'createdAt',
    ]),
  };
}

export function readOwnedMedia(
  database: Database,
  ownerId: string,
): RowBatches<Selectable<Tables['media']>> {
  return readInBatches(
    database.selectFrom('media').selectAll().where('ownerId', '=', ownerId),
    'id',
  );
}
