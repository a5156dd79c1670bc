import { CATEGORY_LABELS } from '@aste/domain/labels';
import { CATEGORIES } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Chip } from '../../ui/chip.tsx';
import { layoutStyles, useGridCellStyle } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { CATEGORY_ICONS } from '../lot/category-icons.ts';
import { toggleValue, type FilterSectionProps } from './filter-draft.ts';
import { filterTexts } from './texts.ts';

export function CategorySection({ draft, onChange }: FilterSectionProps): ReactNode {
  const { t, language } = useTexts(filterTexts);
  const cellStyle = useGridCellStyle();
  return (
    <Section isCompact title={t('category')}>
      <View style={layoutStyles.chipRow}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={CATEGORY_LABELS[category][language]}
            icon={CATEGORY_ICONS[category]}
            isSelected={draft.categories?.includes(category) ?? false}
            onPress={() => onChange({ categories: toggleValue(draft.categories, category) })}
            style={cellStyle}
          />
        ))}
      </View>
    </Section>
  );
}
