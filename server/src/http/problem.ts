import type { FieldError } from '@aste/domain/api/problem';

/** An error that reaches the client as an RFC 9457 problem with this status, code and detail. */
export class ProblemError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: FieldError[] | undefined;

  constructor(status: number, code: string, detail: string, fieldErrors?: FieldError[]) {
    super(detail);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export class InvalidRequestError extends ProblemError {
  constructor(...fieldErrors: FieldError[]) {
    const detail = fieldErrors.map(({ field, message }) => `${field}: ${message}`).join('; ');
    super(400, 'invalid_request', detail, fieldErrors);
  }
}

export class NotFoundError extends ProblemError {
  constructor(kind: string, id: string | number) {
    super(404, 'not_found', `No ${kind} has id ${id}`);
  }
}

export class DatabaseUnavailableError extends ProblemError {
  constructor() {
    super(503, 'database_unavailable', 'The database does not answer');
  }
}

export class RateLimitError extends ProblemError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterMs: number) {
    super(429, 'too_many_requests', 'Too many requests');
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  }
}
