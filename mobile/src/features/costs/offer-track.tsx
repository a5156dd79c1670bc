import { getMinimumOffer } from '@aste/domain/costs/offer';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useTexts } from '../../i18n/texts.ts';
import { formatPercentage } from '../../ui/format-percentage.ts';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { createOfferScale, getOfferRatio } from './offer-scale.ts';
import { costTexts } from './texts.ts';
import { useMoneyFormats } from './use-money-formats.ts';

const HEIGHT = 28;
const BAR = { y: 11, height: 6, rx: 3 };

interface OfferTrackProps {
  lot: PropertySummary;
  offerCents: number;
  /** Marks the offer where no slider thumb does. */
  hasMarker?: boolean;
}

/** A bar that is hatched where offers are void, and filled up to `offerCents`. Its labels carry the figures. */
export function OfferTrack({ lot, offerCents, hasMarker }: OfferTrackProps): ReactNode {
  const colors = useColors();
  const scale = createOfferScale(lot);
  const voidRatio = getMinimumOffer(lot) ? getOfferRatio(scale, scale.lowest) : 0;
  const voidEnd = formatPercentage(voidRatio);
  const offerX = formatPercentage(getOfferRatio(scale, offerCents));
  const filledWidth = formatPercentage(Math.max(0, getOfferRatio(scale, offerCents) - voidRatio));

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Line
          x1={0}
          x2={voidEnd}
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={colors.danger}
          strokeWidth={BAR.height}
          strokeDasharray="2 3"
        />
        <Rect {...BAR} x={voidEnd} width={formatPercentage(1 - voidRatio)} fill={colors.outline} opacity={0.3} />
        <Rect {...BAR} x={voidEnd} width={filledWidth} fill={colors.brand} />
        {[scale.lowest, scale.base, scale.end].map((cents, index) => {
          const x = formatPercentage(getOfferRatio(scale, cents));
          return (
            <Line key={index} x1={x} x2={x} y1={HEIGHT - 6} y2={HEIGHT} stroke={colors.outline} strokeWidth={1.5} />
          );
        })}
        {hasMarker && (
          <Line
            x1={offerX}
            x2={offerX}
            y1={5}
            y2={HEIGHT - 5}
            stroke={colors.brand}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </View>
  );
}

export function OfferTrackLabels({ lot }: { lot: PropertySummary }): ReactNode {
  const { t } = useTexts(costTexts);
  const { formatAmount } = useMoneyFormats();
  const scale = createOfferScale(lot);
  const { hasLargeText } = useBreakpoints();
  const minimum = getMinimumOffer(lot);

  function renderLabel(name: string, value: string, textAlign: 'left' | 'center' | 'right') {
    return (
      <View accessible style={hasLargeText ? [layoutStyles.wrappingRow, layoutStyles.spaceBetween] : layoutStyles.fill}>
        <Text variant="caption" weight="regular" color="muted" style={{ textAlign }}>
          {name}
        </Text>
        <Text variant="caption" weight="semibold" style={{ textAlign }}>
          {value}
        </Text>
      </View>
    );
  }

  return (
    <View style={!hasLargeText && styles.labels}>
      {renderLabel(
        t(minimum?.isEstimate ? 'estimatedMinimum' : 'minimum'),
        minimum ? formatAmount(minimum.cents) : t('notAvailable'),
        'left',
      )}
      {renderLabel(t('base'), formatAmount(scale.base), 'center')}
      {renderLabel(t(scale.endsAtAppraisal ? 'appraisal' : 'scaleEnd'), formatAmount(scale.end), 'right')}
    </View>
  );
}

const styles = StyleSheet.create({ labels: { flexDirection: 'row', alignItems: 'flex-end' } });
