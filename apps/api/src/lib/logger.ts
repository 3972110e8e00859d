import { type DestinationStream, type Level, type Logger, pino } from "pino";

export type { Logger };

/** Only these parts: pg's errors also carry the failed row, and its pool's carry the password. */
function describeError({ name, message, stack, code }: NodeJS.ErrnoException): object {
  return { name, message, code, stack };
}

export function createLogger(level: Level | "silent", destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
