import {
  DEEP_LINK_PREFIX,
  getChatDeepLink,
  getChatShareUrl,
  getGroupDeepLink,
  getGroupShareUrl,
  getPlanDeepLink,
  getPlanShareUrl,
} from '@nowish/contract';
import type {Config} from '../../config';
import type {Translator} from '../../i18n';
import type {MailLink} from '../../mail/layout';
import {NOTIFICATION_TYPES} from './notificationTypes';
import type {NotificationRow} from './queries';

export function getNotificationDeepLink({type, planId, groupId, variant}: NotificationRow): string {
  const {destination} = NOTIFICATION_TYPES[type];
  if (destination === 'plan' && planId) return getPlanDeepLink(planId);
  if (destination === 'chat' && planId) return getChatDeepLink(planId);
  if (destination === 'group' && groupId) return getGroupDeepLink(groupId);
  if (destination === 'availabilityMatch')
    return `${DEEP_LINK_PREFIX}availability/match?category=${variant}`;
  return `${DEEP_LINK_PREFIX}${destination === 'profile' ? 'profile' : 'notifications'}`;
}

/** Returns a link that opens the app where it is installed, or nothing when no page has more to say. */
export function getMailAction(
  {publicUrl}: Config,
  t: Translator,
  {type, planId, groupId}: NotificationRow,
): MailLink | undefined {
  const {destination} = NOTIFICATION_TYPES[type];
  if (destination === 'plan' && planId && type !== 'removed_from_plan')
    return {label: t('notificationMail.openPlan'), url: getPlanShareUrl(publicUrl, planId)};
  if (destination === 'chat' && planId)
    return {label: t('notificationMail.openChat'), url: getChatShareUrl(publicUrl, planId)};
  if (destination === 'group' && groupId)
    return {label: t('notificationMail.openGroup'), url: getGroupShareUrl(publicUrl, groupId)};
  return undefined;
}
