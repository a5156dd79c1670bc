import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Validates a reply with its compiled zod schema, which also removes every field that the schema does not name. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiledSchema: z.ZodType | undefined;
  // Compiled on first use, since compiling for every route would double the time that building the app takes.
  return (data) => JSON.stringify((compiledSchema ??= z.compile(schema)).parse(data));
};
