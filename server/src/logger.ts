import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/**
 * Keeps an error's class, code and stack frames. The message is left out because
 * PostgreSQL and SMTP errors quote row values and addresses in it.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, responseCode } = error as { code?: string; constraint?: string; responseCode?: number };
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.constructor.name, code, constraint, responseCode, frames };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
