import type { FieldError } from '@aste/domain/api/problem';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { InvalidRequestError } from './problem.ts';

const MAX_REPORTED_ERRORS = 20;

function toFieldErrors(issue: z.core.$ZodIssue): FieldError[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({
      field: [...issue.path, key].join('.'),
      code: 'unknown_field',
      message: 'Unknown field',
    }));
  }
  const code = issue.code === 'custom' ? String(issue.params?.code ?? 'invalid_value') : issue.code;
  return [{ field: issue.path.join('.') || 'body', code, message: issue.message }];
}

/** Validates a request part with its zod schema, and reports each failure under the name of its field. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  return (data) => {
    const result = schema.safeParse(data);
    if (result.success) return { value: result.data };
    return {
      error: new InvalidRequestError(...result.error.issues.flatMap(toFieldErrors).slice(0, MAX_REPORTED_ERRORS)),
    };
  };
};
