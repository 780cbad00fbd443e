import type {ReportTargetType} from '@nowish/contract';
import {sql} from 'kysely';
import type {Transaction} from '../../db/database';
import {findUserProfile} from './blockQueries';
import {
  findReportableGroups,
  findReportableJoinNotes,
  findReportableMessages,
  findReportablePlans,
  isRecentPlan,
  type ReportableItem,
  type Reporter,
} from './reportableContent';

type SnapshotCapturer = (
  transaction: Transaction,
  reporter: Reporter,
  targetId: string,
) => Promise<ReportableItem | undefined>;

/** A deleted account has no profile, but its content can be reported until it is erased. */
const captureUser: SnapshotCapturer = async (transaction, reporter, userId) => {
  const user = await findUserProfile(transaction, userId);
  const items = [
    ...(await findReportablePlans(
      transaction,
      reporter,
      sql`host_id = ${userId} and ${isRecentPlan(reporter.now)}`,
    )),
    ...(await findReportableGroups(transaction, reporter, sql`owner_id = ${userId}`)),
    ...(await findReportableJoinNotes(transaction, reporter, userId)),
    ...(await findReportableMessages(transaction, reporter, sql`sender_id = ${userId}`)),
  ];
  if (!user && items.length === 0) return undefined;
  const source = {sourceType: 'profile', sourceId: userId} as const;
  return {
    authorId: userId,
    entries: [
      {
        ...source,
        contentType: 'displayName',
        text: user?.displayName,
        photoMediaId: user?.photoMediaId,
      },
      {...source, contentType: 'bio', text: user?.bio},
      ...items.flatMap(item => item.entries),
    ],
  };
};

function createItemCapturer(findItems: typeof findReportablePlans): SnapshotCapturer {
  return async (transaction, reporter, id) =>
    (await findItems(transaction, reporter, sql`id = ${id}`))[0];
}

/** Each returns undefined when the target does not exist or was never open to the reporter. */
export const SNAPSHOT_CAPTURERS: Record<ReportTargetType, SnapshotCapturer> = {
  user: captureUser,
  plan: createItemCapturer(findReportablePlans),
  group: createItemCapturer(findReportableGroups),
  message: createItemCapturer(findReportableMessages),
};
