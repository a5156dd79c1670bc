import { RIGHT_SOLD_LABELS } from '@aste/domain/labels';
import { formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { getDiscountPercent } from './lot-format.ts';
import { lotTexts } from './texts.ts';

/** The price, with what qualifies it: the discount on the appraisal, and a right short of whole ownership. */
export function StartingPrice({ lot, variant }: { lot: PropertySummary; variant: 'price' | 'display' }): ReactNode {
  const { t, language } = useTexts(lotTexts);
  const percent = getDiscountPercent(lot.starting_price_eur, lot.appraised_value_eur);
  return (
    <View>
      <Text variant="caption" color="muted">
        {t('startingPrice')}
        {lot.right_sold && lot.right_sold !== 'whole' && (
          <Text variant="caption" weight="semibold" color="danger">
            {` · ${RIGHT_SOLD_LABELS[lot.right_sold][language]}`}
          </Text>
        )}
      </Text>
      <View style={layoutStyles.wrappingRow}>
        <Text variant={variant} isTabular>
          {formatEuro(lot.starting_price_eur, language)}
        </Text>
        {percent !== null && <Badge label={t('belowAppraisal', { percent })} tone="saving" />}
      </View>
    </View>
  );
}
