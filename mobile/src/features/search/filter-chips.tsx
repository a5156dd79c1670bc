import { CATEGORY_LABELS } from '@aste/domain/labels';
import { CATEGORIES } from '@aste/domain/property';
import type { Filters } from '@aste/domain/search';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Chip } from '../../ui/chip.tsx';
import { useBreakpoints } from '../../ui/layout.ts';
import { SPACE } from '../../ui/theme.ts';
import { CATEGORY_ICONS } from '../lot/category-icons.ts';
import { listActiveFilters } from './active-filters.ts';
import { searchTexts } from './texts.ts';
import { useSearch } from './use-search.ts';

/** The active filters as removable chips, then category shortcuts while no kind of property is selected. */
export function FilterChips(): ReactNode {
  const translator = useTexts(searchTexts);
  const { search, setSearch } = useSearch();
  const { isDesktop } = useBreakpoints();
  const { filters } = search;
  const shortcutCategories = filters.categories?.length || filters.subtypes?.length ? [] : CATEGORIES;

  function updateFilters(patch: Filters) {
    setSearch({ ...search, filters: { ...filters, ...patch } });
  }

  const chips = (
    <>
      {listActiveFilters(filters, translator).map(({ label, removalPatch }) => (
        <Chip key={label} label={label} isRemovable onPress={() => updateFilters(removalPatch)} />
      ))}
      {shortcutCategories.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_LABELS[category][translator.language]}
          icon={CATEGORY_ICONS[category]}
          onPress={() => updateFilters({ categories: [category] })}
        />
      ))}
    </>
  );

  // A mouse cannot scroll sideways, so the parent wraps them.
  if (isDesktop) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACE.sm },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
