import type { PriceComparison } from '@aste/domain/api/nearby-prices';
import type { Language } from '@aste/domain/language';
import { formatEuro } from '@aste/domain/numbers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { useTexts } from '../../i18n/texts.ts';
import { useFontScale } from '../../ui/font-scale.ts';
import { formatPercentage } from '../../ui/format-percentage.ts';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { SPACE, TEXT_VARIANTS, useColors } from '../../ui/theme.ts';
import { nearbyTexts } from './texts.ts';

const MAX_BAR_HEIGHT = 62;
const MIN_BAR_HEIGHT = 2;
const BAR_GAP_RATIO = 0.008;
const LABEL_WIDTHS = { median: 130, lot: 84 };
/** Keeps a marker whole when its price lies at or beyond an end of the axis. */
const EDGE_RATIO = 0.015;
/** Land can cost a few euros per m², so small prices keep their cents. */
const MIN_ROUNDED_PRICE = 100;

export function formatUnitPrice(eurPerSquareMetre: number, language: Language): string {
  const amount = eurPerSquareMetre < MIN_ROUNDED_PRICE ? eurPerSquareMetre : Math.round(eurPerSquareMetre);
  return `${formatEuro(amount, language)}/m²`;
}

/** Puts a label on the side of its marker that faces away from the other marker, unless that side is too narrow. */
function getLabelPosition(ratio: number, otherRatio: number, widthRatio: number) {
  const minWidthRatio = Math.min(widthRatio, 0.5);
  const isOnLeft = ratio > 1 - minWidthRatio || (ratio > minWidthRatio && ratio < otherRatio);
  return isOnLeft ? { right: formatPercentage(1 - ratio) } : { left: formatPercentage(ratio) };
}

export function PriceHistogram({ comparison }: { comparison: PriceComparison }): ReactNode {
  const { t, language } = useTexts(nearbyTexts);
  const colors = useColors();
  const [width, setWidth] = useState(Infinity);
  const fontScale = useFontScale();
  const lineHeight = TEXT_VARIANTS.caption.lineHeight * fontScale;
  const medianLineCount = useBreakpoints().hasLargeText ? 2 : 1;
  const lotLabelTop = medianLineCount * lineHeight + SPACE.xs;
  const pinY = lotLabelTop + lineHeight / 2;
  const chartHeight = lotLabelTop + lineHeight + SPACE.sm + MAX_BAR_HEIGHT;
  const { bin_counts: binCounts, axis_min_eur_per_m2: axisMin, axis_max_eur_per_m2: axisMax } = comparison;
  const getRatio = (price: number) =>
    Math.min(1 - EDGE_RATIO, Math.max(EDGE_RATIO, (price - axisMin) / (axisMax - axisMin)));
  const lotRatio = getRatio(comparison.lot_eur_per_m2);
  const medianRatio = getRatio(comparison.median_eur_per_m2);
  const [lotX, medianX] = [formatPercentage(lotRatio), formatPercentage(medianRatio)];
  const labels = {
    amount: formatUnitPrice(comparison.lot_eur_per_m2, language),
    median: formatUnitPrice(comparison.median_eur_per_m2, language),
    min: formatUnitPrice(axisMin, language),
    max: formatUnitPrice(axisMax, language),
  };

  function renderBar(lotCount: number, index: number) {
    const height = MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT * lotCount) / Math.max(...binCounts);
    return (
      <Rect
        key={index}
        x={formatPercentage(index / binCounts.length + BAR_GAP_RATIO / 2)}
        y={chartHeight - height}
        width={formatPercentage(1 / binCounts.length - BAR_GAP_RATIO)}
        height={height}
        rx={3}
        fill={colors.brand}
        opacity={index === Math.floor(lotRatio * binCounts.length) ? 1 : 0.22}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart', labels)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width="100%" height={chartHeight}>
        {binCounts.map(renderBar)}
        <Line
          x1={medianX}
          x2={medianX}
          y1={0}
          y2={chartHeight}
          stroke={colors.muted}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
        <Line x1={lotX} x2={lotX} y1={pinY} y2={chartHeight} stroke={colors.brand} strokeWidth={2} />
        <Circle cx={lotX} cy={pinY} r={4} fill={colors.brand} />
      </Svg>
      <Text
        variant="caption"
        color="muted"
        style={[styles.label, getLabelPosition(medianRatio, lotRatio, LABEL_WIDTHS.median / width)]}
      >
        {t('median', { amount: labels.median })}
      </Text>
      <Text
        variant="caption"
        weight="semibold"
        color="brand"
        style={[
          styles.label,
          { top: lotLabelTop, backgroundColor: colors.surface },
          getLabelPosition(lotRatio, medianRatio, (LABEL_WIDTHS.lot * fontScale) / width),
        ]}
      >
        {t('thisLot')}
      </Text>
      <View style={[layoutStyles.row, layoutStyles.spaceBetween]}>
        <Text variant="caption" color="muted" style={layoutStyles.shrink}>
          {t('axisMin', labels)}
        </Text>
        <Text variant="caption" color="muted" style={styles.axisEnd}>
          {t('axisMax', labels)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  axisEnd: { flexShrink: 1, textAlign: 'right' },
  label: { position: 'absolute', marginHorizontal: SPACE.sm },
});
