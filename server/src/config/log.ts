import { type DestinationStream, type Logger, pino, stdSerializers } from 'pino';
import { withoutQuery } from '../database/failures';

export function createLog(level: string, destination?: DestinationStream): Logger {
  const err = (thrown: unknown): unknown => {
    const error = withoutQuery(thrown);
    if (!(error instanceof Error)) return error;
    // Drivers hang rows, addresses and whole clients on their errors; these four are safe.
    const { type, message, stack, code } = stdSerializers.err(error);
    return { type, message, stack, code };
  };
  return pino({ level, serializers: { err } }, destination);
}
