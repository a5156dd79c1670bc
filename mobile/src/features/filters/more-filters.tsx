import { OCCUPANCY_LABELS, SUBTYPE_LABELS } from '@aste/domain/labels';
import type { Language } from '@aste/domain/language';
import { OCCUPANCIES, SUBTYPE_CATEGORIES, SUBTYPES } from '@aste/domain/property';
import { MAX_SEARCH_TEXT_LENGTH } from '@aste/domain/search';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Chip } from '../../ui/chip.tsx';
import { FieldError } from '../../ui/field-error.tsx';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { CourtSection } from './court-section.tsx';
import { toggleValue, type FilterDraft, type FilterSectionProps } from './filter-draft.ts';
import { filterTexts } from './texts.ts';

export function MoreFilters(sectionProps: FilterSectionProps): ReactNode {
  const { t } = useTexts(filterTexts);
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(() => hasSecondaryFilter(sectionProps.draft));

  return (
    <>
      <Touchable
        label={t('moreFilters')}
        isNamedByContent
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layoutStyles.row, styles.toggle]}
      >
        <View style={layoutStyles.fill}>
          <Text weight="semibold">{t('moreFilters')}</Text>
          <Text variant="label" weight="regular" color="muted">
            {t('moreFiltersHint')}
          </Text>
        </View>
        <Icon source={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="brand" />
      </Touchable>
      {isExpanded && <SecondaryFilters {...sectionProps} />}
    </>
  );
}

function hasSecondaryFilter({ text, subtypes, occupancies, courts, whole_ownership_only, price_basis }: FilterDraft) {
  return Boolean(
    text || subtypes?.length || occupancies?.length || courts?.length || whole_ownership_only || price_basis,
  );
}

/** Returns the subtypes of the selected categories, and any other that is already selected. */
function listSubtypeOptions({ categories, subtypes }: FilterDraft) {
  if (!categories?.length) return SUBTYPES;
  return SUBTYPES.filter((subtype) => {
    const category = SUBTYPE_CATEGORIES[subtype];
    return category === null || categories.includes(category) || subtypes?.includes(subtype);
  });
}

function SecondaryFilters(sectionProps: FilterSectionProps) {
  const { t } = useTexts(filterTexts);
  const { draft, errors, onChange } = sectionProps;
  return (
    <>
      <Section isCompact title={t('text')}>
        <TextField
          label={t('text')}
          placeholder={t('textExample')}
          autoCapitalize="none"
          returnKeyType="done"
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={draft.text ?? ''}
          hasError={errors.text !== undefined}
          onChangeText={(text) => onChange({ text })}
        />
        {errors.text && <FieldError message={t('textInvalid')} />}
      </Section>
      <ChipSection
        title={t('occupancy')}
        options={OCCUPANCIES}
        labels={OCCUPANCY_LABELS}
        values={draft.occupancies ?? []}
        onChange={(occupancies) => onChange({ occupancies })}
      />
      <SwitchRow
        label={t('wholeOwnership')}
        hint={t('wholeOwnershipHint')}
        isOn={draft.whole_ownership_only ?? false}
        onChange={(isOn) => onChange({ whole_ownership_only: isOn })}
      />
      <SwitchRow
        label={t('priceBasis')}
        hint={t('priceBasisHint')}
        isOn={draft.price_basis === 'minimum_offer'}
        onChange={(isOn) => onChange({ price_basis: isOn ? 'minimum_offer' : null })}
      />
      <CourtSection {...sectionProps} />
      <ChipSection
        title={t('subtype')}
        options={listSubtypeOptions(draft)}
        labels={SUBTYPE_LABELS}
        values={draft.subtypes ?? []}
        onChange={(subtypes) => onChange({ subtypes })}
      />
    </>
  );
}

interface ChipSectionProps<Value extends string> {
  title: string;
  options: readonly Value[];
  labels: Record<NoInfer<Value>, Record<Language, string>>;
  values: Value[];
  onChange: (values: Value[]) => void;
}

function ChipSection<Value extends string>({ title, options, labels, values, onChange }: ChipSectionProps<Value>) {
  const { language } = useTexts(filterTexts);
  return (
    <Section isCompact title={title}>
      <View style={layoutStyles.chipRow}>
        {options.map((option) => (
          <Chip
            key={option}
            label={labels[option][language]}
            isSelected={values.includes(option)}
            onPress={() => onChange(toggleValue(values, option))}
          />
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  toggle: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.tile,
  },
}));
