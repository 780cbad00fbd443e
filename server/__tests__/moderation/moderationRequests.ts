import {randomUUID} from 'node:crypto';
import {endpoints, type Message, type ReportAction, type ReportTargetType} from '@nowish/contract';
import type {TestUser} from '../support';

export function blockUser(blocker: TestUser, blocked: TestUser) {
  return blocker.fetchBody(endpoints.blockUser, {params: {userId: blocked.id}});
}

export async function createReport(
  reporter: TestUser,
  targetType: ReportTargetType,
  targetId: string,
  reason = 'Harassment',
) {
  const {id} = await reporter.fetchBody(endpoints.createReport, {
    body: {targetType, targetId, reason},
  });
  return id;
}

export function resolveReport(moderator: TestUser, reportId: string, action: ReportAction) {
  return moderator.call(endpoints.resolveReport, {params: {reportId}, body: {action}});
}

/** Sends one message on a connection of its own and returns it as stored. */
export async function postMessage(
  sender: TestUser,
  planId: string,
  text: string,
  photoUrl?: string,
): Promise<Message> {
  const socket = await sender.connectSocket();
  const acknowledgement = new Promise(resolve => socket.once('message_ack', resolve));
  socket.emit('message', {planId, clientId: randomUUID(), text, photoUrl});
  const {message, error} = await acknowledgement;
  socket.disconnect();
  if (error) throw new Error(`message was refused with ${error.code}`);
  return message;
}
