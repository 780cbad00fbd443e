import type {NotificationType} from '../schemas/notifications';

/** A plan has one notification of such a type per attendee, and one of any other type in all. */
export function isAboutAttendee(type: NotificationType): boolean {
  return type === 'plan_joined' || type === 'attendee_left';
}
