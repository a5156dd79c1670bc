import { buildPath, type Contract, type RequestOf, type ResponseOf } from '@aste/domain/api/contract';
import { problemSchema, type FieldError, type Problem } from '@aste/domain/api/problem';

export class ApiError extends Error {
  readonly code: string;
  readonly fieldErrors: FieldError[];

  constructor({ code, detail, errors = [] }: Problem) {
    super(detail);
    this.code = code;
    this.fieldErrors = errors;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function buildUrl<C extends Contract>(contract: C, { params, querystring }: RequestOf<C>): string {
  const entries = Object.entries(querystring ?? {}).filter(([, value]) => value != null);
  const query = new URLSearchParams(entries.map(([name, value]) => [name, String(value)])).toString();
  return buildPath(contract, params) + (query && `?${query}`);
}

/** Throws an ApiError if the server refuses the call, and another error if it gives no answer. */
export async function callApi<C extends Contract>(contract: C, request: RequestOf<C>): Promise<ResponseOf<C>> {
  const fileType = contract.schema.consumes?.[0];
  const response = await fetch(buildUrl(contract, request), {
    method: contract.method,
    headers: request.body === undefined ? {} : { 'content-type': fileType ?? 'application/json' },
    body: fileType ? (request.body as BodyInit) : JSON.stringify(request.body),
  });
  const body: unknown = response.status === 204 ? undefined : await response.json();
  if (!response.ok) throw new ApiError(problemSchema.parse(body));
  return body as ResponseOf<C>;
}
