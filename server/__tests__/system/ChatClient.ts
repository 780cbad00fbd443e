import {randomUUID} from 'node:crypto';
import {endpoints, ERROR_STATUSES, type Message} from '@nowish/contract';
import {SocketRecorder} from '../realtime/SocketRecorder';
import {connectSocket} from '../support';
import {retryUntilDefinite, type RetryingClient} from './RetryingClient';

function toResult({error}: {error?: {code: keyof typeof ERROR_STATUSES}}) {
  return {status: error ? ERROR_STATUSES[error.code] : 200};
}

/**
 * One device in one chat. It fetches history only after a connection or a `resync`, so it misses a
 * message for good if the server drops an event without announcing it.
 */
export class ChatClient {
  readonly receivedMessages = new Map<number, Message>();
  /** The payload of every server event, over all connections. */
  readonly receivedPayloads: unknown[] = [];
  private recorder?: SocketRecorder;
  private cursor = 0;
  private isSynchronized = false;

  constructor(
    private readonly client: RetryingClient,
    private readonly params: {planId: string},
  ) {}

  /** Reconnects if disconnected, then fetches what may have been missed. */
  async synchronize() {
    const {client, params} = this;
    if (!this.recorder?.socket.connected) await this.connectToRoom();
    if (this.isSynchronized) return;
    this.isSynchronized = true;
    for (let hasMore = true; hasMore;) {
      const query = {afterSequenceNumber: this.cursor, limit: 200};
      const {body, error} = await client.call(endpoints.listMessages, {params, query});
      if (error) return;
      body.items.forEach(message => this.receiveMessage(message));
      this.cursor = body.items.at(-1)?.sequenceNumber ?? this.cursor;
      hasMore = body.hasMore;
    }
  }

  /** Resends under one `clientId` until the message is acknowledged. */
  async sendText(text: string) {
    const payload = {...this.params, clientId: randomUUID(), text};
    const {message, error} = await retryUntilDefinite(this.client.attempts, 'message', async () => {
      if (!this.recorder?.socket.connected) {
        const result = await this.attemptConnection();
        if (result.status !== 200) return result;
      }
      const ack = await this.recorder!.sendMessage(payload);
      return {...ack, ...toResult(ack)};
    });
    if (!message) throw new Error(`message was rejected with ${error?.code}`);
    return message as Message;
  }

  close() {
    this.recorder?.socket.disconnect();
  }

  private receiveMessage(message: Message) {
    this.receivedMessages.set(message.sequenceNumber, message);
  }

  private connectToRoom() {
    return retryUntilDefinite(this.client.attempts, 'join_room', () => this.attemptConnection());
  }

  private async attemptConnection() {
    const accessToken = await this.client.getAccessToken();
    const socket = await connectSocket(this.client.cluster.getNextInstance(), accessToken).catch(
      error => {
        if (!error.data) throw error;
        return {error: error.data};
      },
    );
    if ('error' in socket) return toResult(socket);
    this.recorder = new SocketRecorder(socket);
    socket.on('message', message => this.receiveMessage(message));
    socket.onAny((_name, payload) => this.receivedPayloads.push(payload));
    socket.on('resync', () => (this.isSynchronized = false));
    this.isSynchronized = false;
    const result = toResult(await this.recorder.emitEvent('join_room', this.params));
    if (result.status === 503) this.close();
    return result;
  }
}
