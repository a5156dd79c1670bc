import { formatNumber, parseAmount } from '@aste/domain/numbers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { FieldError } from '../../ui/field-error.tsx';
import { layoutStyles, useGridCellStyle } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { TextField } from '../../ui/text-field.tsx';
import type { FilterSectionProps } from './filter-draft.ts';
import { filterTexts } from './texts.ts';

interface AmountSectionProps extends FilterSectionProps {
  name: 'price' | 'area';
  title: string;
  unit: string;
}

export function AmountSection({ name, title, unit, draft, errors, onChange }: AmountSectionProps): ReactNode {
  const { t, language } = useTexts(filterTexts);
  const cellStyle = useGridCellStyle();
  const error = errors[`${name}_min`] ?? errors[`${name}_max`];

  function renderField(bound: 'min' | 'max') {
    const field = `${name}_${bound}` as const;
    const amount = parseAmount(draft[field]);
    return (
      <View style={cellStyle}>
        <TextField
          label={t(field)}
          prefix={t(bound)}
          unit={unit}
          inputMode="decimal"
          returnKeyType="done"
          value={draft[field]}
          hasError={errors[field] !== undefined}
          onChangeText={(text) => onChange({ [field]: text })}
          onBlur={() => amount !== null && onChange({ [field]: formatNumber(amount, language) })}
        />
      </View>
    );
  }

  return (
    <Section isCompact title={title}>
      <View style={layoutStyles.grid}>
        {renderField('min')}
        {renderField('max')}
      </View>
      {error && <FieldError message={t(`${name}${error}`)} />}
    </Section>
  );
}
