import type { MapMarker } from '@aste/mobile/src/features/map/map-adapter.ts';
import { useEffect, useRef, type ReactNode } from 'react';
import { Marker } from 'react-map-gl/maplibre';

export function MapLibreMarker({ marker: { point, size, zIndex, content, button } }: { marker: MapMarker }): ReactNode {
  const buttonRef = useRef<HTMLButtonElement>(null);
  const isSelected = button?.isSelected;
  const startHighlight = () => button?.onHighlightChange?.(true);
  const endHighlight = () => button?.onHighlightChange?.(false);

  // Closing the preview removes the focused element, so the focus returns to the marker that opened it.
  useEffect(() => {
    if (!isSelected) return;
    const element = buttonRef.current;
    return () => {
      if (document.activeElement === document.body) element?.focus({ preventScroll: true });
    };
  }, [isSelected]);

  return (
    <Marker
      longitude={point[0]}
      latitude={point[1]}
      style={{ zIndex, pointerEvents: button ? 'auto' : 'none' }}
      onClick={({ originalEvent }) => {
        // The map listens on an ancestor of the marker.
        originalEvent.stopPropagation();
        button?.onPress();
      }}
    >
      {button ? (
        <button
          ref={buttonRef}
          className="map-marker"
          style={size}
          aria-label={button.label}
          aria-current={isSelected}
          onPointerEnter={startHighlight}
          onPointerLeave={endHighlight}
          onFocus={startHighlight}
          onBlur={endHighlight}
        >
          {content}
        </button>
      ) : (
        <div className="map-marker" style={size} aria-hidden>
          {content}
        </div>
      )}
    </Marker>
  );
}
