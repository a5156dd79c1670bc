import { formatEuro } from '@aste/domain/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';
import { useTexts } from '../../i18n/texts.ts';
import { formatPercentage } from '../../ui/format-percentage.ts';
import { Text } from '../../ui/text.tsx';
import { SPACE, useColors } from '../../ui/theme.ts';
import { historyTexts } from './texts.ts';

const LABEL_HEIGHT = 24;
const PLOT_HEIGHT = 72;

export function StepChart({ prices, hasLabels }: { prices: number[]; hasLabels: boolean }): ReactNode {
  const { t, language } = useTexts(historyTexts);
  const colors = useColors();
  const height = PLOT_HEIGHT + (hasLabels ? LABEL_HEIGHT : SPACE.sm);
  const getY = (price: number) => height - (PLOT_HEIGHT * price) / Math.max(...prices);
  const steps = prices.map((price, index) => ({
    label: formatEuro(price, language),
    left: formatPercentage(index / prices.length),
    right: formatPercentage((index + 1) / prices.length),
    y: getY(price),
    previousY: getY(prices[index - 1] ?? price),
    isLatest: index === prices.length - 1,
  }));

  return (
    <View accessible role="img" aria-label={t('chart', { prices: steps.map((step) => step.label).join('; ') })}>
      <Svg width="100%" height={height}>
        {steps.map(({ left, right, y, previousY, isLatest }) => (
          <G key={left}>
            <Rect
              x={left}
              y={y}
              width={formatPercentage(1 / prices.length)}
              height={height - y}
              fill={isLatest ? colors.brandTint : colors.sunken}
            />
            <Line
              x1={left}
              x2={left}
              y1={previousY}
              y2={y}
              stroke={colors.outline}
              strokeWidth={2}
              strokeLinecap="square"
            />
            <Line
              x1={left}
              x2={right}
              y1={y}
              y2={y}
              stroke={isLatest ? colors.brand : colors.outline}
              strokeWidth={isLatest ? 3 : 2}
            />
            {isLatest && (
              <Circle cx={left} cy={y} r={5.5} fill={colors.brand} stroke={colors.surface} strokeWidth={2} />
            )}
          </G>
        ))}
      </Svg>
      {hasLabels &&
        steps.map(({ label, left, y, isLatest }, index) => (
          <Text
            key={left}
            variant="label"
            weight="semibold"
            color={isLatest ? 'brand' : 'ink'}
            style={[styles.label, index > 0 && styles.indented, { left, top: y - LABEL_HEIGHT }]}
          >
            {label}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' }, indented: { paddingLeft: SPACE.md } });
