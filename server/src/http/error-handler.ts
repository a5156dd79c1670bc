import { STATUS_CODES } from 'node:http';
import type { Problem } from '@aste/domain/api/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../db/is-database-unavailable.ts';
import { DatabaseUnavailableError, ProblemError, RateLimitError } from './problem.ts';

const UNAVAILABLE_RETRY_SECONDS = 5;
const CLIENT_ERROR_CODES: Record<number, string> = {
  404: 'not_found',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

function toProblemError(error: FastifyError): ProblemError {
  if (error instanceof ProblemError) return error;
  const status = error.statusCode ?? 500;
  if (status < 500) return new ProblemError(status, CLIENT_ERROR_CODES[status] ?? 'invalid_request', error.message);
  if (isDatabaseUnavailable(error)) return new DatabaseUnavailableError();
  // The message of an unexpected error may hold SQL or file paths.
  return new ProblemError(500, 'internal_error', 'The server failed to handle the request');
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, fieldErrors } = toProblemError(error);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (status === 503) reply.header('retry-after', UNAVAILABLE_RETRY_SECONDS);
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);

  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    errors: fieldErrors,
  };
  reply.code(status).type('application/problem+json').send(JSON.stringify(problem));
}

export function rejectUnknownRoute(request: FastifyRequest): never {
  throw new ProblemError(404, 'not_found', `No ${request.method} route matches this path`);
}
