import {DAY_MS, LIMITS, type RecentPerson} from '@nowish/contract';
import {sql} from 'kysely';
import {buildPlanHistory} from '../../access/planHistory';
import {isPlanVisible} from '../../access/planPolicy';
import {isUserVisible, wasMessageReadable} from '../../access/visibility';
import type {RequestContext} from '../../context';
import type {UserSummaryRow} from '../users/userSummary';
import type {TimestampPage} from './queries';

interface RecentPersonRow extends UserSummaryRow, Pick<RecentPerson, 'role' | 'planPitch'> {
  sharedAt: Date;
}

/**
 * Lists the people with whom the viewer recently shared a plan, or who asked to join theirs, latest
 * plan first. It ignores blocks, so it omits anyone whom the viewer is not known to have seen there:
 * their name would reveal where they are going.
 */
export async function findRecentPeople(
  {database, userId: viewerId, now}: RequestContext,
  {cursorKey, limit}: TimestampPage,
): Promise<RecentPersonRow[]> {
  const endedAfter = new Date(now.getTime() - LIMITS.recentPeopleDays * DAY_MS);
  // OFFSET 0 keeps each lateral subquery as a lookup per recent plan.
  const {rows} = await sql<RecentPersonRow>`
    with shared_plans as (
      select distinct on (person.user_id) person.*, plans.id as plan_id,
        case when own.state = 'going' then plans.start_at else own.changed_at end as shared_at
      from (${buildPlanHistory(viewerId)}) plans
      cross join lateral (
        select * from rsvps where plan_id = plans.id and user_id = ${viewerId} offset 0
      ) own
      cross join lateral (
        select other.user_id, case when other.user_id = plans.host_id then 'host' else 'attendee' end as role
        from rsvps other
        where other.plan_id = plans.id and other.user_id <> own.user_id and (
          other.user_id = plans.host_id and (
            own.has_joined
            or exists (select from join_requests where plan_id = plans.id and user_id = own.user_id)
          )
          or own.has_joined and other.has_joined and (
            case
              when own.state = 'going' then other.state = 'going' or own.plan_version < other.plan_version
              else other.plan_version < own.plan_version
            end
            or exists (
              select from messages
              where sender_id = other.user_id and messages.plan_id = plans.id
                and ${wasMessageReadable('own')}
                and (message_type <> 'system' or own.state <> 'going' and sent_at < own.changed_at)
            )
          )
        )
        union all
        select user_id, 'requester' from join_requests
        where plan_id = plans.id and plans.host_id = own.user_id
        offset 0
      ) person
      where plans.end_at >= ${endedAfter}
      order by person.user_id, shared_at desc, person.role
    )
    select users.id, display_name, role, shared_at,
      case when ${isUserVisible(viewerId)} then photo_media_id end as photo_media_id,
      (select pitch from plans where id = shared_plans.plan_id and ${isPlanVisible(viewerId)}) as plan_pitch
    from shared_plans join users on users.id = user_id
    where display_name is not null
      and ${cursorKey ? sql`(shared_at, users.id) < (${sql.join(cursorKey)})` : sql`true`}
    order by shared_at desc, users.id desc
    limit ${limit}
  `.execute(database);
  return rows;
}
