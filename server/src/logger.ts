import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

const EMAIL_PATTERN = /[^\s<>'"@]+@[^\s<>'"@]+/g;

/** Query errors quote their parameters and SMTP errors their recipient, and neither may reach the log. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };

  const isQueryError = error instanceof DrizzleQueryError || 'sqlMessage' in error;
  const header = `${error.name}: ${error.message}`;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: isQueryError ? 'Database query failed' : error.message.replace(EMAIL_PATTERN, '[email]'),
    stack: error.stack
      ?.slice(header.length)
      .match(/^ +at .*$/gm)
      ?.join('\n'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Log errors under the `err` key, which redacts them. */
export function createLogger(destination: DestinationStream = pino.destination({ sync: false })): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}
