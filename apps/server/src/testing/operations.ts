import type { Endpoint } from '@social-gym/domain/api';

import { sampleCsv } from './belongings';
import type { TestClient } from './client';
import { formOf } from './posts';

interface Schema {
  type?: string | string[];
  enum?: unknown[];
  anyOf?: Schema[];
  default?: unknown;
  format?: string;
  minimum?: number;
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
}

interface Described {
  description?: string;
  'x-access': Endpoint['access'];
  parameters?: { in: 'path' | 'query'; name: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

/** A route as the OpenAPI document describes it. */
export interface Operation extends Endpoint {
  /** The schema of `{ params, query, body }`. */
  request: Schema;
}

export type Request = Parameters<TestClient['fetch']>[1] & object;

function requestSchemaOf({ parameters = [], requestBody }: Described): Schema {
  const partOf = (place: string): Schema => {
    const those = parameters.filter((each) => each.in === place);
    return {
      type: 'object',
      properties: Object.fromEntries(those.map(({ name, schema }) => [name, schema])),
      required: those.filter(({ required }) => required).map(({ name }) => name),
    };
  };
  const body = requestBody?.content['application/json']?.schema;
  const properties = { params: partOf('path'), query: partOf('query'), ...(body && { body }) };
  return { type: 'object', properties, required: Object.keys(properties) };
}

/** Every route, reads first and deletions last. */
export async function operationsAt(url: string): Promise<Operation[]> {
  const response = await fetch(`${url}/api/openapi.json`);
  const { paths } = (await response.json()) as { paths: Record<string, Record<string, Described>> };
  return (['GET', 'PUT', 'PATCH', 'POST', 'DELETE'] as const).flatMap((method) =>
    Object.entries(paths).flatMap(([path, methods]) => {
      const described = methods[method.toLowerCase()];
      if (!described) return [];
      const ownPath = path.replace(/^\/api/, '').replace(/\{(\w+)\}/g, ':$1');
      const [access, request] = [described['x-access'], requestSchemaOf(described)];
      const upload = described.description?.includes('multipart') ? ['file'] : undefined;
      return { method, path: ownPath, summary: `${method} ${ownPath}`, access, request, upload };
    }),
  );
}

/** Values for the rules that a JSON schema does not show. */
const BY_NAME: Record<string, unknown> = {
  email: 'nobody@example.com',
  handle: 'another_handle',
  birthDate: '1990-01-01',
  timeZone: 'UTC',
  exerciseId: 'squat',
};

export interface Choices {
  /** The value of the id field at a path, such as `body.mediaId`. */
  idAt(path: string): string;
  /** Which of each enum's values to take. */
  variant: number;
}

function valueOf(schema: Schema, path: string, choices: Choices): unknown {
  const name = path.split('.').at(-1) ?? '';
  if (schema.anyOf?.[0]) return valueOf(schema.anyOf[0], path, choices);
  if (schema.enum) return schema.enum[choices.variant % schema.enum.length];
  if (name in BY_NAME) return BY_NAME[name];
  const [type] = [schema.type].flat();
  if (type === 'object') {
    // An optional id is filled in, since it is a way to name what belongs to another.
    const fields = Object.entries(schema.properties ?? {}).filter(
      ([key]) => schema.required?.includes(key) || /Id$|^tag$|^password$/.test(key),
    );
    return Object.fromEntries(
      fields.map(([key, field]) => [key, valueOf(field, path ? `${path}.${key}` : key, choices)]),
    );
  }
  if (type === 'array') return [valueOf(schema.items ?? {}, `${path}.0`, choices)];
  if (type === 'boolean') return true;
  if (type === 'number' || type === 'integer') return Math.max(schema.minimum ?? 1, 1);
  if (schema.format === 'date-time') return '2026-02-03T18:00:00Z';
  if (schema.format === 'date') return '2026-02-03';
  return /(^id|Id)$/.test(name) ? choices.idAt(path) : 'well-formed';
}

/** A request that the route's schema accepts. */
export function exampleOf({ request, upload }: Operation, choices: Choices): Request {
  const form = upload && formOf({ file: sampleCsv('Session') });
  return { ...(valueOf(request, '', choices) as Request), form };
}

/** The path to every field of a request, the optional ones too. */
export function fieldsOf(schema: Schema, path: string[] = []): string[][] {
  if (schema.anyOf?.[0]) return fieldsOf(schema.anyOf[0], path);
  const children = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  return children.flatMap(([key, child]) => [[...path, key], ...fieldsOf(child, [...path, key])]);
}

export function withField(whole: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const part = withField((whole as Record<string, unknown> | undefined)?.[key], rest, value);
  return key === '0' ? [part] : { ...(whole as object), [key]: part };
}
