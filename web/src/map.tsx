import type { MapAdapter, MapViewProps } from '@aste/mobile/src/features/map/map-adapter.ts';
import { useEffect, useState, type ReactElement } from 'react';

type MapLibreModule = typeof import('./maplibre-view.tsx');

/** Loads MapLibre when a map first opens. Unlike React.lazy, it tries a failed download again on the next mount. */
function LazyMapView(props: MapViewProps): ReactElement | null {
  const [mapLibre, setMapLibre] = useState<MapLibreModule>();
  const { onTileStatusChange } = props;

  useEffect(() => {
    // react-map-gl also imports maplibre-gl dynamically. A static import would move it into Metro's eager common chunk.
    Promise.all([import('./maplibre-view.tsx'), import('maplibre-gl')]).then(
      ([view]) => setMapLibre(view),
      () => onTileStatusChange('failed'),
    );
  }, [onTileStatusChange]);

  return mapLibre ? <mapLibre.MapLibreView {...props} /> : null;
}

export const browserMap: MapAdapter = { MapView: LazyMapView, needsZoomButtons: true };
