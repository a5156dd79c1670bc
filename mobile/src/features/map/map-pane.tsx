import { isInsideBounds, ITALY_BOUNDS } from '@aste/domain/geometry';
import type { Search } from '@aste/domain/search';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useDevice } from '../../device/use-device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useDisplaySettings } from '../../ui/display-settings.tsx';
import { useBreakpoints } from '../../ui/layout.ts';
import { SPACE, useColors } from '../../ui/theme.ts';
import { HighlightContext } from '../search/highlight-context.ts';
import { useSearch } from '../search/use-search.ts';
import { getViewport } from './camera.ts';
import { createLotMarkers, createPositionMarker, createVertexMarker } from './create-markers.tsx';
import { DrawingBar } from './drawing-bar.tsx';
import { getGroupKind } from './group-lots.ts';
import { getGroupKey, type LotGroup } from './lot-group.ts';
import { estimatePreviewHeight, LotPreview } from './lot-preview.tsx';
import type { MapHandle, Size, TileStatus } from './map-adapter.ts';
import { LocationButton, MapActions, ZoomButtons } from './map-controls.tsx';
import { MapLegend } from './map-legend.tsx';
import { MapNotice } from './map-notice.tsx';
import { ATTRIBUTION_HEIGHT, DesktopMapOverlay, MapOverlay, useOverlayPadding } from './map-overlay.tsx';
import { MapStatus } from './map-status.tsx';
import { getAreaKey } from './search-bounds.ts';
import { mapTexts } from './texts.ts';
import { useBackAction } from './use-back-action.ts';
import { useCamera } from './use-camera.ts';
import { useDrawing } from './use-drawing.ts';
import { useUserLocation } from './use-user-location.ts';
import { useVisibleLots } from './use-visible-lots.ts';

/** Above this zoom the user has already chosen where to look. */
const MAX_NATIONAL_ZOOM = 7;
/** 12%, as the alpha of a hexadecimal colour. */
const SHAPE_FILL_ALPHA = '1F';

interface MapPaneProps {
  /** Floats over the top of the map, except on desktops. */
  header?: ReactNode;
  /** The route of the result list. Omit it when the list is beside the map. */
  listHref?: string;
  /** Asks for the location permission. Set it only where the user chose to open a map. */
  promptsForLocation?: boolean;
}

function MeasuredMapPane({ header, listHref, promptsForLocation = false, size }: MapPaneProps & { size: Size }) {
  const translator = useTexts(mapTexts);
  const { t } = translator;
  const colors = useColors();
  const colorScheme = useDisplaySettings().themeName;
  const { isWide, isDesktop } = useBreakpoints();
  const { MapView, needsZoomButtons } = useDevice().map;
  const { search } = useSearch();
  const highlight = use(HighlightContext);

  const mapRef = useRef<MapHandle>(null);
  const { camera, ...cameraControls } = useCamera(mapRef, { search, size, padding: useOverlayPadding(!isDesktop) });
  const query = useVisibleLots(search, camera && getViewport(camera, size));
  const drawing = useDrawing();
  const [tileStatus, setTileStatus] = useState<TileStatus>();
  const location = useUserLocation({
    canPrompt: promptsForLocation,
    onLocate: cameraControls.zoomToPoint,
    onInitialPosition(position) {
      const isNationalView = !drawing && !getAreaKey(search) && camera && camera.zoom < MAX_NATIONAL_ZOOM;
      if (isNationalView && isInsideBounds(position, ITALY_BOUNDS)) cameraControls.zoomToPoint(position);
    },
  });

  const [selection, setSelection] = useState<{ group: LotGroup; search: Search }>();
  const selectedGroup = !drawing && selection?.search === search ? selection.group : undefined;
  const clearSelection = () => setSelection(undefined);
  useBackAction(drawing?.cancel ?? (selectedGroup && clearSelection));

  // A marker that a reload removes cannot report that it lost the pointer.
  const setHighlightTarget = highlight?.setTarget;
  const isHighlightStale = highlight?.group && !query.lots?.groups.includes(highlight.group);
  useEffect(() => {
    if (isHighlightStale) setHighlightTarget?.({});
  }, [isHighlightStale, setHighlightTarget]);

  function openGroup(group: LotGroup) {
    if (getGroupKind(group) === 'cluster') {
      clearSelection();
      cameraControls.zoomToBounds(group.bounds);
    } else {
      setSelection({ group, search });
      cameraControls.revealPoint(group.point, ATTRIBUTION_HEIGHT + estimatePreviewHeight(group) + SPACE.xl);
    }
  }

  const strokeColor = drawing?.error ? colors.danger : colors.brand;
  const shapePoints = drawing?.points ?? search.polygon ?? [];
  const markerOptions = { translator, selectedGroup, highlight, onPress: drawing ? undefined : openGroup };
  const Overlay = isDesktop ? DesktopMapOverlay : MapOverlay;
  const listAction = listHref ? { label: t('openList'), href: listHref } : undefined;

  return (
    <>
      {camera && (
        <MapView
          ref={mapRef}
          label={t('mapLabel')}
          initialCamera={camera}
          colorScheme={colorScheme}
          markers={[
            ...createLotMarkers(query.lots?.groups ?? [], markerOptions),
            ...(location.position ? [createPositionMarker(location.position)] : []),
            ...(drawing?.points.map((point) => createVertexMarker(point, strokeColor)) ?? []),
          ]}
          shape={{ points: shapePoints, strokeColor, strokeWidth: 2, fillColor: strokeColor + SHAPE_FILL_ALPHA }}
          isDrawing={drawing !== null}
          onPress={drawing?.addPoint ?? clearSelection}
          onCameraChange={cameraControls.setCamera}
          onTileStatusChange={setTileStatus}
        />
      )}
      <Overlay
        header={header}
        notices={
          <>
            {drawing ? (
              <DrawingBar drawing={drawing} />
            ) : (
              <MapStatus query={query} onShowAll={cameraControls.fitSearch} />
            )}
            {tileStatus === 'failed' && (
              <MapNotice tone="prompt" icon={MapPinOffIcon} message={t('tilesFailed')} action={listAction} />
            )}
          </>
        }
        actions={<MapActions drawing={drawing} listHref={listHref} />}
        cameraButtons={
          <>
            {needsZoomButtons && isWide && <ZoomButtons onZoom={cameraControls.zoomBy} />}
            <LocationButton location={location} />
          </>
        }
        legend={!drawing && <MapLegend />}
        preview={
          selectedGroup && (
            <LotPreview key={getGroupKey(selectedGroup)} group={selectedGroup} onClose={clearSelection} />
          )
        }
      />
    </>
  );
}

/** The map of the current search, with its controls. It fills its parent. */
export function MapPane(props: MapPaneProps): ReactNode {
  const colors = useColors();
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab has no size, and must keep its view.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="map-pane" style={{ flex: 1, backgroundColor: colors.sunken }} onLayout={handleLayout}>
      {size && <MeasuredMapPane {...props} size={size} />}
    </View>
  );
}
