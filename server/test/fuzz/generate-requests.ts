/** JSON.stringify overflows the stack on the real value, so it is inserted as text. */
const DEEP_NESTING = 'DEEP_NESTING';

const BAD_TYPES = [null, true, DEEP_NESTING];
const BAD_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 1e11, 1e308, 'NaN'];
const BAD_TEXTS = [
  '',
  'a NUL \0 in text',
  'half a pair \ud800',
  `' " \\ % _ $& :* | ! (<b>\r\n`,
  '__proto__',
  'constructor',
  '0000-01-01',
  '9999-12-31',
  '00000000-0000-4000-8000-000000000000',
  'è'.repeat(200),
  7,
];

/** Builds a value for a JSON schema, with every optional field. `examples` gives the values of fields by name. */
export function buildExample(schema, examples, name) {
  if (name in examples) return examples[name];
  if (schema.anyOf) return buildExample(schema.anyOf[0], examples, name);
  if (schema.enum) return schema.enum[0];

  const [type] = [schema.type].flat();
  if (type === 'object') {
    const fields = Object.entries(schema.properties ?? {});
    return Object.fromEntries(fields.map(([key, fieldSchema]) => [key, buildExample(fieldSchema, examples, key)]));
  }
  if (type === 'array') return (schema.prefixItems ?? [schema.items]).map((item) => buildExample(item, examples));
  if (type === 'boolean') return false;
  if (type !== 'string') return Math.min(schema.maximum ?? 50, 50);
  return schema.format === 'date' ? '2027-04-20' : 'testo di prova';
}

/** Yields copies of `value` in which one part, at any depth, is replaced by a bad one. */
export function* generateMutations(value) {
  yield* BAD_TYPES;
  if (typeof value === 'number') yield* BAD_NUMBERS;
  else if (typeof value === 'string') yield* BAD_TEXTS;
  else if (Array.isArray(value)) {
    yield* [[], {}, value.map(() => value[0]), Array(1000).fill(value[0])];
    for (const mutation of generateMutations(value[0])) yield [mutation, ...value.slice(1)];
  } else if (value?.constructor === Object) {
    for (const key of ['__proto__', 'constructor', 'a\0b']) yield { ...value, [key]: null };
    yield* generateFieldMutations(value);
  }
}

export function* generateFieldMutations(fields) {
  for (const [key, value] of Object.entries(fields)) {
    for (const mutation of generateMutations(value)) yield { ...fields, [key]: mutation };
  }
}

/** Sends a request for an operation of the OpenAPI document. Parameters that are not in the path go in the query. */
export async function sendRequest(origin, { method, path }, { parameters, body }, headers) {
  const query = new URLSearchParams(Object.entries(parameters).filter(([name]) => !path.includes(`{${name}}`)));
  const pathname = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(String(parameters[name]).toWellFormed()));
  const isFile = body instanceof Uint8Array;
  const contentType = isFile ? 'application/octet-stream' : 'application/json';
  const response = await fetch(`${origin}${pathname}?${query}`, {
    method,
    headers: body === undefined ? headers : { ...headers, 'content-type': contentType },
    body: isFile ? body : JSON.stringify(body)?.replace(`"${DEEP_NESTING}"`, '['.repeat(20_000) + ']'.repeat(20_000)),
  });
  return { status: response.status, text: await response.text() };
}
