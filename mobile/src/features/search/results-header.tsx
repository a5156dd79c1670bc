import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { RetryRow } from '../../ui/retry-row.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { SaveSearchButton, useSaveSearchAction } from '../saved-searches/save-search-button.tsx';
import { countFilters, formatResultsTitle } from './active-filters.ts';
import { CatalogueStatus } from './catalogue-status.tsx';
import { FilterChips } from './filter-chips.tsx';
import { SortMenu } from './sort-menu.tsx';
import { searchTexts } from './texts.ts';
import type { Results } from './use-results.ts';
import { useSearch } from './use-search.ts';

export function ResultsHeader({ results }: { results: Results }): ReactNode {
  const { t } = useTexts(commonTexts);
  const { isDesktop, hasLargeText } = useBreakpoints();
  const searchTranslator = useTexts(searchTexts);
  const { search } = useSearch();
  const saveSearch = useSaveSearchAction();
  const countText = results.total === undefined ? undefined : t('auctionCount', { count: results.total });
  const refreshError = results.items.length > 0 && !results.isNextPageError && results.error;
  useAnnouncement(countText);
  // The cards that were loaded stay readable, but nothing can change the search.
  if (!useIsOnline()) return null;

  const heading = (
    <View aria-live="polite" style={layoutStyles.shrink}>
      {countText && (
        <Text role="heading" variant={isDesktop ? 'title' : 'section'}>
          {isDesktop ? formatResultsTitle(countText, search, searchTranslator) : countText}
        </Text>
      )}
    </View>
  );
  const saveButton = countFilters(search, searchTranslator) > 0 && <SaveSearchButton onPress={saveSearch} />;

  return (
    <View style={isDesktop && styles.desktopHeader}>
      {!isDesktop && <FilterChips />}
      <View style={styles.summary}>
        <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
          {heading}
          <SortMenu />
        </View>
        <View style={[layoutStyles.wrappingRow, styles.statusRow]}>
          <View style={[styles.status, hasLargeText && styles.fullRow]}>
            <CatalogueStatus hasTimeZone={isDesktop} />
          </View>
          {!isDesktop && saveButton}
        </View>
        {isDesktop && (
          <View style={layoutStyles.wrappingRow}>
            <FilterChips />
            <View style={styles.rowEnd}>{saveButton}</View>
          </View>
        )}
        {refreshError && <RetryRow error={refreshError} onRetry={results.retry} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desktopHeader: { paddingTop: SPACE.xs },
  rowEnd: { marginLeft: 'auto' },
  summary: { paddingHorizontal: SPACE.sm },
  // The height is reserved, so that the cards do not move when the status arrives.
  statusRow: { minHeight: 20, marginTop: -10, pointerEvents: 'box-none' },
  status: { flexGrow: 1, flexBasis: 0, pointerEvents: 'none' },
  fullRow: { flexBasis: '100%' },
});
