import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Validates a reply with its compiled zod schema, which also removes every field that the schema does not name. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (data) => JSON.stringify(compiledSchema.parse(data));
};
