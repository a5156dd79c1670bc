export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns `value` if it is an object, and otherwise an empty one. */
export function toJsonObject(value: unknown): JsonObject {
  return isJsonObject(value) ? value : {};
}

export function listJsonObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.filter(isJsonObject) : [];
}

/** Returns a copy of `value` with null for each array or object that is nested more than `maxDepth` levels deep. */
export function truncateNesting(value: unknown, maxDepth: number): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (maxDepth === 0) return null;
  if (Array.isArray(value)) return value.map((item) => truncateNesting(item, maxDepth - 1));
  const copy: JsonObject = { ...value };
  for (const key in copy) copy[key] = truncateNesting(copy[key], maxDepth - 1);
  return copy;
}

/** Returns undefined for invalid JSON. The parser's own message is not used, since it quotes the text. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
