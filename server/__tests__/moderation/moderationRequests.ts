import {endpoints, type Message, type ReportAction, type ReportTargetType} from '@nowish/contract';
import {connectRecorder} from '../realtime/SocketRecorder';
import type {TestUser} from '../support';

export {blockUser} from '../chat/chatFixture';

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
  const recorder = await connectRecorder(sender);
  const ack = await recorder.sendMessage({planId, text, photoUrl});
  recorder.socket.disconnect();
  if ('error' in ack) throw new Error(`message was rejected with ${ack.error.code}`);
  return ack.message;
}
