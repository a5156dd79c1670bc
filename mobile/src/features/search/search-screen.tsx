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
import { SearchBar } from './search-bar.tsx';
import { SplitView } from './split-view.tsx';
import { searchTexts } from './texts.ts';
import { useSearchQuery } from './use-search.ts';

export function SearchScreen(): ReactNode {
  const { t } = useTexts(searchTexts);
  const { isDesktop, hasLargeText } = useBreakpoints();
  const isOnline = useIsOnline();
  const searchQuery = useSearchQuery();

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
      {!isDesktop && !hasLargeText && isOnline && (
        <Button
          label={t('map')}
          href={`/map${searchQuery}`}
          icon={MapIcon}
          variant="floatingFilled"
          style={styles.mapButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: 6 },
  mapButton: { position: 'absolute', bottom: SPACE.lg, alignSelf: 'center' },
});
