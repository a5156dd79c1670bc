import type { Point } from '@aste/domain/geometry';
import type { ComponentType, ReactElement, Ref } from 'react';

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;
export const CAMERA_ANIMATION_MS = 250;

/** North is always up. At `zoom` 0 the world is 256 points wide. */
export interface Camera {
  center: Point;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A view centred on `point`. */
export interface MapMarker {
  key: string;
  point: Point;
  size: Size;
  zIndex: number;
  content: ReactElement;
  /** Changes whenever `content` looks different, for maps that draw markers as bitmaps. */
  appearanceKey: string;
  /** Without it the marker is decorative, and a press on it is a press on the map. */
  button?: {
    label: string;
    isSelected: boolean;
    onPress: () => void;
    /** Called when the marker gains or loses the pointer or the keyboard focus. */
    onHighlightChange?: (isHighlighted: boolean) => void;
  };
}

/** A line with two points, and a filled polygon with three or more. */
export interface MapShape {
  points: Point[];
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

export interface MapHandle {
  moveCamera: (camera: Camera) => void;
}

export type TileStatus = 'loaded' | 'failed';

export interface MapViewProps {
  ref: Ref<MapHandle>;
  label: string;
  /** The current camera, which the map reads only when it starts. */
  initialCamera: Camera;
  colorScheme: 'light' | 'dark';
  markers: MapMarker[];
  shape: MapShape;
  /** While true, two quick presses are two points and not a zoom gesture. */
  isDrawing: boolean;
  onPress: (point: Point) => void;
  /** Called when a movement ends. */
  onCameraChange: (camera: Camera) => void;
  onTileStatusChange: (status: TileStatus) => void;
}

export interface MapAdapter {
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
  /** True where a pinch gesture may be unavailable. */
  needsZoomButtons: boolean;
}
