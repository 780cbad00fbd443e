import type {Coordinates, Language} from '@nowish/contract';
import {sql} from 'kysely';
import {defineStatement} from '../db/statement';
import {isBlocked, isPlanVisible, isUserActive, buildBlockedUserIds} from '../access/visibility';

export interface ChangedPlanRow extends Coordinates {
  id: string;
  hostId: string | null;
  /** Each block that hides the plan from a viewer. The participant is the host or an attendee. */
  hidingBlocks: [viewerId: string, participantId: string][];
}

export const selectActiveSessions = defineStatement<
  {sessionIds: string[]},
  {id: string; language: Language}
>(
  'select_active_sessions',
  bind => sql`
    select sessions.id, users.language from sessions join users on users.id = sessions.user_id
    where sessions.id = any(${bind('sessionIds')}) and ${isUserActive()}`,
);

/** A block with the host hides an ended plan, whose chat is still writable, but changes no RSVP. */
export const selectAttendeeIdsByPlan = defineStatement<
  {planIds: string[]},
  {planId: string; userIds: string[]}
>(
  'select_attendee_ids_by_plan',
  bind => sql`
    select plans.id as plan_id, to_json(array(
      select user_id from rsvps
      where plan_id = plans.id and state = 'going'
        and not ${isBlocked(sql.ref('plans.hostId'), sql.ref('rsvps.userId'))}
    )) as user_ids
    from plans where plans.id = any(${bind('planIds')})`,
);

// Only a user who has a block with the host or an attendee can be excluded. Evaluating the rule
// for those users keeps the cost independent of the number of subscribers.
export const selectChangedPlans = defineStatement<{planIds: string[]}, ChangedPlanRow>(
  'select_changed_plans',
  bind => sql`
    select plans.id, plans.host_id, plans.lat, plans.lng, to_json(array(
      select json_build_array(viewer_id, participant.user_id)
      from (
        select plans.host_id as user_id
        union select user_id from rsvps where plan_id = plans.id and state = 'going'
      ) participant
      cross join lateral unnest(${buildBlockedUserIds(sql.ref('participant.userId'))}) viewer_id
      where not ${isPlanVisible(sql.ref('viewerId'))}
    )) as hiding_blocks
    from plans where plans.id = any(${bind('planIds')})`,
);
