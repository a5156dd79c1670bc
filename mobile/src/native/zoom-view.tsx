import { useRef, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { ZoomViewProps } from '../device/device.ts';

export function PhoneZoomView({ maxScale, isZoomed, onZoomChange, children }: ZoomViewProps): ReactNode {
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function reportZoom() {
    if (zoomRef.current) onZoomChange(zoomRef.current.getState().scale > 1);
  }

  return (
    <GestureHandlerRootView>
      <ResumableZoom ref={zoomRef} maxScale={maxScale} panEnabled={isZoomed} onGestureEnd={reportZoom}>
        {children}
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
