import {pino, type DestinationStream, type LevelWithSilent, type Logger} from 'pino';

// Identifiers that Node.js, PostgreSQL and Nodemailer set. None of them contains input values.
const LOGGED_ERROR_PROPERTIES = [
  'code',
  'syscall',
  'dependency',
  'table',
  'column',
  'constraint',
  'routine',
  'responseCode',
];

/**
 * Omits the message and details, in which PostgreSQL quotes row values, SMTP servers quote
 * addresses and parsers quote their input. The type, code and stack frames identify the failure.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (typeof error !== 'object' || error === null) return {type: typeof error};
  const {message, stack, cause} = error as Partial<Error>;
  return {
    type: error.constructor.name,
    ...Object.fromEntries(
      Object.entries(error).filter(([name]) => LOGGED_ERROR_PROPERTIES.includes(name)),
    ),
    stack: stack?.replace(message ?? '', '').match(/(?<=^ {4}at ).+/gm),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

/** Log errors as `logger.error({err}, 'Fixed text')`: without the text, pino copies `err.message`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      // @fastify/multipart traces its options, which include the Authorization header.
      redact: ['busboyOptions'],
      serializers: {
        err: serializeError,
        // Fastify's default serialiser logs the URL, whose query has coordinates and search text.
        req: ({method}: {method: string}) => ({method}),
      },
    },
    destination,
  );
}
