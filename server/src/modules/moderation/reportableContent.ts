import {DAY_MS, LIMITS} from '@nowish/contract';
import {sql, type RawBuilder} from 'kysely';
import {wasMessageReadable} from '../../access/visibility';
import type {Transaction} from '../../db/database';
import type {NewEvidence} from './evidenceQueries';

// These queries ignore blocks and removals, so that neither prevents a report. Their results reach
// only moderators. Their row locks keep a concurrent erasure of the author from missing the copy.

const MAX_ITEM_COUNTS = {plan: 20, joinNote: 50, message: 200};

export interface Reporter {
  id: string;
  /** The plan or the group whose invitation link the reporter presented. */
  linkTargetId: string | null;
  now: Date;
}

export interface ReportableItem {
  /** Null once the author's account has been erased. */
  authorId: string | null;
  entries: NewEvidence[];
}

export function isRecentPlan(now: Date): RawBuilder<boolean> {
  return sql`plans.end_at >= ${new Date(now.getTime() - LIMITS.recentPeopleDays * DAY_MS)}`;
}

function wasGroupMember(userId: string, groupIdColumnName: string): RawBuilder<boolean> {
  return sql`${sql.ref(groupIdColumnName)} in (
    select group_id from group_members where user_id = ${userId}
    union all select group_id from group_departures where user_id = ${userId}
  )`;
}

export async function findReportablePlans(
  transaction: Transaction,
  reporter: Reporter,
  condition: RawBuilder<boolean>,
): Promise<ReportableItem[]> {
  const isOwnRow = sql`plan_id = plans.id and user_id = ${reporter.id}`;
  const wasPlaceShown = sql<boolean>`(
    audience = 'public'
    or exists (select from rsvps where ${isOwnRow} and has_joined)
    or exists (select from plan_invitees where ${isOwnRow})
    or ${wasGroupMember(reporter.id, 'plans.groupId')}
  )`;
  const rows = await transaction
    .selectFrom('plans')
    .select(['id', 'hostId', 'pitch', 'details', 'coverMediaId', 'createdAt'])
    .select(sql<string | null>`case when ${wasPlaceShown} then place_name end`.as('placeName'))
    .where(condition)
    .where(
      sql<boolean>`(
        audience = 'approval' or id = ${reporter.linkTargetId} or ${wasPlaceShown}
        or exists (select from rsvps where ${isOwnRow})
        or exists (select from join_requests where ${isOwnRow})
        or exists (select from link_holders where ${isOwnRow})
      )`,
    )
    .orderBy('id', 'desc')
    .limit(MAX_ITEM_COUNTS.plan)
    .forShare()
    .execute();
  return rows.map(({id, hostId, pitch, details, placeName, coverMediaId, createdAt}) => {
    const source = {sourceType: 'plan', sourceId: id} as const;
    return {
      authorId: hostId,
      entries: [
        {...source, contentType: 'pitch', text: pitch, photoMediaId: coverMediaId, createdAt},
        {...source, contentType: 'placeName', text: placeName},
        {...source, contentType: 'details', text: details},
      ],
    };
  });
}

export async function findReportableGroups(
  transaction: Transaction,
  reporter: Reporter,
  condition: RawBuilder<boolean>,
): Promise<ReportableItem[]> {
  const rows = await transaction
    .selectFrom('groups')
    .select(['id', 'ownerId', 'name'])
    .where(condition)
    .where(
      sql<boolean>`(
        id = ${reporter.linkTargetId} or ${wasGroupMember(reporter.id, 'groups.id')}
        or exists (select from rsvps where plan_id = source_plan_id and user_id = ${reporter.id} and state = 'going')
      )`,
    )
    .orderBy('createdAt')
    .execute();
  return rows.map(({id, ownerId, name}) => ({
    authorId: ownerId,
    entries: [{sourceType: 'group', sourceId: id, contentType: 'groupName', text: name}],
  }));
}

/** Includes the notes of withdrawn and answered requests. */
export async function findReportableJoinNotes(
  transaction: Transaction,
  reporter: Reporter,
  authorId: string,
): Promise<ReportableItem[]> {
  const rows = await transaction
    .selectFrom('joinRequests')
    .innerJoin('plans', 'plans.id', 'planId')
    .select(['joinRequests.id as sourceId', 'note as text', 'joinRequests.createdAt'])
    .where('userId', '=', authorId)
    .where('hostId', '=', reporter.id)
    .where('note', 'is not', null)
    .orderBy('joinRequests.createdAt', 'desc')
    .limit(MAX_ITEM_COUNTS.joinNote)
    .execute();
  return rows.reverse().map(row => ({
    authorId,
    entries: [{sourceType: 'joinNote', contentType: 'joinNote', ...row}],
  }));
}

/** Includes the retained content of deleted messages. */
export async function findReportableMessages(
  transaction: Transaction,
  reporter: Reporter,
  condition: RawBuilder<boolean>,
): Promise<ReportableItem[]> {
  const rows = await transaction
    .selectFrom('messages')
    .innerJoin('rsvps', 'rsvps.planId', 'messages.planId')
    .leftJoin('deletedMessages', 'messageId', 'id')
    .select(({fn}) => [
      'id as sourceId',
      'senderId',
      'sentAt as createdAt',
      fn.coalesce('messages.text', 'deletedMessages.text').as('text'),
      fn.coalesce('messages.photoMediaId', 'deletedMessages.photoMediaId').as('photoMediaId'),
    ])
    .where(condition)
    .where('rsvps.userId', '=', reporter.id)
    .where('hasJoined', '=', true)
    .where('messageType', '<>', 'system')
    .where(wasMessageReadable('rsvps'))
    .orderBy('sentAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_ITEM_COUNTS.message)
    .forShare('messages')
    .execute();
  return rows.reverse().map(({senderId, ...row}) => ({
    authorId: senderId,
    entries: [{sourceType: 'message', contentType: 'message', ...row}],
  }));
}
