import type { PropertySummary } from '@aste/domain/property';
import { createContext } from 'react';
import type { LotGroup } from '../map/lot-group.ts';

/** What has the pointer or the focus: the card of `lot`, the marker of `group`, or neither. */
export interface HighlightTarget {
  lot?: PropertySummary;
  group?: LotGroup;
}

export interface Highlight extends HighlightTarget {
  setTarget: (target: HighlightTarget) => void;
}

/** Connects the cards to the map beside them. Null when the list is alone. */
export const HighlightContext = createContext<Highlight | null>(null);
