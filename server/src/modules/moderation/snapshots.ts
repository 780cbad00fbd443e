import type {ReportTargetType} from '@nowish/contract';
import type {SelectQueryBuilder} from 'kysely';
import type {Transaction} from '../../db/database';
import type {Tables} from '../../db/tables';
import type {StoredSnapshotEntry} from '../../db/tables/moderation';
import {isPlanVisible, wasMessageReadable} from '../../access/visibility';
import {findUserProfile} from './blockQueries';

const MAX_MESSAGE_COUNT = 200;

interface Snapshot {
  /** Null when the author's account has been erased. */
  targetUserId: string | null;
  entries: StoredSnapshotEntry[];
}

type SnapshotCapturer = (
  transaction: Transaction,
  reporterId: string,
  targetId: string,
) => Promise<Snapshot | undefined>;

/** Selects the messages that the reporter can read or could read before, regardless of blocks. */
function buildReportableMessages(
  transaction: Transaction,
  reporterId: string,
): SelectQueryBuilder<Tables, 'messages' | 'rsvps', object> {
  return transaction
    .selectFrom('messages')
    .innerJoin('rsvps', 'rsvps.planId', 'messages.planId')
    .where('rsvps.userId', '=', reporterId)
    .where('messageType', '=', 'user')
    .where(wasMessageReadable('rsvps'));
}

const captureUser: SnapshotCapturer = async (transaction, reporterId, userId) => {
  const user = await findUserProfile(transaction, userId);
  if (!user) return undefined;
  const messages = await buildReportableMessages(transaction, reporterId)
    .select(['text', 'photoMediaId'])
    .where('senderId', '=', userId)
    .orderBy('sentAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_MESSAGE_COUNT)
    .execute();
  const entries: StoredSnapshotEntry[] = [
    {contentType: 'displayName', text: user.displayName, photoMediaId: user.photoMediaId},
  ];
  if (user.bio) entries.push({contentType: 'bio', text: user.bio, photoMediaId: null});
  for (const message of messages.reverse()) entries.push({contentType: 'message', ...message});
  return {targetUserId: userId, entries};
};

// For a plan or a message, the row lock keeps a concurrent erasure of its author from missing the copy.
const capturePlan: SnapshotCapturer = async (transaction, reporterId, planId) => {
  const ownRsvp = transaction
    .selectFrom('rsvps')
    .select('state')
    .where('planId', '=', planId)
    .where('userId', '=', reporterId);
  const plan = await transaction
    .selectFrom('plans')
    .select(['hostId', 'pitch', 'placeName', 'coverMediaId'])
    .where('id', '=', planId)
    .where(eb => eb.or([isPlanVisible(reporterId), eb.exists(ownRsvp)]))
    .forShare()
    .executeTakeFirst();
  if (!plan) return undefined;
  return {
    targetUserId: plan.hostId,
    entries: [
      {contentType: 'pitch', text: plan.pitch, photoMediaId: plan.coverMediaId},
      {contentType: 'placeName', text: plan.placeName, photoMediaId: null},
    ],
  };
};

const captureMessage: SnapshotCapturer = async (transaction, reporterId, messageId) => {
  const message = await buildReportableMessages(transaction, reporterId)
    .select(['senderId', 'text', 'photoMediaId'])
    .where('messages.id', '=', messageId)
    .forShare('messages')
    .executeTakeFirst();
  if (!message) return undefined;
  const {senderId, ...content} = message;
  return {targetUserId: senderId, entries: [{contentType: 'message', ...content}]};
};

/** Each returns undefined when the target does not exist or the reporter never had access to it. */
export const SNAPSHOT_CAPTURERS: Record<ReportTargetType, SnapshotCapturer> = {
  user: captureUser,
  plan: capturePlan,
  message: captureMessage,
};
