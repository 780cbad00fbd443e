import type {SearchArea} from '@nowish/contract';
import type {Config} from '../config';
import {createKeyedHash, isHashEqual} from '../keyedHash';
import type {LogPosition} from './eventLog';
import {subscribeToArea, subscribeToPlans} from './planSubscriptions';
import {getChatRoom, type ClientSocket} from './sockets';

/** The number changes with `TokenContent`, because a token outlives the release that issued it. */
const HASH_PURPOSE = 'resume-1';

interface TokenContent {
  position: LogPosition;
  area?: SearchArea;
  subscribedPlans: [planId: string, hasAccess: boolean][];
  chatRooms: string[];
}

function signContent({secretKey}: Config, {data}: ClientSocket, encodedContent: string): string {
  return `${encodedContent}.${createKeyedHash(secretKey, HASH_PURPOSE, data.userId, encodedContent)}`;
}

/** Returns a token that holds the socket's subscriptions, and is valid only for its user. */
export function createResumeToken(
  config: Config,
  socket: ClientSocket,
  position: LogPosition,
): string {
  const content: TokenContent = {
    position,
    area: socket.data.area,
    subscribedPlans: [...(socket.data.subscribedPlans ?? [])],
    chatRooms: [...socket.rooms].filter(room => room.startsWith(getChatRoom(''))),
  };
  return signContent(config, socket, Buffer.from(JSON.stringify(content)).toString('base64url'));
}

/** Restores the subscriptions that the socket has not replaced. Returns null for an invalid `token`. */
export function redeemResumeToken(
  config: Config,
  socket: ClientSocket,
  token: string,
): LogPosition | null {
  const [encodedContent = ''] = token.split('.');
  if (!isHashEqual(token, signContent(config, socket, encodedContent))) return null;
  const {position, area, subscribedPlans, chatRooms} = JSON.parse(
    Buffer.from(encodedContent, 'base64url').toString(),
  ) as TokenContent;
  if (area && !socket.data.area) subscribeToArea(socket, area);
  if (!socket.data.subscribedPlans) {
    socket.data.subscribedPlans = new Map(subscribedPlans);
    subscribeToPlans(socket, [...socket.data.subscribedPlans.keys()]);
  }
  void socket.join(chatRooms);
  return position;
}
