import {randomUUID} from 'node:crypto';
import {endpoints, type AuthIntent} from '@nowish/contract';
import {extractSignInCode} from '../../../dev/launcher/mailInbox';
import type {TestServer} from '../support';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the body of a correct `POST /auth/verify`, with the code read from the inbox. */
export async function requestCode(
  server: TestServer,
  email = generateEmail(),
  intent: AuthIntent = 'signUp',
) {
  const afterId = server.inbox.getLatestId();
  const {challengeId} = await server.guest.fetchBody(endpoints.startAuth, {body: {email, intent}});
  const mail = await server.inbox.waitForMail({to: email.trim().toLowerCase(), afterId});
  return {challengeId, code: extractSignInCode(mail)};
}

export async function signInByMail(server: TestServer, email?: string, intent?: AuthIntent) {
  return server.guest.fetchBody(endpoints.verifyAuth, {
    body: await requestCode(server, email, intent),
  });
}
