import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps an allow-list of fields: a pg error's `detail` holds the failing row, with its address. */
export function serializeError(error: NodeJS.ErrnoException): Record<string, string | undefined> {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
