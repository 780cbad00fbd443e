import type {ErrorDetail, HourCycle} from '@nowish/contract';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import type {PublicRequestContext, RequestContext} from '../context';
import {ApiError} from '../errors';
import {createRequestContext} from '../http/registerEndpoint';
import {getTranslator, type Translator} from '../i18n';

/** Regions whose browsers show a 12-hour clock, for a visitor who has no account to say so. */
const TWELVE_HOUR_LOCALE_PATTERN = /^(en-(US|CA|AU|NZ|IN|PH)|es-(US|MX|CO))\b/i;

export type FormValues = Partial<Record<string, string>>;

export interface PageContext extends PublicRequestContext {
  t: Translator;
  /** The page's own path, to which its forms post. */
  path: string;
  hourCycle: HourCycle;
  query: FormValues;
  /** The submitted values, which the page shows again after an error. */
  values: FormValues;
  error?: ErrorDetail;
  userId?: string;
}

export interface MemberPageContext extends PageContext, RequestContext {
  userId: string;
  displayName: string;
}

const formValuesSchema = z.record(z.string(), z.string().catch('')).catch({});

export function createPageContext(request: FastifyRequest, path = ''): PageContext {
  const context = createRequestContext(request);
  const acceptedLanguages = request.headers['accept-language'] ?? '';
  return {
    ...context,
    t: getTranslator(context.language),
    path,
    hourCycle: TWELVE_HOUR_LOCALE_PATTERN.test(acceptedLanguages) ? 'h12' : 'h23',
    query: formValuesSchema.parse({...(request.query as object)}),
    values: formValuesSchema.parse({...(request.body as object)}),
  };
}

export function isSignedIn(context: PageContext): context is MemberPageContext {
  return context.userId !== undefined;
}

/** An empty field counts as omitted. Rejects with VALIDATION_FAILED. */
export function parseForm<Output>({values}: PageContext, schema: z.ZodType<Output>): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(values).filter(([, value]) => value !== '')),
  );
  if (!result.success) throw new ApiError('VALIDATION_FAILED', {issues: result.error.issues});
  return result.data;
}

/** For `catch`: resolves a rejection with NOT_FOUND to undefined. */
export function ignoreNotFound(error: unknown): undefined {
  if (error instanceof ApiError && error.errorCode === 'NOT_FOUND') return undefined;
  throw error;
}
