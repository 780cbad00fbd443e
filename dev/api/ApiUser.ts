import {
  endpoints,
  MINUTE_MS,
  type AuthResult,
  type Endpoint,
  type EndpointResponse,
  type Message,
  type OutgoingMessage,
  type SessionTokens,
} from '@nowish/contract';
import {randomUUID} from 'node:crypto';
import type {CallInput} from './HttpClient';
import type {ServerConnection} from './ServerConnection';

type MessageContent = string | Pick<OutgoingMessage, 'text' | 'photoUrl'>;

// An access token expires after an hour of the server's clock.
const TOKEN_REFRESH_AGE_MS = 50 * MINUTE_MS;

/** One session of a user, acting through the API without the app. */
export class ApiUser {
  readonly id: string;
  readonly email: string;
  private tokens: Promise<SessionTokens>;
  private issuedAtMs: number;

  constructor(
    private readonly connection: ServerConnection,
    {user, ...tokens}: SessionTokens & {user: Pick<AuthResult['user'], 'id' | 'email'>},
  ) {
    this.id = user.id;
    this.email = user.email;
    this.tokens = Promise.resolve(tokens);
    this.issuedAtMs = connection.clock.now().getTime();
  }

  async call<E extends Endpoint>(
    endpoint: E,
    input: CallInput<E> = {},
  ): Promise<EndpointResponse<E>> {
    return this.connection.fetchBody(endpoint, {
      ...input,
      accessToken: await this.getAccessToken(),
    });
  }

  /** Returns the URL of the stored photo. */
  async uploadPhoto(content: Uint8Array): Promise<string> {
    return (await this.call(endpoints.uploadPhoto, {file: content})).url;
  }

  /** Sends each of `contents` in order over a new socket, and returns the stored messages. */
  async sendMessages(planId: string, ...contents: MessageContent[]): Promise<Message[]> {
    const socket = this.connection.openSocket(await this.getAccessToken());
    const sendMessage = (content: MessageContent): Promise<Message> =>
      new Promise((resolve, reject) => {
        socket.off().once('connect_error', reject);
        socket.once('disconnect', reason => reject(new Error(`Socket disconnected: ${reason}`)));
        socket.once('message_ack', ack =>
          'error' in ack
            ? reject(new Error(`Message rejected: ${ack.error.code}`))
            : resolve(ack.message),
        );
        const fields = typeof content === 'string' ? {text: content} : content;
        socket.emit('message', {planId, clientId: randomUUID(), ...fields});
      });
    try {
      const messages: Message[] = [];
      for (const content of contents) messages.push(await sendMessage(content));
      return messages;
    } finally {
      socket.disconnect();
    }
  }

  private async getAccessToken(): Promise<string> {
    const nowMs = this.connection.clock.now().getTime();
    if (nowMs - this.issuedAtMs > TOKEN_REFRESH_AGE_MS) {
      this.issuedAtMs = nowMs;
      this.tokens = this.tokens.then(({refreshToken}) =>
        this.connection.fetchBody(endpoints.refreshSession, {body: {refreshToken}}),
      );
    }
    return (await this.tokens).accessToken;
  }
}
