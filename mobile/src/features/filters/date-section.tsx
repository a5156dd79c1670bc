import { addDays } from '@aste/domain/rome-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../clock/use-clock.ts';
import { useDevice } from '../../device/use-device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Chip } from '../../ui/chip.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { layoutStyles, useGridCellStyle } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import type { FilterSectionProps } from './filter-draft.ts';
import { filterTexts } from './texts.ts';

const NO_DATES = { date_from: null, date_to: null };

export function DateSection({ draft, errors, onChange }: FilterSectionProps): ReactNode {
  const { t } = useTexts(filterTexts);
  const cellStyle = useGridCellStyle();
  const { DateInput } = useDevice();
  const today = useToday();
  const error = errors.date_to ?? errors.date_from;
  const presets = [
    { label: t('withinWeek'), range: { ...NO_DATES, date_to: addDays(today, 7) } },
    { label: t('withinMonth'), range: { ...NO_DATES, date_to: addDays(today, 30) } },
    { label: t('afterMonth'), range: { ...NO_DATES, date_from: addDays(today, 31) } },
  ];

  function renderField(bound: 'from' | 'to') {
    const field = `date_${bound}` as const;
    return (
      <View style={cellStyle}>
        <DateInput
          label={t(field)}
          prefix={t(bound)}
          value={draft[field] ?? null}
          hasError={errors[field] !== undefined}
          onChange={(day) => onChange({ [field]: day })}
        />
      </View>
    );
  }

  return (
    <Section isCompact title={t('date')}>
      <View style={layoutStyles.grid}>
        {renderField('from')}
        {renderField('to')}
      </View>
      {error && <FieldError message={t(`date${error}`)} />}
      <View style={layoutStyles.chipRow}>
        {presets.map(({ label, range }) => {
          const isSelected = range.date_from === (draft.date_from ?? null) && range.date_to === (draft.date_to ?? null);
          return (
            <Chip
              key={label}
              label={label}
              isStretched
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? NO_DATES : range)}
            />
          );
        })}
      </View>
      <SwitchRow
        label={t('showPast')}
        isOn={draft.show_past ?? false}
        onChange={(isOn) => onChange({ show_past: isOn })}
      />
    </Section>
  );
}
