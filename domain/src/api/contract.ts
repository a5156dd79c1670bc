import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

/** Who may call an endpoint: anyone, the bearer of a user's access token, any staff member, or an admin. */
export type Access = 'public' | 'user' | 'staff' | 'admin';

/** One endpoint. The server spreads it into a route; clients derive the request and response types from it. */
export interface Contract {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path under API_PREFIX, with `:name` placeholders. */
  url: string;
  /** An endpoint without it is public. */
  config?: { access: Access };
  schema: {
    summary: string;
    tags: readonly string[];
    params?: z.ZodType;
    querystring?: z.ZodType;
    /** The content type of a body that is not JSON. */
    consumes?: readonly string[];
    body?: z.ZodType;
    /** The success response, by status code. */
    response: Record<number, z.ZodType>;
  };
}

type RequestPart<C extends Contract, Part extends 'params' | 'querystring' | 'body'> =
  C['schema'] extends Record<Part, infer Schema> ? Record<Part, z.input<Schema>> : Partial<Record<Part, undefined>>;

export type RequestOf<C extends Contract> = RequestPart<C, 'params'> &
  RequestPart<C, 'querystring'> &
  RequestPart<C, 'body'>;
export type ResponseOf<C extends Contract> = z.output<C['schema']['response'][keyof C['schema']['response']]>;

export function buildPath(contract: Contract, params: unknown): string {
  const values = params as Record<string, string>;
  return API_PREFIX + contract.url.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values[name] ?? ''));
}
