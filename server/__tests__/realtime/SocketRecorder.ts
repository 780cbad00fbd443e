import {randomUUID} from 'node:crypto';
import type {
  Message,
  MessageAck,
  OutgoingMessage,
  ServerEventName,
  ServerEventPayload,
} from '@nowish/contract';
import type {Socket} from 'socket.io-client';
import {waitUntil, type TestUser} from '../support';

/** A socket that records every event that it receives. */
export class SocketRecorder {
  readonly events: {name: ServerEventName; payload: unknown}[] = [];
  disconnectReason?: string;

  constructor(readonly socket: Socket) {
    socket.onAny((name, payload) => this.events.push({name, payload}));
    socket.on('disconnect', reason => (this.disconnectReason = reason));
  }

  getPayloads<Name extends ServerEventName>(name: Name) {
    return this.events
      .filter(event => event.name === name)
      .map(event => event.payload as ServerEventPayload<Name>);
  }

  /** Resolves with all payloads of that name, once there are at least `count`. */
  async waitForEvents<Name extends ServerEventName>(name: Name, count = 1) {
    await waitUntil(() => this.getPayloads(name).length >= count);
    return this.getPayloads(name);
  }

  waitForDisconnect() {
    return waitUntil(() => this.disconnectReason);
  }

  emitEvent(name: string, payload?: unknown) {
    return this.socket.emitWithAck(name, payload);
  }

  /** Resolves when every event that the server emitted before this call has arrived. */
  async flushEvents() {
    await this.emitEvent('leave_room', {planId: randomUUID()});
  }

  /** Resolves with the `message_ack`, which precedes the acknowledgement callback. */
  async sendMessage(message: Partial<OutgoingMessage>): Promise<MessageAck> {
    const payload = {clientId: randomUUID(), ...message};
    await this.emitEvent('message', payload);
    return this.getPayloads('message_ack').findLast(ack => ack.clientId === payload.clientId)!;
  }

  /** Rejects unless the message is stored. */
  async sendText(plan: {id: string}, text: string): Promise<Message> {
    const ack = await this.sendMessage({planId: plan.id, text});
    if ('error' in ack) throw new Error(`message was rejected with ${ack.error.code}`);
    return ack.message;
  }
}

/** With `plan`, also joins its room. */
export async function connectRecorder(user: TestUser, plan?: {id: string}) {
  const recorder = new SocketRecorder(await user.connectSocket());
  const result = plan && (await recorder.emitEvent('join_room', {planId: plan.id}));
  if (result?.error) throw new Error(`join_room was rejected with ${result.error.code}`);
  return recorder;
}
