import {isAttendanceEvent, isolateText} from '@nowish/contract';
import {selectCurrentMinuteMs} from '../store/device/selectors';
import {selectPlan} from '../store/plans/selectors';
import {selectCurrentUserId} from '../store/session/selectors';
import type {StoredMessage} from '../types/StoredMessage';
import {useFormatter} from './useFormatter';
import {useAppSelector} from './useStore';
import {useTranslation} from './useTranslation';
import {useUser} from './useUsers';

/** Formats any message but a join or a leave as one sentence: for system lines, the Chats list and screen readers. */
export function useMessageSummary(message: StoredMessage | null | undefined): string | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const nowMs = useAppSelector(selectCurrentMinuteMs);
  const plan = useAppSelector(state => message && selectPlan(state, message.planId));
  // Only the host causes system events.
  const authorId = (message?.systemEvent ? plan?.hostId : message?.senderId) ?? null;
  const isOwn = useAppSelector(selectCurrentUserId) === authorId;
  const name = isolateText(useUser(authorId)?.displayName ?? t('common.deletedUser'));

  if (!message || !plan) return null;
  if (message.messageType === 'removed') return t('chat.removedMessage');
  const event = message.systemEvent;
  if (!event)
    return t('chat.senderAndText', {
      name: isOwn ? t('common.you') : name,
      text: isolateText(message.text || t('chat.photo')),
    });
  if (isAttendanceEvent(event)) return null;
  const schedule =
    event.type === 'time_changed'
      ? formatter.formatPlanSchedule({...plan, ...event.params}, nowMs)
      : '';
  const placeName = event.type === 'place_changed' ? isolateText(event.params.placeName) : '';
  return t(`chat.${isOwn ? 'ownSystemEvent' : 'systemEvent'}.${event.type}`, {
    name,
    schedule,
    placeName,
  });
}
