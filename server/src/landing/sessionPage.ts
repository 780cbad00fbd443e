import {trimLinkSuffix} from '@nowish/contract';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {runTransaction} from '../db/transaction';
import {ApiError, createFieldError, toErrorDetail} from '../errors';
import {getClientNetwork} from '../http/clientNetwork';
import {extendBrowserSession, findBrowserSession} from '../modules/auth/browserSessions';
import {createInvalidTokenError, revokeSessions} from '../modules/auth/sessions';
import type {PublicPage} from './components';
import {clearSessionCookies, getSessionCookie, setSessionCookie} from './cookies';
import {sendPage} from './layout';
import {
  createPageContext,
  isSignedIn,
  type MemberPageContext,
  type PageContext,
} from './pageContext';
import {applyErrorStatus} from './pageErrorHandler';
import {findPendingSignIn, requestCode, verifyCode} from './signInActions';
import {renderCodePage} from './signInPages';

/** Must be idempotent. A string result is the next URL, which is otherwise the page's own. */
export type PageAction = (context: MemberPageContext, id: string) => Promise<unknown>;

/** A page for one plan, group or invitation, which accepts the session cookie. */
export interface SessionPage {
  idSchema: z.ZodType<string>;
  getPath: (id: string) => string;
  getAppLink: (id: string) => string;
  /** A string result is a URL to redirect to. */
  render: (context: PageContext, id: string) => Promise<PublicPage | string>;
  /** Rejects when a sign-in would lead nowhere, so that no code is mailed. */
  assertAvailable?: (context: PageContext, id: string) => Promise<unknown>;
  /** By the `intent` field of the posted form. */
  actions: Record<string, PageAction>;
}

export type PageRequest = FastifyRequest<{Params: {id: string; '*'?: string}}>;

function assertSameOrigin({headers, host, server}: FastifyRequest): void {
  const ownOrigins = [new URL(server.serverContext.config.publicUrl).origin, `https://${host}`];
  if (!ownOrigins.includes(headers.origin ?? '')) throw new ApiError('ORIGIN_REJECTED');
}

/** Reads the session cookie, and counts the request as the API would. */
export async function authenticatePage(reply: FastifyReply, path = ''): Promise<PageContext> {
  const {request} = reply;
  const isWrite = request.method === 'POST';
  if (isWrite) assertSameOrigin(request);
  const context = createPageContext(request, path);
  const {rateLimiter, language} = context;
  const cookie = getSessionCookie(request);
  const session = cookie ? await findBrowserSession(context, cookie) : undefined;
  if (!cookie || !session?.displayName) {
    await rateLimiter.consume(isWrite ? 'publicWrite' : 'publicRead', getClientNetwork(request));
    const error = cookie ? await createInvalidTokenError(context, cookie) : undefined;
    return {...context, error: error?.details.reason && toErrorDetail(error, language)};
  }
  await rateLimiter.consume(isWrite ? 'write' : 'read', session.userId);
  if (isWrite) {
    await extendBrowserSession(context, session.sessionId);
    setSessionCookie(reply, cookie);
  }
  return {...context, ...session};
}

export function parsePageId(params: PageRequest['params'], idSchema: z.ZodType<string>): string {
  const id = idSchema.safeParse(trimLinkSuffix(`${params.id}/${params['*'] ?? ''}`)).data;
  if (!id) throw new ApiError('NOT_FOUND');
  return id;
}

async function signOut(context: PageContext, reply: FastifyReply): Promise<void> {
  if (isSignedIn(context)) {
    const {database, userId, sessionId} = context;
    await runTransaction(database, transaction => revokeSessions(transaction, userId, sessionId));
  }
  clearSessionCookies(reply);
}

export function registerSessionPage(app: FastifyInstance, page: SessionPage): void {
  const actions = new Map(Object.entries(page.actions));

  async function sendContent(
    reply: FastifyReply,
    context: PageContext,
    id: string,
  ): Promise<FastifyReply> {
    const isAwaitingCode = !isSignedIn(context) && context.values.challengeId;
    const content = isAwaitingCode ? renderCodePage(context) : await page.render(context, id);
    if (typeof content === 'string') return reply.redirect(content, 303);
    return sendPage(reply, context, {appLink: page.getAppLink(id), ...content});
  }

  async function handleGet(request: PageRequest, reply: FastifyReply): Promise<FastifyReply> {
    const id = parsePageId(request.params, page.idSchema);
    const context = await authenticatePage(reply, page.getPath(id));
    const values = isSignedIn(context) ? undefined : await findPendingSignIn(context, request);
    if (values && context.query.step === 'email') delete values.challengeId;
    // The browser rejected the cookie, or reloaded the page after the code had expired.
    if (!values && !isSignedIn(context) && context.query.step === 'code')
      context.query.notice = 'signInInterrupted';
    return sendContent(reply, values ? {...context, values, error: undefined} : context, id);
  }

  function runAction(context: PageContext, id: string, intent: string): Promise<unknown> {
    const action = actions.get(intent);
    if (!action) throw createFieldError('intent', 'validation.invalid');
    if (!isSignedIn(context)) throw new ApiError('UNAUTHENTICATED');
    return action(context, id);
  }

  async function handlePost(request: PageRequest, reply: FastifyReply): Promise<FastifyReply> {
    const id = parsePageId(request.params, page.idSchema);
    let context = await authenticatePage(reply, page.getPath(id));
    const {intent = '', nextIntent, text} = context.values;
    // A sign-in form that arrives with a session is a repetition.
    if (isSignedIn(context) && (intent === 'requestCode' || intent === 'verifyCode'))
      return reply.redirect(context.path, 303);
    let nextUrl;
    try {
      if (intent === 'requestCode') {
        await page.assertAvailable?.(context, id);
        await requestCode(context, reply);
        nextUrl = `${context.path}?step=code`;
      } else if (intent === 'verifyCode') {
        context = await verifyCode(context, reply);
        // The message that an expired session interrupted returns to the composer.
        if (text) return await sendContent(reply, context, id);
        if (nextIntent) nextUrl = await runAction(context, id, nextIntent);
      } else if (intent === 'signOut') await signOut(context, reply);
      else nextUrl = await runAction(context, id, intent);
    } catch (error) {
      return sendContent(reply, {...context, error: applyErrorStatus(reply, error)}, id);
    }
    return reply.redirect(typeof nextUrl === 'string' ? nextUrl : context.path, 303);
  }

  // The second route receives a link to which a messenger has added a slash.
  for (const suffix of ['', '/*']) app.get(page.getPath(':id') + suffix, handleGet);
  app.post(page.getPath(':id'), handlePost);
}
