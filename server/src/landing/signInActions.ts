import {
  authVerificationSchema,
  displayNameSchema,
  emailSchema,
  idSchema,
  joinNoteSchema,
  messageTextSchema,
  splitLinks,
  withMessage,
} from '@nowish/contract';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {ApiError, createFieldError} from '../errors';
import {getClientNetwork} from '../http/clientNetwork';
import {findBrowserSession, signInBrowser} from '../modules/auth/browserSessions';
import {findChallenge} from '../modules/auth/challengeQueries';
import {startChallenge} from '../modules/auth/challenges';
import {updateCurrentUser} from '../modules/users/service';
import {
  addDeviceToken,
  getDeviceTokens,
  getSignInCookie,
  setSessionCookie,
  setSignInCookie,
} from './cookies';
import {parseForm, type FormValues, type MemberPageContext, type PageContext} from './pageContext';

const MAX_OPTION_LENGTH = 32;

// Checked before the account exists, so that a rejected name does not use up the code.
const newNameSchema = displayNameSchema.refine(
  name => splitLinks(name).every(({url}) => !url),
  withMessage('validation.linkFromNewAccount'),
);

const codeRequestSchema = z
  .object({
    clientId: idSchema,
    nextIntent: z.string().regex(/^\w+$/).max(MAX_OPTION_LENGTH),
    displayName: newNameSchema,
    guestCount: z.string().regex(/^\d$/),
    note: joinNoteSchema,
    text: messageTextSchema.catch(''),
  })
  .partial()
  .extend({email: emailSchema});

const verificationSchema = authVerificationSchema
  .omit({intent: true})
  .extend({displayName: newNameSchema.optional()});

export async function requestCode(context: PageContext, reply: FastifyReply): Promise<void> {
  if (context.values.displayName === '')
    throw createFieldError('displayName', 'validation.displayNameLength');
  const {email, clientId, ...formValues} = parseForm(context, codeRequestSchema);
  const challengeId = await startChallenge(context, {
    email,
    clientId,
    purpose: 'signIn',
    network: getClientNetwork(reply.request),
    deviceTokens: getDeviceTokens(reply.request),
    formValues: {...formValues, path: context.path},
  });
  setSignInCookie(reply, challengeId);
}

/** Returns the values of this page's form whose code the browser is waiting for. */
export async function findPendingSignIn(
  {database, path, now}: PageContext,
  request: FastifyRequest,
): Promise<FormValues | undefined> {
  const {challengeId} = getSignInCookie(request);
  const challenge = challengeId ? await findChallenge(database, challengeId) : undefined;
  if (!challenge?.email || challenge.expiresAt <= now || challenge.formValues?.path !== path)
    return undefined;
  return {...challenge.formValues, email: challenge.email, challengeId};
}

/** Signs in. With a name, it creates a missing account or profile, and never renames one. */
export async function verifyCode(
  context: PageContext,
  reply: FastifyReply,
): Promise<MemberPageContext> {
  const {displayName, ...verification} = parseForm(context, verificationSchema);
  const {cookie, deviceToken} = await signInBrowser(
    context,
    {...verification, intent: displayName ? 'signUp' : 'signIn'},
    getSignInCookie(reply.request).browserSecret,
  );
  if (deviceToken) addDeviceToken(reply, deviceToken);
  const session = await findBrowserSession(context, cookie);
  if (!session) throw new ApiError('UNAUTHENTICATED');
  const name = session.displayName ?? displayName;
  if (!name) throw new ApiError('PROFILE_INCOMPLETE');
  const memberContext = {...context, ...session, displayName: name};
  if (!session.displayName)
    await updateCurrentUser(memberContext, {displayName, hourCycle: context.hourCycle});
  setSessionCookie(reply, cookie);
  return memberContext;
}
