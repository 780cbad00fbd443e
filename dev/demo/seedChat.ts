import {endpoints, MINUTE_MS} from '@nowish/contract';
import type {ApiUser} from '../api/ApiUser';
import type {OffsetClock} from '../launcher/OffsetClock';
import {ignoreConflict} from './conflicts';
import type {DemoMessage} from './DemoPlan';
import {renderIllustration, type IllustrationName} from './illustrations';
import type {PersonKey} from './people';
import type {DemoUsers} from './seedPeople';

interface DemoChat {
  planId: string;
  host: ApiUser;
  moderator: ApiUser | undefined;
  attendees: DemoUsers;
}

export const MESSAGE_INTERVAL_MS = 4 * MINUTE_MS;

export async function uploadIllustration(
  user: ApiUser,
  name?: IllustrationName,
): Promise<string | null> {
  return name ? user.uploadPhoto(await renderIllustration(name)) : null;
}

async function seedReport(
  {host, moderator}: DemoChat,
  targetId: string,
  reason: string,
): Promise<void> {
  const queue = await moderator?.call(endpoints.listReports);
  if (queue?.items.length !== 0) return;
  await host.call(endpoints.createReport, {body: {targetType: 'message', targetId, reason}});
}

async function seedResponses(
  chat: DemoChat,
  messageId: string,
  {reactions = {}, isPinned, reportReason}: DemoMessage,
): Promise<void> {
  const {planId, host, attendees} = chat;
  for (const [personKey, emoji] of Object.entries(reactions)) {
    await attendees[personKey as PersonKey]
      ?.call(endpoints.setReaction, {params: {planId, messageId}, body: {emoji}})
      .catch(ignoreConflict);
  }
  if (isPinned) await host.call(endpoints.pinMessage, {params: {planId}, body: {messageId}});
  if (reportReason) await seedReport(chat, messageId, reportReason).catch(ignoreConflict);
}

/** Sends `messages`, advancing `clock` before each. A sender has read the chat up to their message. */
export async function seedChat(
  chat: DemoChat,
  messages: DemoMessage[],
  clock: OffsetClock,
): Promise<void> {
  const params = {planId: chat.planId};
  const messageIds: string[] = [];
  for (const [index, demoMessage] of messages.entries()) {
    const {text, photo, replyToIndex = -1, arrivalStatus} = demoMessage;
    clock.offsetMs += MESSAGE_INTERVAL_MS;
    const sender = chat.attendees[demoMessage.sender];
    if (!sender) continue;
    const content = {
      text,
      photoUrl: await uploadIllustration(sender, photo),
      replyToMessageId: messageIds[replyToIndex],
    };
    const [message] = await sender.sendMessages(chat.planId, content);
    if (!message) continue;
    messageIds[index] = message.id;
    await sender.call(endpoints.updateChat, {
      params,
      body: {lastReadSequenceNumber: message.sequenceNumber},
    });
    if (arrivalStatus)
      await sender.call(endpoints.setArrivalStatus, {params, body: {arrivalStatus}});
    await seedResponses(chat, message.id, demoMessage);
  }
}
