import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useDiscardGuard } from '../../forms/use-discard-guard.tsx';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useGoBack } from '../../navigation/use-go-back.ts';
import { OfflineHint } from '../../offline/offline-hint.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { Button } from '../../ui/button.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { ModalScreen } from '../../ui/modal-screen.tsx';
import { createStyles, SPACE } from '../../ui/theme.ts';
import { SaveSearchButton, useSaveSearchAction } from '../saved-searches/save-search-button.tsx';
import { useSearch, useSearchQuery } from '../search/use-search.ts';
import { AmountSection } from './amount-section.tsx';
import { CategorySection } from './category-section.tsx';
import { DateSection } from './date-section.tsx';
import { LocationSection } from './location-section.tsx';
import { MoreFilters } from './more-filters.tsx';
import { filterTexts } from './texts.ts';
import { useFilterForm } from './use-filter-form.ts';

export function FiltersScreen(): ReactNode {
  const { t } = useTexts(filterTexts);
  const common = useTexts(commonTexts);
  const styles = useStyles();
  const router = useRouter();
  const goBack = useGoBack();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const { search, setSearch, setIsDrawing } = useSearch();
  const searchQuery = useSearchQuery();
  const { isDesktop } = useBreakpoints();
  const { sectionProps, validSearch, resultCount, isDirty, reset } = useFilterForm(search);
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty, t('discardMessage'));
  const saveCurrentSearch = useSaveSearchAction();
  const isOnline = useIsOnline();
  const priceTitle = t(sectionProps.draft.price_basis === 'minimum_offer' ? 'minimumOffer' : 'startingPrice');
  const countText = resultCount !== undefined && common.t('auctionCount', { count: resultCount });

  function saveSearch() {
    if (!validSearch) return;
    setSearch(validSearch);
    saveCurrentSearch();
  }

  function applySearch(navigate: () => void) {
    if (!validSearch) return;
    setSearch(validSearch);
    leaveScreen(navigate);
  }

  function startDrawing() {
    setIsDrawing(true);
    router.dismissTo(isDesktop ? `/${searchQuery}` : '/map');
  }

  return (
    <ModalScreen
      title={t('title')}
      accessory={<SaveSearchButton disabled={!validSearch} onPress={saveSearch} />}
      onClose={goBack}
    >
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <OfflineHint />
        <LocationSection
          {...sectionProps}
          shouldFocus={focus === 'place'}
          canDraw={validSearch !== null}
          onDraw={() => applySearch(startDrawing)}
        />
        <CategorySection {...sectionProps} />
        <AmountSection {...sectionProps} name="price" title={priceTitle} unit="€" />
        <AmountSection {...sectionProps} name="area" title={t('area')} unit="m²" />
        <DateSection {...sectionProps} />
        <MoreFilters {...sectionProps} />
      </ScrollView>
      <View style={[layoutStyles.row, styles.footer]}>
        <Button label={t('reset')} variant="outlined" onPress={reset} style={styles.resetButton} />
        <Button
          label={joinFacts([t('apply'), countText])}
          disabled={!validSearch || !isOnline}
          onPress={() => applySearch(goBack)}
          style={styles.applyButton}
        />
      </View>
      {discardDialog}
    </ModalScreen>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: SPACE.lg, padding: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, borderTopWidth: 1, borderColor: colors.hairline },
  resetButton: { minWidth: '28%' },
  applyButton: { flex: 1, paddingHorizontal: SPACE.xs },
}));
