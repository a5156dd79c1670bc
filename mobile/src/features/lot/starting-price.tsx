import { RIGHT_SOLD_LABELS } from '@aste/domain/labels';
import { formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { getDiscountPercent } from './lot-format.ts';
import { lotTexts } from './texts.ts';

interface StartingPriceProps {
  lot: PropertySummary;
  variant: 'price' | 'display';
  /** Puts the discount beside the caption, where a narrow card has room for it. */
  isNarrow?: boolean;
}

/** The price, with what qualifies it: the discount on the appraisal, and a right short of whole ownership. */
export function StartingPrice({ lot, variant, isNarrow }: StartingPriceProps): ReactNode {
  const { t, language } = useTexts(lotTexts);
  const percent = getDiscountPercent(lot.starting_price_eur, lot.appraised_value_eur);
  const discountBadge = percent !== null && (
    <Badge
      label={t('belowAppraisal', { percent })}
      tone="saving"
      style={[layoutStyles.shrink, isNarrow && styles.narrowBadge]}
    />
  );
  return (
    <View>
      <View style={[layoutStyles.wrappingRow, styles.captionRow]}>
        <Text variant="caption" color="muted" style={layoutStyles.shrink}>
          {t('startingPrice')}
          {lot.right_sold && lot.right_sold !== 'whole' && (
            <Text variant="caption" weight="semibold" color="danger">
              {` · ${RIGHT_SOLD_LABELS[lot.right_sold][language]}`}
            </Text>
          )}
        </Text>
        {isNarrow && discountBadge}
      </View>
      <View style={layoutStyles.wrappingRow}>
        <Text variant={variant} isTabular>
          {formatEuro(lot.starting_price_eur, language)}
        </Text>
        {!isNarrow && discountBadge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: { justifyContent: 'space-between', columnGap: 2, rowGap: SPACE.xs },
  // The badge is as tall as the caption, so that prices line up across a row of cards.
  narrowBadge: { marginVertical: -2, paddingHorizontal: 6, paddingVertical: 2 },
});
