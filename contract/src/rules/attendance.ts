import type {AttendanceEvent} from '../schemas/messages';
import type {UserSummary} from '../schemas/users';

export const ATTENDANCE_OUTCOMES = ['joined', 'left', 'joinedAndLeft'] as const;
export type AttendanceOutcome = (typeof ATTENDANCE_OUTCOMES)[number];

/** A null entry stands for all deleted and suspended users. */
export type AttendanceSummary = Record<AttendanceOutcome, (UserSummary | null)[]>;

/**
 * Collapses consecutive joins and leaves to one outcome per user. Someone who joined and left again
 * stays listed, because they could read the chat meanwhile.
 */
export function summarizeAttendance(events: readonly AttendanceEvent[]): AttendanceSummary {
  const outcomesByUserId = new Map<string | undefined, [AttendanceOutcome, UserSummary | null]>();
  for (const {type, params} of events) {
    const [previousOutcome = 'left'] = outcomesByUserId.get(params.user?.id) ?? [];
    const leaveOutcome = previousOutcome === 'left' ? 'left' : 'joinedAndLeft';
    outcomesByUserId.set(params.user?.id, [
      type === 'attendee_joined' ? 'joined' : leaveOutcome,
      params.user,
    ]);
  }
  const summary: AttendanceSummary = {joined: [], left: [], joinedAndLeft: []};
  for (const [outcome, user] of outcomesByUserId.values()) summary[outcome].push(user);
  return summary;
}
