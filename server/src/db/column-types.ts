import type { ColumnType } from 'kysely';

/** A timestamptz column. It is read as an ISO 8601 string in UTC, which is also its form in the API. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;
