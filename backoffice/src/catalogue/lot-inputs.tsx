import type { NewLot } from '@aste/domain/api/staff/lot-input';
import type { ImportField } from '@aste/domain/import-fields';
import { FIELD_LABELS } from '@aste/domain/import-labels';
import { CATEGORY_LABELS, OCCUPANCY_LABELS, RIGHT_SOLD_LABELS, SUBTYPE_LABELS } from '@aste/domain/labels';
import { CATEGORIES, SUBTYPES } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { BooleanInput } from 'react-admin';
import { useFormState, useWatch } from 'react-hook-form';
import { useI18n } from '../i18n/use-i18n.ts';
import { AmountInput, ChoiceInput, PlainInput } from '../ui/inputs.tsx';
import { AutoGrid, Section } from '../ui/section.tsx';
import { TownInput } from './town-input.tsx';

/** Appears once the server has refused a text that seems to name a person. */
function TextCheckInput(): ReactNode {
  const { translate } = useI18n();
  const errors = useFormState<NewLot>().errors.lot;
  const isChecked = useWatch<NewLot, 'lot.is_text_checked'>({ name: 'lot.is_text_checked' });
  const isRefused = [errors?.title, errors?.description, errors?.address].some(
    (error) => error?.message === translate('field.names_person'),
  );
  return (
    (isRefused || isChecked) && (
      <BooleanInput source="lot.is_text_checked" label="lots.textChecked" helperText={false} />
    )
  );
}

export function LotInputs(): ReactNode {
  const { translate, language } = useI18n();
  const bindField = (field: ImportField) => ({ source: `lot.${field}`, label: FIELD_LABELS[field][language] });
  return (
    <>
      <Section title={translate('lots.property')} hint={translate('lots.propertyHint')}>
        <PlainInput {...bindField('title')} isRequired />
        <PlainInput {...bindField('description')} multiline minRows={3} />
        <TextCheckInput />
        <AutoGrid>
          <ChoiceInput {...bindField('category')} labels={CATEGORY_LABELS} values={CATEGORIES} />
          <ChoiceInput {...bindField('subtype')} labels={SUBTYPE_LABELS} values={SUBTYPES} />
          <AmountInput {...bindField('area_m2')} unit="m²" />
          <AmountInput {...bindField('rooms')} />
          <ChoiceInput {...bindField('occupancy')} labels={OCCUPANCY_LABELS} />
          <ChoiceInput {...bindField('right_sold')} labels={RIGHT_SOLD_LABELS} />
        </AutoGrid>
      </Section>
      <Section title={translate('lots.location')}>
        <TownInput />
        <AutoGrid>
          <PlainInput {...bindField('address')} helperText={translate('lots.addressHint')} />
          <PlainInput
            {...bindField('coordinates')}
            helperText={translate('common.example', { example: '45.584, 9.274' })}
          />
        </AutoGrid>
      </Section>
      <Section title={translate('lots.case')}>
        <AutoGrid minWidth={260}>
          <PlainInput {...bindField('court')} />
          <PlainInput {...bindField('case_code')} placeholder="RGE 123/2024" />
          <PlainInput {...bindField('lot_number')} />
          <AmountInput {...bindField('appraised_value_eur')} unit="€" />
        </AutoGrid>
      </Section>
    </>
  );
}
