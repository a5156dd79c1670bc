import 'maplibre-gl/dist/maplibre-gl.css';
import './maplibre-view.css';
import { useClientConfig } from '@aste/mobile/src/api/client-config.ts';
import {
  CAMERA_ANIMATION_MS,
  MAX_ZOOM,
  MIN_ZOOM,
  type MapShape,
  type MapViewProps,
} from '@aste/mobile/src/features/map/map-adapter.ts';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Layer, Map, Source, type MapRef } from 'react-map-gl/maplibre';
import { MapLibreMarker } from './maplibre-marker.tsx';

/** At zoom 0 the world is 512 pixels wide in MapLibre, and 256 in a Camera. */
const ZOOM_OFFSET = 1;
const WORKER_URL = '/maplibre/maplibre-gl-worker.mjs';

function ShapeLayers({ points, strokeColor, strokeWidth, fillColor }: MapShape) {
  if (points.length < 2) return null;
  const ring = [...points, ...points.slice(0, 1)];
  const geometry =
    points.length === 2
      ? { type: 'LineString' as const, coordinates: points }
      : { type: 'Polygon' as const, coordinates: [ring] };
  return (
    <Source id="shape" type="geojson" data={geometry} tolerance={0}>
      <Layer id="shape-fill" type="fill" paint={{ 'fill-color': fillColor }} />
      <Layer id="shape-line" type="line" paint={{ 'line-color': strokeColor, 'line-width': strokeWidth }} />
    </Source>
  );
}

export function MapLibreView({
  ref,
  label,
  initialCamera: { center, zoom },
  colorScheme,
  markers,
  shape,
  isDrawing,
  onPress,
  onCameraChange,
  onTileStatusChange,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapRef>(null);
  const hasErrorSinceMove = useRef(false);
  const styleUrl = useClientConfig()?.map_style_urls[colorScheme];

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) =>
      mapRef.current?.easeTo({ center: camera.center, zoom: camera.zoom - ZOOM_OFFSET, duration: CAMERA_ANIMATION_MS }),
  }));

  if (!styleUrl) return null;
  return (
    <Map
      ref={mapRef}
      workerUrl={WORKER_URL}
      mapStyle={styleUrl}
      style={{ position: 'absolute' }}
      locale={{ 'Map.Title': label }}
      attributionControl={{ compact: false }}
      initialViewState={{ longitude: center[0], latitude: center[1], zoom: zoom - ZOOM_OFFSET }}
      minZoom={MIN_ZOOM - ZOOM_OFFSET}
      maxZoom={MAX_ZOOM - ZOOM_OFFSET}
      maxPitch={0}
      dragRotate={false}
      renderWorldCopies={false}
      doubleClickZoom={!isDrawing}
      cursor={isDrawing ? 'crosshair' : undefined}
      onClick={({ lngLat }) => onPress([lngLat.lng, lngLat.lat])}
      onLoad={({ target: map }) => {
        map.touchZoomRotate.disableRotation();
        map.keyboard.disableRotation();
      }}
      onMoveStart={() => (hasErrorSinceMove.current = false)}
      onMoveEnd={({ viewState }) =>
        onCameraChange({ center: [viewState.longitude, viewState.latitude], zoom: viewState.zoom + ZOOM_OFFSET })
      }
      onError={() => {
        hasErrorSinceMove.current = true;
        onTileStatusChange('failed');
      }}
      onSourceData={(event) => {
        if (event.tile && event.sourceId !== 'shape' && !hasErrorSinceMove.current) onTileStatusChange('loaded');
      }}
    >
      <ShapeLayers {...shape} />
      {markers.map((marker) => (
        <MapLibreMarker key={marker.key} marker={marker} />
      ))}
    </Map>
  );
}
