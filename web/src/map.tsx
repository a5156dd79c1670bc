import type { MapAdapter, MapViewProps } from '@aste/mobile/src/features/map/map-adapter.ts';
import { useEffect, useState, type ReactElement } from 'react';

type MapLibreModule = typeof import('./maplibre-view.tsx');

/** Loads MapLibre when a map first opens. Unlike React.lazy, it tries a failed download again on the next mount. */
function LazyMapView(props: MapViewProps): ReactElement | null {
  const [mapLibre, setMapLibre] = useState<MapLibreModule>();
  const { onTileStatusChange } = props;

  useEffect(() => {
    import('./maplibre-view.tsx').then(setMapLibre, () => onTileStatusChange('failed'));
  }, [onTileStatusChange]);

  return mapLibre ? <mapLibre.MapLibreView {...props} /> : null;
}

export const browserMap: MapAdapter = { MapView: LazyMapView, needsZoomButtons: true };
