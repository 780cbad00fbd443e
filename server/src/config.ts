import {createPrivateKey, X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {userInfo} from 'node:os';
import path from 'node:path';
import {domainToASCII} from 'node:url';
import addressparser from 'nodemailer/lib/addressparser';
import pg from 'pg';
import {z} from 'zod';
import {readEnvFile} from './envFile';

const SECRET_MIN_LENGTH = 32;
const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;
// A "/", "?" or "#" before the "@" ends the authority early. Query parameters may contain an "@".
const UNENCODED_PASSWORD_PATTERN = /^\w+:\/\/[^/?#]*(?:[/#][^?]*|[/?#][^=]*|%(?![\da-f]{2}).*)@/i;

type Environment = Record<string, string | undefined>;

interface PemFile {
  filePath: string;
  pem: string;
}

/** PEM strings, named as `node:tls` names them. */
export interface TlsKeyPair {
  cert: string;
  key: string;
}

export function isKeyPairMatching({cert, key}: TlsKeyPair): boolean {
  return new X509Certificate(cert).checkPrivateKey(createPrivateKey(key));
}

function createUrlSchema(...protocols: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${protocols.join('|')})$`),
    error: `must be a URL that starts with ${protocols.map(name => `${name}://`).join(' or ')}`,
  });
}

/** Creates a schema that reads the file at a path, whose content `parsePem` must accept. */
function createPemFileSchema(parsePem: (pem: string) => unknown): z.ZodType<PemFile, string> {
  return z.string().transform((filePath, context) => {
    try {
      const pem = readFileSync(filePath, 'utf8');
      parsePem(pem);
      return {filePath, pem};
    } catch (error) {
      context.addIssue(`must be the path of a readable PEM file (${(error as Error).message})`);
      return z.NEVER;
    }
  });
}

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform(list => list.split(',').map(item => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

function getMailboxAddress(mailbox: string): string {
  return addressparser(mailbox, {flatten: true})[0]?.address ?? '';
}

const secretSchema = z
  .string()
  .min(SECRET_MIN_LENGTH, `must have at least ${SECRET_MIN_LENGTH} characters`);

const credentialUrlSchema = z
  .string()
  .refine(
    url => !UNENCODED_PASSWORD_PATTERN.test(url),
    'has a reserved character in its password: percent-encode it ("/" as %2F, "?" as %3F, "#" as %23, "%" as %25)',
  );

/** As in `psql`, the role defaults to the system user. node-postgres reads only PGUSER and USER. */
function addDefaultRole(databaseUrl: string): string {
  if (new pg.Client(databaseUrl).user) return databaseUrl;
  const parameter = new URLSearchParams({user: userInfo().username}).toString();
  return `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}${parameter}`;
}

// A URL for a Unix socket may have a user and no host, which the WHATWG parser rejects.
const databaseUrlSchema = credentialUrlSchema
  .regex(/^postgres(ql)?:\/\//, 'must be a URL that starts with postgres://')
  .transform(addDefaultRole);

const emailDomainSchema = z
  .string()
  .overwrite(domain => domainToASCII(domain.replace(/^@/, '')))
  .regex(/^[a-z\d-]+(\.[a-z\d-]+)*$/, 'must list comma-separated domains, such as example.edu');

const databaseVariablesSchema = z.object({DATABASE_URL: databaseUrlSchema});

const mailVariablesSchema = z.object({
  PUBLIC_URL: createUrlSchema('https'),
  SMTP_URL: credentialUrlSchema.pipe(createUrlSchema('smtp', 'smtps')),
  MAIL_FROM: z
    .string()
    .refine(mailbox => /.@./.test(getMailboxAddress(mailbox)), 'must contain an email address'),
});

export interface MailConfig {
  /** Has no trailing slash. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
}

function toMailConfig(variables: z.output<typeof mailVariablesSchema>): MailConfig {
  return {
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
  };
}

const configSchema = databaseVariablesSchema
  .extend({
    ...mailVariablesSchema.shape,
    TLS_CERT_FILE: createPemFileSchema(pem => new X509Certificate(pem)),
    TLS_KEY_FILE: createPemFileSchema(createPrivateKey),
    SECRET_KEY: secretSchema,
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
    MEDIA_DIRECTORY: z.string().default('media'),
    LOG_LEVEL: z
      .enum(['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'])
      .default('info'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    DATABASE_LISTENER_URL: databaseUrlSchema.optional(),
    SIGN_UP_EMAIL_DOMAINS: createListSchema(emailDomainSchema),
    TRUSTED_PROXIES: createListSchema(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
    METRICS_TOKEN: secretSchema.optional(),
    OPERATOR_NAME: z.string().default('Nowish'),
    SUPPORT_EMAIL: z.email().optional(),
    APP_STORE_URL: createUrlSchema('https').optional(),
    PLAY_STORE_URL: createUrlSchema('https').optional(),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/)
      .optional(),
    ANDROID_CERT_FINGERPRINTS: createListSchema(
      z
        .string()
        .toUpperCase()
        .regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, 'must list colon-separated SHA-256 fingerprints'),
    ),
  })
  .refine(
    ({TLS_CERT_FILE, TLS_KEY_FILE}) =>
      isKeyPairMatching({cert: TLS_CERT_FILE.pem, key: TLS_KEY_FILE.pem}),
    {
      path: ['TLS_KEY_FILE'],
      error: 'must be the private key of the first certificate in TLS_CERT_FILE',
      when: ({issues}) => !issues.some(issue => String(issue.path?.[0]).startsWith('TLS_')),
    },
  )
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    /** Set when `databaseUrl` is a transaction-mode pooler. */
    databaseListenerUrl: variables.DATABASE_LISTENER_URL,
    ...toMailConfig(variables),
    tls: {cert: variables.TLS_CERT_FILE.pem, key: variables.TLS_KEY_FILE.pem},
    tlsFilePaths: {cert: variables.TLS_CERT_FILE.filePath, key: variables.TLS_KEY_FILE.filePath},
    /** Lower-case ASCII. Empty admits every domain. */
    signUpEmailDomains: variables.SIGN_UP_EMAIL_DOMAINS,
    secretKey: variables.SECRET_KEY,
    host: variables.HOST,
    port: variables.PORT,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    metricsToken: variables.METRICS_TOKEN,
    operatorName: variables.OPERATOR_NAME,
    supportEmail: variables.SUPPORT_EMAIL ?? getMailboxAddress(variables.MAIL_FROM),
    appStoreUrl: variables.APP_STORE_URL,
    playStoreUrl: variables.PLAY_STORE_URL,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidCertFingerprints: variables.ANDROID_CERT_FINGERPRINTS,
  }));

export type Config = z.output<typeof configSchema>;

/**
 * Throws one error that names every missing or invalid variable. An empty variable is unset, and
 * the file at `ENV_FILE` supplies those that are unset.
 */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const sources = [environment.ENV_FILE ? readEnvFile(environment.ENV_FILE) : {}, environment];
  const variables = Object.fromEntries(
    sources.flatMap(source => Object.entries(source)).filter(([, value]) => value),
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return `  ${name}: ${name in variables ? issue.message : 'is required'}`;
  });
  throw new Error(['Invalid environment variables:', ...lines].join('\n'));
}

export function loadConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

/** Reads the only variable that `migrate` and the operator commands require. */
export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseVariablesSchema, environment).DATABASE_URL;
}

export function loadMailConfig(environment: Environment): MailConfig {
  return toMailConfig(parseEnvironment(mailVariablesSchema, environment));
}

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAME_PATTERN.test(new URL(url).hostname);
}
