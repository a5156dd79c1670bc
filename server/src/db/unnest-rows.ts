import { sql, type RawBuilder } from 'kysely';

function formatElement(value: unknown): string {
  if (typeof value !== 'string') return String((value as number | boolean | null | undefined) ?? null);
  return `"${value.replace(/["\\]/g, '\\$&')}"`;
}

/** Returns the PostgreSQL literal of an array of strings, numbers, booleans or nulls. */
function formatArray(values: unknown[]): string {
  return `{${values.map(formatElement).join()}}`;
}

function unnestColumn(values: unknown[], type: string): RawBuilder<unknown> {
  // PostgreSQL has no array of arrays of different lengths, so each is sent as text.
  if (type.endsWith('[]'))
    return sql`unnest(${formatArray((values as unknown[][]).map(formatArray))}::text[])::${sql.raw(type)}`;
  const elements = type === 'jsonb' ? values.map((value) => JSON.stringify(value)) : values;
  return sql`unnest(${formatArray(elements)}::${sql.raw(type)}[])`;
}

/** Builds a subquery that yields `rows`. PostgreSQL parses an array for each column much faster than JSON. */
export function unnestRows(rows: Record<string, unknown>[], columnTypes: Record<string, string>): RawBuilder<unknown> {
  const columns = Object.entries(columnTypes).map(([column, type]) => {
    const values = rows.map((row) => row[column]);
    return sql`${unnestColumn(values, type)} as ${sql.id(column)}`;
  });
  return sql`(select ${sql.join(columns)})`;
}
