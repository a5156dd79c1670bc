import { roundInputSchema, type RoundInput } from '@aste/domain/api/staff/lot-input';
import type { ImportField } from '@aste/domain/import-fields';
import { FIELD_LABELS } from '@aste/domain/import-labels';
import { SALE_MODE_LABELS, SALE_TYPE_LABELS } from '@aste/domain/labels';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n.ts';
import { AmountInput, ChoiceInput, DayInput, PlainInput } from '../ui/inputs.tsx';
import { AutoGrid } from '../ui/section.tsx';

/** Returns the values of a blank form. The API refuses the required ones that stay null. */
export function createEmptyValues<Values>(schema: { shape: object }): Values {
  return Object.fromEntries(Object.keys(schema.shape).map((field) => [field, null])) as Values;
}

export const EMPTY_ROUND = createEmptyValues<RoundInput>(roundInputSchema);

export function RoundInputs(): ReactNode {
  const { language } = useI18n();
  const bindField = (field: ImportField, name: string = field) => ({
    source: `round.${name}`,
    label: FIELD_LABELS[field][language],
  });
  return (
    <>
      <AutoGrid minWidth={220}>
        <DayInput {...bindField('auction_at', 'sale_day')} isRequired />
        <PlainInput {...bindField('auction_time', 'sale_time')} type="time" />
        <DayInput {...bindField('offer_deadline_at', 'deadline_day')} />
        <PlainInput {...bindField('offer_deadline_time', 'deadline_time')} type="time" />
        <AmountInput {...bindField('starting_price_eur')} unit="€" isRequired />
        <AmountInput {...bindField('minimum_offer_eur')} unit="€" />
        <AmountInput {...bindField('minimum_raise_eur')} unit="€" />
        <AmountInput {...bindField('round_number')} />
        <ChoiceInput {...bindField('sale_type')} labels={SALE_TYPE_LABELS} />
        <ChoiceInput {...bindField('sale_mode')} labels={SALE_MODE_LABELS} />
      </AutoGrid>
      <PlainInput {...bindField('official_url')} type="url" />
    </>
  );
}
