import type { ResponseOf } from '@aste/domain/api/contract';
import { getNearbyPrices } from '@aste/domain/api/nearby-prices';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { api, buildRequest } from '../../api/api.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { getDiscountPercent } from '../lot/lot-format.ts';
import { formatUnitPrice, PriceHistogram } from './price-histogram.tsx';
import { nearbyTexts } from './texts.ts';

const { useNearbyPricesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    nearbyPrices: build.query<ResponseOf<typeof getNearbyPrices>, string>({
      query: (id) => buildRequest(getNearbyPrices, { params: { id } }),
    }),
  }),
});

/** Renders nothing unless the server has enough similar lots to compare. */
export function NearbyPrices({ lot }: { lot: PropertySummary }): ReactNode {
  const { t, language } = useTexts(nearbyTexts);
  const comparison = useNearbyPricesQuery(lot.id, { skip: lot.area_m2 === null }).currentData?.comparison;
  if (!comparison) return null;

  const { lot_eur_per_m2: price, median_eur_per_m2: median } = comparison;
  const percentBelow = getDiscountPercent(price, median);
  const percentAbove = Math.round((price / median - 1) * 100);
  const scope = t(comparison.scope, { city: lot.city, province: lot.province });
  const isRightKnown = lot.right_sold !== null;

  return (
    <Section title={t('title')}>
      <View style={layoutStyles.wrappingRow}>
        <Text variant="price" isTabular>
          {formatUnitPrice(price, language)}
        </Text>
        {percentBelow !== null && (
          <Badge label={t('belowMedian', { percent: percentBelow })} tone={isRightKnown ? 'saving' : 'neutral'} />
        )}
        {percentAbove > 0 && <Badge label={t('aboveMedian', { percent: percentAbove })} />}
      </View>
      <PriceHistogram comparison={comparison} />
      <Text variant="label" weight="regular" color="muted">
        {t('source', { total: comparison.lot_count, scope })}
        {!isRightKnown && ` ${t('unknownRight')}`}
      </Text>
    </Section>
  );
}
