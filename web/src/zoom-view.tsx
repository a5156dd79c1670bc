import type { ZoomViewProps } from '@aste/mobile/src/device/device.ts';
import { useDisplaySettings } from '@aste/mobile/src/ui/display-settings.tsx';
import { TRANSITION_MS } from '@aste/mobile/src/ui/theme.ts';
import { useEffect, useState, type ReactNode } from 'react';

const DOUBLE_TAP_SCALE_STEP = 1.5;

/** Loads the gesture library when it first opens. Until then, and if that fails, `children` show without zoom. */
export function BrowserZoomView({ maxScale, isZoomed, onZoomChange, children }: ZoomViewProps): ReactNode {
  const { isMotionReduced } = useDisplaySettings();
  const [library, setLibrary] = useState<typeof import('react-zoom-pan-pinch')>();
  useEffect(() => {
    import('react-zoom-pan-pinch').then(setLibrary, () => undefined);
  }, []);

  if (!library) return children;
  return (
    <library.TransformWrapper
      maxScale={maxScale}
      panning={{ disabled: !isZoomed, velocityDisabled: isMotionReduced }}
      // Scrolling on a trackpad turns the page, and only its pinch zooms.
      wheel={{ wheelDisabled: true }}
      doubleClick={{ mode: 'toggle', step: DOUBLE_TAP_SCALE_STEP, animationTime: isMotionReduced ? 0 : TRANSITION_MS }}
      onTransform={(_controls, { scale }) => onZoomChange(scale > 1)}
    >
      <library.TransformComponent wrapperStyle={{ cursor: isZoomed ? 'grab' : 'zoom-in', touchAction: 'pan-x' }}>
        {children}
      </library.TransformComponent>
    </library.TransformWrapper>
  );
}
