import type { FastifyInstance } from 'fastify';
import { ResponseSerializationError, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Compiled on first use, which keeps a start quick. */
function compiled(schema: z.ZodType): z.ZodType {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema)!;
}

/** Checks requests, and cuts answers down to their schema, with zod's compiled parsers. */
export function useCompiledSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(
    (route) => (data) => validatorCompiler({ ...route, schema: compiled(route.schema) })(data),
  );
  app.setSerializerCompiler<z.ZodType>(({ schema, method, url }) => (data) => {
    const { data: answer, error } = compiled(schema).safeParse(data);
    if (error) throw new ResponseSerializationError(method, url, { cause: error });
    return JSON.stringify(answer);
  });
}
