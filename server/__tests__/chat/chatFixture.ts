import {endpoints, type Message} from '@nowish/contract';
import {connectRecorder} from '../realtime/SocketRecorder';
import {createTestPlan, createTestUser, type TestServer, type TestUser} from '../support';

/** The joins of `createTestChat` take the sequence numbers up to this one. */
export const JOIN_COUNT = 2;

/** A plan with a host and two attendees. The host's socket is in its room. */
export async function createTestChat(
  server: TestServer,
  overrides: Parameters<typeof createTestPlan>[1] = {},
) {
  const host = await createTestUser(server, {displayName: 'Hana'});
  const attendee = await createTestUser(server, {displayName: 'Ava'});
  const otherAttendee = await createTestUser(server, {displayName: 'Omar'});
  const plan = await createTestPlan(host, {attendees: [attendee, otherAttendee], ...overrides});
  const hostSocket = await connectRecorder(host, plan);
  return {host, attendee, otherAttendee, plan, hostSocket, params: {planId: plan.id}};
}

/** Returns the messages of a test chat that follow its joins. */
export async function fetchMessages(user: TestUser, params: {planId: string}) {
  const query = {afterSequenceNumber: JOIN_COUNT};
  return (await user.fetchBody(endpoints.listMessages, {params, query})).items;
}

export function getMessageParams({planId, id}: Message) {
  return {planId, messageId: id};
}

export function getTexts(messages: Message[]) {
  return messages.map(message => message.text);
}

export function getSequenceNumbers(messages: Message[]) {
  return messages.map(message => message.sequenceNumber);
}

/** Returns the integers from `first` to `last`, inclusive. */
export function createRange(first: number, last: number) {
  return Array.from({length: last - first + 1}, (_value, index) => first + index);
}

export function blockUser(blocker: TestUser, blocked: TestUser) {
  return blocker.fetchBody(endpoints.blockUser, {params: {userId: blocked.id}});
}

export function removeAttendee(host: TestUser, plan: {id: string}, attendee: TestUser) {
  return host.fetchBody(endpoints.removeAttendee, {params: {planId: plan.id, userId: attendee.id}});
}
