import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../ui/layout.ts';
import { SearchBar } from '../search/search-bar.tsx';
import { MapPane } from './map-pane.tsx';

export function MapScreen(): ReactNode {
  return (
    <View role="main" style={layoutStyles.fill}>
      <MapPane header={<SearchBar isFloating />} listHref="/" promptsForLocation />
    </View>
  );
}
