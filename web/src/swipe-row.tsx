import type { SwipeRowProps } from '@aste/mobile/src/device/device.ts';
import type { ReactNode, UIEvent } from 'react';
import './swipe-row.css';

/** A row with two scroll snap points. The browser supplies the gesture, so the page needs no gesture library. */
export function BrowserSwipeRow({ action, onSwipe, children }: SwipeRowProps): ReactNode {
  function handleScrollEnd({ currentTarget: { scrollLeft, scrollWidth, clientWidth } }: UIEvent) {
    if (scrollLeft > (scrollWidth - clientWidth) / 2) onSwipe();
  }

  return (
    <div className="swipe-row" onScrollEnd={handleScrollEnd}>
      <div>{children}</div>
      <div>{action}</div>
    </div>
  );
}
