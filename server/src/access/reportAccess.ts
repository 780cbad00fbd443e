import {sql, type RawBuilder} from 'kysely';
import type {UserIdOperand} from './visibility';

/** A report names its reporter, so a moderator has no access to `reports` rows about themselves. */
export function isReportVisible(moderatorId: UserIdOperand): RawBuilder<boolean> {
  return sql`(reports.target_user_id is distinct from ${moderatorId})`;
}

/** The length of the report queue of the `users` row, which is 0 for anyone but a moderator. */
export function buildWaitingReportCount(): RawBuilder<number> {
  return sql`(
    select count(*)::integer from reports
    where users.is_moderator and resolved_at is null and ${isReportVisible(sql.ref('users.id'))}
  )`;
}
