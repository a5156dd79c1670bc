import type { CostEstimate } from '@aste/domain/costs/estimate';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTexts } from '../../i18n/texts.ts';
import { formatPercentage } from '../../ui/format-percentage.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { SPACE, useColors } from '../../ui/theme.ts';
import { costTexts } from './texts.ts';
import { useMoneyFormats } from './use-money-formats.ts';

const BAR_HEIGHT = 18;
const SWATCH_SIZE = 8;

/** Splits the total into mortgage, own share and charges. The legend is its text alternative. */
export function PaymentBar({ estimate }: { estimate: CostEstimate }): ReactNode {
  const { t } = useTexts(costTexts);
  const colors = useColors();
  const { formatAmount } = useMoneyFormats();
  const { loanCents, offerCents, chargesCents, totalCents } = estimate;
  const segments = [
    { label: t('loan'), startCents: 0, cents: loanCents, opacity: 0.22 },
    { label: t('ownShare'), startCents: loanCents, cents: offerCents - loanCents, opacity: 0.6 },
    { label: t('charges'), startCents: offerCents, cents: chargesCents, opacity: 1 },
  ].filter((segment) => segment.cents > 0);

  return (
    <View style={styles.chart}>
      <View aria-hidden>
        <Svg width="100%" height={BAR_HEIGHT}>
          {segments.map(({ label, startCents, cents, opacity }) => (
            <Rect
              key={label}
              x={formatPercentage(startCents / totalCents)}
              width={formatPercentage(cents / totalCents)}
              height={BAR_HEIGHT}
              rx={4}
              fill={colors.brand}
              fillOpacity={opacity}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      </View>
      <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
        {segments.map(({ label, cents, opacity }) => (
          <View key={label} accessible>
            <View style={styles.legendName}>
              <View style={[styles.swatch, { backgroundColor: colors.brand, opacity }]} />
              <Text variant="caption" weight="regular" color="muted">
                {label}
              </Text>
            </View>
            <Text variant="caption" weight="semibold" isTabular style={styles.legendAmount}>
              {formatAmount(cents)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
  legendName: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  legendAmount: { marginLeft: SWATCH_SIZE + SPACE.xs },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 2 },
});
