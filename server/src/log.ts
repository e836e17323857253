import { pino, type DestinationStream, type Level, type Logger } from 'pino';

const PROGRAMMING_ERRORS = [Error, TypeError, RangeError, ReferenceError];

/**
 * Errors from PostgreSQL, SMTP and parsers quote users' data in their message, so only their
 * code and stack frames are logged.
 */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, routine } = error as Error & Record<string, unknown>;
  const isMessageSafe =
    code === undefined && PROGRAMMING_ERRORS.some((type) => error.constructor === type);
  return {
    type: error.constructor.name,
    message: isMessageSafe ? error.message : undefined,
    code,
    constraint,
    routine,
    stack: error.stack?.match(/(?<=^ {4}at ).+/gm),
  };
}

/** JSON lines, on standard output unless `destination` is given. Log as `({ err }, message)`. */
export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  const options = {
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label: string): object => ({ level: label }) },
    serializers: { err: serializeError },
  };
  return pino(options, destination);
}
