import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Creates a JSON logger that omits client addresses, query strings, and the row values in database errors. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: ({ name, message, code, stack }: NodeJS.ErrnoException) => ({ name, message, code, stack }),
  };
  return pino({ level, serializers }, destination);
}
