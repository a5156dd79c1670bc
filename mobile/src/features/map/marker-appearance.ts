import { formatEuro, formatNumber } from '@aste/domain/numbers';
import type { Translator } from '../../i18n/texts.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { TOUCH_TARGET } from '../../ui/theme.ts';
import { getGroupKind } from './group-lots.ts';
import type { LotGroup } from './lot-group.ts';
import type { Size } from './map-adapter.ts';
import type { mapTexts } from './texts.ts';

type MapTranslator = Translator<typeof mapTexts>;

export const HALO_DIAMETER = 64;
const PILL_HEIGHT = 28;
const PILL_PADDING = 10;
const STACK_ICON_WIDTH = 16;
const SHADOW_MARGIN = 4;
/** Leaves room for the pill to rise above its point. */
const RAISED_MARKER_HEIGHT = 80;

export interface MarkerAppearance {
  shape: 'disc' | 'pill';
  text: string;
  /** Follows `text` when the position is approximate. */
  suffix: string;
  hasStackIcon: boolean;
  /** The size of the disc or pill. */
  size: Size;
}

function formatMarkerPrice(price: number, { t, language }: MapTranslator): string {
  if (price < 1_000_000) return formatEuro(Math.round(price), language);
  return t('millions', { amount: formatNumber(Math.round(price / 100_000) / 10, language) });
}

/** A native marker needs its size before layout. The widths are those of 13-point Inter with tabular figures. */
function estimateTextWidth(text: string): number {
  const wideCount = text.match(/[\d€M]/g)?.length ?? 0;
  const narrowCount = text.match(/[\s.,·il]/g)?.length ?? 0;
  const width = 8.6 * wideCount + 3.8 * narrowCount + 7.2 * (text.length - wideCount - narrowCount);
  // A centred marker with an odd width falls between pixels, which blurs its text.
  return 2 * Math.ceil(width / 2);
}

function getDiscDiameter(count: number): number {
  if (count < 100) return 36;
  return count < 1000 ? 44 : 52;
}

export function getAppearance(group: LotGroup, translator: MapTranslator): MarkerAppearance {
  const { t, language } = translator;
  const kind = getGroupKind(group);
  if (kind === 'cluster') {
    const diameter = getDiscDiameter(group.count);
    const size = { width: diameter, height: diameter };
    return { shape: 'disc', text: formatNumber(group.count, language), suffix: '', hasStackIcon: false, size };
  }

  const isStack = kind === 'stack';
  const text = isStack ? t('lotCount', { count: group.count }) : formatMarkerPrice(group.lowestPrice, translator);
  const suffix = group.isApproximate ? ` · ${t('approximate')}` : '';
  const width = estimateTextWidth(text + suffix) + 2 * PILL_PADDING + (isStack ? STACK_ICON_WIDTH : 0);
  return { shape: 'pill', text, suffix, hasStackIcon: isStack, size: { width, height: PILL_HEIGHT } };
}

/** The spoken name contains the visible text, so that voice control can address the marker. */
export function getMarkerLabel(group: LotGroup, translator: MapTranslator): string {
  const { t } = translator;
  const kind = getGroupKind(group);
  const values = { count: group.count, price: formatMarkerPrice(group.lowestPrice, translator) };
  if (kind === 'cluster' || !group.isApproximate) return t(`${kind}Marker`, values);
  return joinFacts([t(kind === 'lot' ? 'lotMarker' : 'lotCount', values), t('approximate'), t('approximatePosition')]);
}

/** Returns the size of the whole marker, which is also its touch target. */
export function getMarkerSize({ shape, suffix, size }: MarkerAppearance, isHighlighted: boolean): Size {
  const width = Math.max(size.width + 2 * SHADOW_MARGIN, TOUCH_TARGET);
  if (shape === 'disc') return { width, height: width };
  if (isHighlighted) return { width, height: RAISED_MARKER_HEIGHT };
  return { width, height: suffix ? HALO_DIAMETER : TOUCH_TARGET };
}
