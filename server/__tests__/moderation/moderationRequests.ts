import {randomUUID} from 'node:crypto';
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

export async function fetchLinkToken(user: TestUser, params: {planId: string} | {groupId: string}) {
  const endpoint = 'planId' in params ? endpoints.createPlanLink : endpoints.createGroupLink;
  return (await user.fetchBody(endpoint, {params})).url.split('/').at(-1)!;
}

export async function createGroupWithMembers(
  owner: TestUser,
  members: TestUser[],
  name = 'Thursday football',
) {
  const group = await owner.fetchBody(endpoints.createGroup, {
    body: {clientId: randomUUID(), name},
  });
  const params = {token: await fetchLinkToken(owner, {groupId: group.id})};
  for (const member of members) await member.fetchBody(endpoints.acceptInvitation, {params});
  return group;
}
