import { formatNumber } from '@aste/domain/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { FieldError } from '../../ui/field-error.tsx';
import { useGridCellStyle } from '../../ui/layout.ts';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import type { AmountField } from './cost-form-slice.ts';
import { fieldTexts } from './field-texts.ts';
import type { CostForm } from './use-cost-form.ts';

interface AmountInputProps {
  form: CostForm;
  field: AmountField;
  /** Null for a number without a unit. */
  unit?: string | null;
  placeholder?: string;
}

/** A labelled cell of `layoutStyles.grid`. */
export function FieldCell({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const cellStyle = useGridCellStyle();
  return (
    <View style={[cellStyle, styles.cell]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
    </View>
  );
}

export function AmountInput({ form, field, unit = '€', placeholder }: AmountInputProps): ReactNode {
  const { t, language } = useTexts(fieldTexts);
  const amount = form.getAmount(field);
  const errorKey = field === 'interestPercent' || field === 'loanYears' ? field : 'amount';
  return (
    <FieldCell label={t(field)}>
      <TextField
        label={t(field)}
        unit={unit ?? undefined}
        placeholder={placeholder}
        inputMode="decimal"
        returnKeyType="done"
        value={form.values[field] ?? ''}
        hasError={form.isInvalid(field)}
        onChangeText={(text) => form.changeValues({ [field]: text })}
        onBlur={() => amount !== null && form.changeValues({ [field]: formatNumber(amount, language) })}
      />
      {form.isInvalid(field) && <FieldError message={t(`${errorKey}Invalid`)} />}
    </FieldCell>
  );
}

/** Replaces a result that would otherwise leave out the amounts in `fields`. */
export function InvalidFields({ fields }: { fields: AmountField[] }): ReactNode {
  const { t } = useTexts(fieldTexts);
  return <FieldError message={t('fixFields', { fields: fields.map((field) => t(field)).join(', ') })} />;
}

const styles = StyleSheet.create({ cell: { gap: 6 } });
