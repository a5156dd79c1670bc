import { IMPORT_FIELDS, type ImportField } from '@aste/domain/import-fields';

/** The fields that span several columns. Such columns are corrected and released together. */
const COLUMN_GROUPS: Partial<Record<ImportField, string[]>> = {
  city: ['town_code', 'city', 'province', 'region', 'region_code', 'town_lat', 'town_lng'],
  coordinates: ['exact_lat', 'exact_lng'],
  case_code: ['case_code', 'case_number', 'case_year'],
  photos: ['photos', 'source_photos'],
  status: ['status', 'sale_price_eur'],
  auction_at: ['auction_at', 'auction_has_time'],
  offer_deadline_at: ['offer_deadline_at', 'offer_deadline_has_time'],
};

function findField(column: string): ImportField | undefined {
  return (
    IMPORT_FIELDS.find((field) => COLUMN_GROUPS[field]?.includes(column)) ??
    IMPORT_FIELDS.find((field) => field === column)
  );
}

/** Returns the fields, as staff know them, that the columns belong to. */
export function listFields(columns: string[]): ImportField[] {
  return [...new Set(columns.flatMap((column) => findField(column) ?? []))];
}

function listColumns(fields: ImportField[]): string[] {
  // The source's position lies in the source's town, so a corrected town protects the position too.
  const protectedFields = new Set<ImportField>(fields.includes('city') ? [...fields, 'coordinates'] : fields);
  return [...protectedFields].flatMap((field) => COLUMN_GROUPS[field] ?? field);
}

/** Returns the value of corrected_fields after staff make `changes` to a row. */
export function addCorrections(correctedColumns: string[], changes: { field: string }[]): string[] {
  return listColumns(listFields([...correctedColumns, ...changes.map((change) => change.field)]));
}

/** Releasing the position also releases the town, which protects it. */
export function removeCorrection(correctedColumns: string[], field: ImportField): string[] {
  const releasedFields = field === 'coordinates' ? [field, 'city'] : [field];
  return listColumns(listFields(correctedColumns).filter((corrected) => !releasedFields.includes(corrected)));
}
