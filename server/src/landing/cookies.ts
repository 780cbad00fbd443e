import type {CookieSerializeOptions} from '@fastify/cookie';
import {DAY_MS, idSchema, SECOND_MS} from '@nowish/contract';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {generateToken} from '../access/tokens';
import {BROWSER_SESSION_LIFETIME_MS} from '../modules/auth/browserSessions';

// The prefix keeps other hosts of the domain from setting these cookies.
const SESSION_COOKIE = '__Host-session';
const SIGN_IN_COOKIE = '__Host-sign-in';
const OPTIONS: CookieSerializeOptions = {path: '/', secure: true, httpOnly: true, sameSite: 'lax'};

export function getSessionCookie(request: FastifyRequest): string | undefined {
  return request.cookies[SESSION_COOKIE];
}

export function setSessionCookie(reply: FastifyReply, cookie: string): void {
  reply.setCookie(SESSION_COOKIE, cookie, {
    ...OPTIONS,
    maxAge: BROWSER_SESSION_LIFETIME_MS / SECOND_MS,
  });
}

/** Names the browser's newest challenge, so that its link reopens at the code form. */
export function getSignInCookie(request: FastifyRequest): {
  browserSecret: string;
  challengeId: string | undefined;
} {
  const [browserSecret, challengeId] = request.cookies[SIGN_IN_COOKIE]?.split('.') ?? [];
  return {
    browserSecret: browserSecret || generateToken(),
    challengeId: idSchema.safeParse(challengeId).data,
  };
}

export function setSignInCookie(reply: FastifyReply, challengeId: string): void {
  reply.setCookie(SIGN_IN_COOKIE, `${generateToken()}.${challengeId}`, {
    ...OPTIONS,
    maxAge: DAY_MS / SECOND_MS,
  });
}

export function clearCookies(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE, OPTIONS).clearCookie(SIGN_IN_COOKIE, OPTIONS);
}
