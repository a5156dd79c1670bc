import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineOutcome } from '../../offline/offline-outcome.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { Screen } from '../../ui/screen.tsx';
import { SearchBar } from '../search/search-bar.tsx';
import { MapPane } from './map-pane.tsx';

export function MapScreen(): ReactNode {
  if (!useIsOnline()) {
    return (
      <Screen>
        <OfflineOutcome feature="map" />
      </Screen>
    );
  }
  return (
    <View role="main" style={layoutStyles.fill}>
      <MapPane header={<SearchBar isFloating />} listHref="/" promptsForLocation />
    </View>
  );
}
