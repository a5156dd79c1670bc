import { ITALY_BOUNDS, type Bounds, type Point } from '@aste/domain/geometry';
import type { Search } from '@aste/domain/search';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { clampZoom, fitCamera, panToReveal, type Padding } from './camera.ts';
import type { Camera, MapHandle, Size } from './map-adapter.ts';
import { getAreaKey, useSearchBoundsLoader } from './search-bounds.ts';

const NEIGHBOURHOOD_ZOOM = 12;
/** Half the width of a price marker, so that the outermost lots stay readable. */
const LOT_MARGIN = 76;

export interface CameraControls {
  /** Undefined until the size of the map and the bounds of the search are known. */
  camera: Camera | undefined;
  /** Records a movement that the map has already made. */
  setCamera: (camera: Camera) => void;
  fitSearch: () => void;
  zoomBy: (levels: number) => void;
  zoomToBounds: (bounds: Bounds) => void;
  zoomToPoint: (point: Point) => void;
  revealPoint: (point: Point, coveredHeight: number) => void;
}

interface CameraOptions {
  search: Search;
  size: Size;
  /** The edges of the map that controls cover. */
  padding: Padding;
}

export function useCamera(
  mapRef: RefObject<MapHandle | null>,
  { search, size, padding }: CameraOptions,
): CameraControls {
  const areaKey = getAreaKey(search);
  const [camera, setCamera] = useState(areaKey ? undefined : fitCamera(ITALY_BOUNDS, size, padding));
  const loadSearchBounds = useSearchBoundsLoader();
  const fittedAreaKey = useRef<string>(null);
  const wasAreaDrawn = useRef(false);
  const lotPadding = { ...padding, horizontal: LOT_MARGIN };

  function moveCamera(target: Camera) {
    // Setting the state now lets the lots load during the animation.
    setCamera(target);
    mapRef.current?.moveCamera(target);
  }

  function fitSearch() {
    const searchPadding = areaKey && !search.polygon ? lotPadding : padding;
    void loadSearchBounds(search)
      // In a browser the download of the place list can fail.
      .catch(() => ITALY_BOUNDS)
      .then((bounds) => {
        if (fittedAreaKey.current === areaKey) moveCamera(fitCamera(bounds, size, searchPadding));
      });
  }

  const onAreaChange = useEffectEvent(() => {
    // Removing a drawn area keeps the view, so that the user can draw another.
    if (areaKey || !wasAreaDrawn.current) fitSearch();
    wasAreaDrawn.current = Boolean(search.polygon);
  });
  useEffect(() => {
    if (fittedAreaKey.current === areaKey) return;
    fittedAreaKey.current = areaKey;
    onAreaChange();
  }, [areaKey]);

  return {
    camera,
    setCamera,
    fitSearch,
    zoomBy(levels) {
      if (camera) moveCamera({ ...camera, zoom: clampZoom(camera.zoom + levels) });
    },
    zoomToBounds(bounds) {
      const target = fitCamera(bounds, size, lotPadding);
      if (camera) moveCamera({ ...target, zoom: clampZoom(Math.max(target.zoom, camera.zoom + 1)) });
    },
    zoomToPoint: (point) => moveCamera({ center: point, zoom: NEIGHBOURHOOD_ZOOM }),
    revealPoint(point, coveredHeight) {
      const target = camera && panToReveal(point, camera, size, { ...padding, bottom: coveredHeight });
      if (target) moveCamera(target);
    },
  };
}
