import type { Point } from '@aste/domain/geometry';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
} from 'react-native-maps';
import {
  CAMERA_ANIMATION_MS,
  MAX_ZOOM,
  MIN_ZOOM,
  type Camera,
  type MapAdapter,
  type MapMarker,
  type MapShape,
  type MapViewProps,
} from '../features/map/map-adapter.ts';
import { useDisplaySettings } from '../ui/display-settings.tsx';
import { GOOGLE_MAP_STYLES } from './map-style.ts';

const TILE_TIMEOUT_MS = 10_000;
const MARKER_TRACKING_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng([longitude, latitude]: Point): LatLng {
  return { longitude, latitude };
}

function toGoogleCamera({ center, zoom }: Camera) {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

function GoogleMarker({ marker, onMapPress }: { marker: MapMarker; onMapPress: (point: Point) => void }) {
  // Google draws a marker as a bitmap, which it captures again on every frame for as long as it tracks the view.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  const { point, button } = marker;
  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracking}
      accessible={button !== undefined}
      accessibilityRole={button && 'button'}
      accessibilityLabel={button?.label}
      stopPropagation
      tappable={button !== undefined}
      // Android ignores `tappable`, so a decorative marker forwards the press.
      onPress={() => (button ? button.onPress() : onMapPress(point))}
    >
      <View collapsable={false} style={marker.size}>
        {marker.content}
      </View>
    </Marker>
  );
}

function GoogleShape({ points, fillColor, ...stroke }: MapShape) {
  const coordinates = points.map(toLatLng);
  if (points.length < 2) return null;
  if (points.length === 2) return <Polyline coordinates={coordinates} tappable={false} {...stroke} />;
  return <Polygon coordinates={coordinates} fillColor={fillColor} tappable={false} {...stroke} />;
}

function GoogleMapView({
  ref,
  label,
  initialCamera,
  colorScheme,
  markers,
  shape,
  onPress,
  onCameraChange,
  onTileStatusChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);
  const { isMotionReduced } = useDisplaySettings();

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      if (isMotionReduced) mapRef.current?.setCamera(toGoogleCamera(camera));
      else mapRef.current?.animateCamera(toGoogleCamera(camera), { duration: CAMERA_ANIMATION_MS });
    },
  }));

  // The Maps SDK has no event for a tile error.
  useEffect(() => {
    if (hasLoadedTiles) return onTileStatusChange('loaded');
    const timer = setTimeout(() => onTileStatusChange('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasLoadedTiles, onTileStatusChange]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action !== 'marker-press') onPress([coordinate.longitude, coordinate.latitude]);
  }

  // The region in the event has no zoom, and its centre is a mean of latitudes, not the centre of the view.
  function reportCamera() {
    mapRef.current?.getCamera().then(
      ({ center, zoom = MIN_ZOOM }) => {
        if (hasLoadedTiles) onTileStatusChange('loaded');
        onCameraChange({ center: [center.longitude, center.latitude], zoom });
      },
      () => onTileStatusChange('failed'),
    );
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialCamera={toGoogleCamera(initialCamera)}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      userInterfaceStyle={colorScheme}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onPress={handlePress}
      onRegionChangeComplete={reportCamera}
      // The SDK drops any camera movement that is requested before it is ready.
      onMapReady={() => mapRef.current?.setCamera(toGoogleCamera(initialCamera))}
      onMapLoaded={() => setHasLoadedTiles(true)}
    >
      <GoogleShape {...shape} />
      {markers.map((marker) => (
        // A new appearance is a new native marker: Android reads zIndex only when it creates one.
        <GoogleMarker
          key={[marker.key, marker.appearanceKey, colorScheme].join()}
          marker={marker}
          onMapPress={onPress}
        />
      ))}
    </MapView>
  );
}

export const phoneMap: MapAdapter = { MapView: GoogleMapView, needsZoomButtons: false };
