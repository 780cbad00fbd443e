import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {v4 as createUuid} from 'uuid';
import type {LocalNotification} from '../PushGateway';

interface NotificationAction {
  id: string;
  label: string;
  url: string;
}

const SILENT_IOS_OPTIONS: Notification['ios'] = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: {alert: false, banner: false, sound: false, list: true},
};

/** On Android, notifee parses every title and body as HTML. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, match => `&#${match.charCodeAt(0)};`).replace(/\n/g, '<br>');
}

async function prepareAndroidContent(
  {channel, title, body, isSilent = false}: LocalNotification,
  actions: NotificationAction[],
): Promise<Notification> {
  // Creating an existing channel only updates its name, which follows the app's language.
  const importance = channel.id === 'alerts' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH;
  await notifee.createChannel({...channel, importance, sound: 'default'});
  return {
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: channel.id,
      importance,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      onlyAlertOnce: isSilent,
      // `onlyAlertOnce` silences only a replacement. This also silences a new notification.
      ...(isSilent && {groupId: 'silent', groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY}),
      pressAction: {id: 'default'},
      ...(body !== '' && {style: {type: AndroidStyle.BIGTEXT, text: escapeHtml(body)}}),
      actions: actions.map(({id, label}) => ({
        title: escapeHtml(label),
        pressAction: {id, launchActivity: 'default'},
      })),
    },
  };
}

async function prepareIosContent(
  {channel, title, body, isSilent = false}: LocalNotification,
  actions: NotificationAction[],
): Promise<Notification> {
  const ios = {threadId: channel.id, ...(isSilent ? SILENT_IOS_OPTIONS : {sound: 'default'})};
  if (actions.length === 0) return {title, body, ios};

  // This replaces all categories, so every notification that has actions must have the same labels.
  const categoryId = 'actions';
  await notifee.setNotificationCategories([
    {id: categoryId, actions: actions.map(({id, label}) => ({id, title: label, foreground: true}))},
  ]);
  return {title, body, ios: {...ios, categoryId}};
}

/** Registers the channel or category. The result's `data` maps each press action id to its URL. */
export async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const actions = (notification.actions ?? []).map((action, index) => ({
    ...action,
    id: `action${index}`,
  }));
  const prepareContent = Platform.OS === 'ios' ? prepareIosContent : prepareAndroidContent;
  return {
    ...(await prepareContent(notification, actions)),
    id: notification.id,
    data: {
      instanceId: createUuid(),
      default: notification.url,
      ...Object.fromEntries(actions.map(({id, url}) => [id, url])),
    },
  };
}
