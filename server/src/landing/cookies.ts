import type {CookieSerializeOptions} from '@fastify/cookie';
import {DAY_MS, idSchema, LIMITS, SECOND_MS} from '@nowish/contract';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {generateToken} from '../access/tokens';
import {BROWSER_SESSION_LIFETIME_MS} from '../modules/auth/browserSessions';

// The prefix keeps other hosts of the domain from setting these cookies.
const SESSION_COOKIE = '__Host-session';
const SIGN_IN_COOKIE = '__Host-sign-in';
const DEVICE_COOKIE = '__Host-device';
const DEVICE_COOKIE_LIFETIME_MS = 365 * DAY_MS;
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

/** Proofs of this browser's earlier sign-ins, newest first. They grant no access, and outlast Sign out. */
export function getDeviceTokens(request: FastifyRequest): string[] {
  return request.cookies[DEVICE_COOKIE]?.split('~', LIMITS.signInCode.deviceTokenCount) ?? [];
}

export function addDeviceToken(reply: FastifyReply, deviceToken: string): void {
  reply.setCookie(DEVICE_COOKIE, [deviceToken, ...getDeviceTokens(reply.request)].join('~'), {
    ...OPTIONS,
    maxAge: DEVICE_COOKIE_LIFETIME_MS / SECOND_MS,
  });
}

export function clearSessionCookies(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE, OPTIONS).clearCookie(SIGN_IN_COOKIE, OPTIONS);
}
