import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { destination, pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/**
 * Creates a JSON logger that omits client addresses, query strings, and the row values in database errors.
 * It writes synchronously by default, which is cheaper than a trip through the thread pool and loses no line in a crash.
 */
export function createLogger(level: LevelWithSilent, output: DestinationStream = destination({ sync: true })): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: ({ name, message, code, stack }: NodeJS.ErrnoException) => ({ name, message, code, stack }),
  };
  return pino({ level, serializers }, output);
}

/** Logs each request in one line, when it ends. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}
