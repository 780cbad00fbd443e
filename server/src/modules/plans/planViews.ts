import {
  hasRemainingCapacity,
  isPlanLive,
  type Audience,
  type Coordinates,
  type PlanDetail,
  type PlanPin,
} from '@nowish/contract';
import {sql} from 'kysely';
import {buildAccessLevel, isHiddenByBlock, PLAN_RELATIONS} from '../../access/planPolicy';
import {buildBlockedUserIds} from '../../access/visibility';
import type {OperationContext} from '../../context';
import {defineStatement} from '../../db/statement';
import {serializePin, serializePlanDetail} from './serialization';
import {buildViewColumns, buildViewerRow, VIEWER_COLUMNS, type PlanViewRow} from './viewQueries';

export interface PlanView {
  /** Null once the plan is cancelled or has ended. */
  pin: PlanPin | null;
  plan: PlanDetail;
}

export interface PlanChanges {
  previousAudience?: Audience;
  joinedUserIds: ReadonlySet<string>;
}

/** What every user sees of one plan. */
export interface PlanViews {
  id: string;
  hostId: string | null;
  isFull: boolean;
  /** The position that searches match. */
  position: Coordinates;
  /** Null without access. Users who see the same thing get the same object. */
  getView(userId: string): PlanView | null;
  /** True if the user had access before `changes`. */
  wasVisible(userId: string, changes: PlanChanges): boolean;
}

/** A plan as a set of users see it. */
type ViewerSetRow = (PlanViewRow | (Omit<PlanViewRow, 'accessLevel'> & {accessLevel: 'none'})) & {
  /** Null for the row that stands for every user who is in no other row. */
  userIds: string[] | null;
  /** The host and the attendees with whom these users have a block. */
  blockedIds: string[];
  /** Blocks aside, these users would see the plan if its audience were `invite`. */
  isVisibleIfInviteOnly: boolean;
};

// Only a relation to the plan or a block with a participant sets a user apart. The policy is
// evaluated for those users, and the attendees are read once for each distinct result, so the cost
// does not depend on the number of subscribers.
const selectViewerSets = defineStatement<
  {planIds: readonly string[]; userIds?: readonly string[]},
  ViewerSetRow
>('select_plan_viewer_sets', bind => {
  const userId = sql<string | null>`candidate.user_id`;
  const viewerRow = buildViewerRow(userId, {
    isHiddenByBlock: sql`(cardinality(candidate.blocked_ids) > 0 and ${isHiddenByBlock(userId)})`,
  });
  const inviteOnlyLevel = buildAccessLevel(userId, {
    audience: sql`'invite'`,
    isHiddenByBlock: sql`false`,
    rsvpState: sql`viewer.rsvp_state`,
    isInvited: sql`viewer.is_invited`,
  });
  return sql`
      select ${buildViewColumns(sql`viewer.user_ids[1]`, 'detail')}, viewer.is_visible_if_invite_only,
        to_json(viewer.user_ids) as user_ids, to_json(viewer.blocked_ids) as blocked_ids
      from plans, lateral (
        select ${VIEWER_COLUMNS}, candidate.blocked_ids,
          ${inviteOnlyLevel} <> 'none' as is_visible_if_invite_only,
          array_agg(candidate.user_id) filter (where candidate.user_id is not null) as user_ids
        from (
          select user_id, array_remove(array_agg(distinct blocked_id), null) as blocked_ids from (
            select null::uuid as user_id, null::uuid as blocked_id
            union all select user_id, null from ${PLAN_RELATIONS} relation where plan_id = plans.id
            union all select user_id, null from group_members where group_id = plans.group_id
            union all select unnest(${buildBlockedUserIds(sql`participant.id`)}), participant.id from (
              select plans.host_id as id
              union all select user_id from rsvps where plan_id = plans.id and state = 'going'
            ) participant
          ) pair
          where (user_id = any((select ${bind('userIds')}::uuid[])::uuid[])) is not false or user_id is null
          group by user_id
        ) candidate, lateral (${viewerRow}) viewer
        group by ${VIEWER_COLUMNS}, candidate.blocked_ids, is_visible_if_invite_only,
          candidate.user_id is null,
          -- The sender of the pinned message, or of its quote, may no longer be a participant.
          case when plans.pinned_message_id is not null then ${buildBlockedUserIds(userId)} end
      ) viewer
      where plans.id = any((select ${bind('planIds')}::uuid[])::uuid[])`;
});

function wasRowVisible(row: ViewerSetRow, {previousAudience, joinedUserIds}: PlanChanges): boolean {
  const wasHiddenByBlock = row.blockedIds.some(
    id => id === row.hostId || (row.rsvpState !== 'going' && !joinedUserIds.has(id)),
  );
  if (wasHiddenByBlock || row.rsvpState === 'removed') return false;
  return (previousAudience ?? row.audience) !== 'invite' || row.isVisibleIfInviteOnly;
}

function createPlanViews(
  {config, database, now}: OperationContext,
  outsiderRow: ViewerSetRow,
  rowsByUserId: ReadonlyMap<string, ViewerSetRow> | undefined,
): PlanViews {
  const viewsByRow = new Map<ViewerSetRow, PlanView>();
  const getRow = (userId: string): ViewerSetRow => rowsByUserId?.get(userId) ?? outsiderRow;
  return {
    id: outsiderRow.id,
    hostId: outsiderRow.hostId,
    isFull: !hasRemainingCapacity(outsiderRow),
    position: {lat: outsiderRow.searchLat, lng: outsiderRow.searchLng},
    getView(userId) {
      const row = getRow(userId);
      if (row.accessLevel === 'none') return null;
      let view = viewsByRow.get(row);
      if (view) return view;
      view = {
        pin: isPlanLive(row, now.getTime()) ? serializePin(row) : null,
        plan: serializePlanDetail({config, database, now, userId}, row),
      };
      // The URL of a chat photo is signed for one viewer.
      if (!view.plan.pinnedMessage?.photoUrl) viewsByRow.set(row, view);
      return view;
    },
    wasVisible: (userId, changes) => wasRowVisible(getRow(userId), changes),
  };
}

/** Reads the plans for all users in one query. With `userIds`, the result holds only for those. */
export async function findPlanViews(
  context: OperationContext,
  planIds: readonly string[],
  userIds?: readonly string[],
): Promise<PlanViews[]> {
  const rows = await selectViewerSets(context.database, {planIds, userIds});
  const userRowsByPlanId = new Map<string, Map<string, ViewerSetRow>>();
  for (const row of rows) {
    const rowsByUserId = userRowsByPlanId.get(row.id) ?? new Map<string, ViewerSetRow>();
    for (const userId of row.userIds ?? []) rowsByUserId.set(userId, row);
    userRowsByPlanId.set(row.id, rowsByUserId);
  }
  return rows
    .filter(row => row.userIds === null)
    .map(row => createPlanViews(context, row, userRowsByPlanId.get(row.id)));
}
