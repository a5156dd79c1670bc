import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { Button } from '../../ui/button.tsx';
import { useBreakpoints } from '../../ui/layout.ts';
import { Screen } from '../../ui/screen.tsx';
import { SPACE } from '../../ui/theme.ts';
import { ResultList } from './result-list.tsx';
import { searchApi } from './search-api.ts';
import { SearchBar } from './search-bar.tsx';
import { SplitView } from './split-view.tsx';
import { searchTexts } from './texts.ts';
import { useSearch, useSearchQuery } from './use-search.ts';

function MapButton() {
  const { t } = useTexts(searchTexts);
  const { search, sort } = useSearch();
  const { currentData, isError } = searchApi.endpoints.results.useInfiniteQueryState({ ...search, sort });
  const href = `/map${useSearchQuery()}`;
  // It would cover the action of an empty or error state.
  const hasOutcome = currentData ? currentData.pages[0]?.total === 0 : isError;
  if (hasOutcome) return null;
  return <Button label={t('map')} href={href} icon={MapIcon} variant="floatingFilled" style={styles.mapButton} />;
}

export function SearchScreen(): ReactNode {
  const { isDesktop, hasLargeText } = useBreakpoints();
  const isOnline = useIsOnline();

  return (
    <Screen>
      {!isDesktop && (
        <View style={styles.searchBar}>
          <SearchBar />
        </View>
      )}
      <SplitView>
        <ResultList />
      </SplitView>
      {/* A large button would cover too much of the list, and the tab bar also leads to the map. */}
      {!isDesktop && !hasLargeText && isOnline && <MapButton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: 6 },
  mapButton: { position: 'absolute', bottom: SPACE.lg, alignSelf: 'center' },
});
