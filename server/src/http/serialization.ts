import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Parsing removes the fields that `schema` does not name. The type provider's serializer encodes
 * instead, which cannot use the compiled parser.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (data) => JSON.stringify(compiledSchema.parse(data));
};
