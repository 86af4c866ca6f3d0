import { DrizzleQueryError } from 'drizzle-orm';
import { pino, stdSerializers, type Logger } from 'pino';
import type { Settings } from './settings';

export type { Logger };

/** A failed query's message lists its parameters, and an HTTP client's error holds its credentials. */
export function withoutSecrets(error: Error) {
  const shown = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
  const { type, message, stack, code } = stdSerializers.err(shown);
  return { type, message, stack, code };
}

export const createLogger = (settings: Settings): Logger =>
  pino({
    level: settings.LOG_LEVEL,
    base: undefined,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: withoutSecrets },
  });
