import type { AuditChange } from '@aste/domain/api/staff/audit';
import { FIELD_LABELS } from '@aste/domain/import-labels';
import * as labels from '@aste/domain/labels';
import type { Language } from '@aste/domain/language';
import { formatEuro } from '@aste/domain/numbers';
import { ADMIN_TEXTS } from '../admin/texts.ts';
import { IMPORT_TEXTS } from '../imports/texts.ts';
import type { I18n } from './use-i18n.ts';

type Labels = Record<string, Record<Language, string> | undefined>;

const CHANGE_LABELS: Labels = {
  ...FIELD_LABELS,
  exact_lat: FIELD_LABELS.lat,
  exact_lng: FIELD_LABELS.lng,
  sale_day: FIELD_LABELS.auction_at,
  sale_time: FIELD_LABELS.auction_time,
  deadline_day: FIELD_LABELS.offer_deadline_at,
  deadline_time: FIELD_LABELS.offer_deadline_time,
  role: ADMIN_TEXTS['members.role'],
  is_disabled: ADMIN_TEXTS['members.disabled'],
  file: IMPORT_TEXTS['imports.file'],
  encoding: IMPORT_TEXTS['imports.encoding'],
  is_complete: IMPORT_TEXTS['imports.complete'],
  column_mapping: IMPORT_TEXTS['imports.columns'],
  weekdays: IMPORT_TEXTS['sources.schedule'],
};

const VALUE_LABELS: Record<string, Labels | undefined> = {
  category: labels.CATEGORY_LABELS,
  subtype: labels.SUBTYPE_LABELS,
  occupancy: labels.OCCUPANCY_LABELS,
  right_sold: labels.RIGHT_SOLD_LABELS,
  status: labels.STATUS_LABELS,
  sale_type: labels.SALE_TYPE_LABELS,
  sale_mode: labels.SALE_MODE_LABELS,
  role: { staff: ADMIN_TEXTS['members.staff'], admin: ADMIN_TEXTS['members.admin'] },
};

function formatValue(field: string, value: unknown, { language, translate, formatDate }: I18n): string {
  if (value === null) return '—';
  if (typeof value === 'boolean') return translate(value ? 'common.yes' : 'common.no');
  if (typeof value === 'number' && field.endsWith('_eur')) return formatEuro(value, language);
  if (typeof value !== 'string') return JSON.stringify(value);
  if (/_(at|day)$/.test(field)) return formatDate(value, field.endsWith('_at'));
  return VALUE_LABELS[field]?.[value]?.[language] ?? value;
}

/** Returns lines such as "Prezzo base: 100.000 € → 90.000 €". A derived column has no label and gets no line. */
export function describeChanges(changes: AuditChange[], i18n: I18n): string[] {
  return changes.flatMap(({ field, from, to }) => {
    const label = CHANGE_LABELS[field]?.[i18n.language];
    if (!label) return [];
    const values = [from, to].filter((value) => value !== undefined).map((value) => formatValue(field, value, i18n));
    return values.length === 0 || field === 'photos' ? label : `${label}: ${values.join(' → ')}`;
  });
}
