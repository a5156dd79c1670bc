import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { OfflineOutcome } from '../../offline/offline-outcome.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { ScrollingScreen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SearchBar } from '../search/search-bar.tsx';
import { useSearchQuery } from '../search/use-search.ts';
import { MapPane } from './map-pane.tsx';
import { mapTexts } from './texts.ts';

export function MapScreen(): ReactNode {
  const { t } = useTexts(mapTexts);
  const listHref = `/${useSearchQuery()}`;
  if (!useIsOnline()) {
    return (
      <ScrollingScreen>
        <OfflineOutcome feature="map" />
      </ScrollingScreen>
    );
  }
  return (
    <View role="main" style={layoutStyles.fill}>
      <Text role="heading" style={styles.heading}>
        {t('mapLabel')}
      </Text>
      <MapPane header={<SearchBar isFloating />} listHref={listHref} promptsForLocation />
    </View>
  );
}

// The heading is for screen readers, and the map covers it.
const styles = StyleSheet.create({ heading: { position: 'absolute' } });
