import type { Point } from '@aste/domain/geometry';
import type { Translator } from '../../i18n/texts.ts';
import type { Highlight } from '../search/highlight-context.ts';
import { getGroupKey, isLotInGroup, type LotGroup } from './lot-group.ts';
import type { MapMarker } from './map-adapter.ts';
import { getAppearance, getMarkerLabel, getMarkerSize } from './marker-appearance.ts';
import { LotMarker, PositionMarker, VertexMarker } from './marker-views.tsx';
import type { mapTexts } from './texts.ts';

const Z_INDEXES = { position: 1, approximate: 2, exact: 3, highlighted: 4, vertex: 5 };

interface LotMarkerOptions {
  translator: Translator<typeof mapTexts>;
  selectedGroup: LotGroup | undefined;
  highlight: Highlight | null;
  /** Without it the markers let presses through to the map. */
  onPress: ((group: LotGroup) => void) | undefined;
}

export function createLotMarkers(
  groups: LotGroup[],
  { translator, selectedGroup, highlight, onPress }: LotMarkerOptions,
): MapMarker[] {
  const selectedKey = selectedGroup && getGroupKey(selectedGroup);
  // The marker of an open preview stays visible when a reload merges its lots into a cluster.
  const isSelectionMerged = selectedGroup && !groups.some((group) => getGroupKey(group) === selectedKey);
  const visibleGroups = isSelectionMerged ? [...groups, selectedGroup] : groups;

  return visibleGroups.map((group) => {
    const key = getGroupKey(group);
    const isSelected = key === selectedKey;
    const isHighlighted =
      isSelected || (highlight?.lot ? isLotInGroup(highlight.lot, group) : highlight?.group === group);
    const appearance = getAppearance(group, translator);
    const layer = group.isApproximate ? 'approximate' : 'exact';
    return {
      key,
      point: group.point,
      size: getMarkerSize(appearance, isHighlighted),
      zIndex: Z_INDEXES[isHighlighted ? 'highlighted' : layer],
      content: <LotMarker appearance={appearance} isHighlighted={isHighlighted} />,
      appearanceKey: [appearance.shape, appearance.text, appearance.suffix, isHighlighted].join(),
      button: onPress && {
        label: getMarkerLabel(group, translator),
        isSelected,
        onPress: () => onPress(group),
        onHighlightChange: (isOn) => highlight?.setTarget(isOn ? { group } : {}),
      },
    };
  });
}

export function createVertexMarker(point: Point, color: string): MapMarker {
  return {
    key: `vertex/${point.join()}`,
    point,
    size: { width: 14, height: 14 },
    zIndex: Z_INDEXES.vertex,
    content: <VertexMarker color={color} />,
    appearanceKey: color,
  };
}

export function createPositionMarker(point: Point): MapMarker {
  return {
    key: 'position',
    point,
    size: { width: 36, height: 36 },
    zIndex: Z_INDEXES.position,
    content: <PositionMarker />,
    appearanceKey: '',
  };
}
