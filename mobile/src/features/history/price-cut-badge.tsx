import type { Property } from '@aste/domain/property';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { getDiscountPercent } from '../lot/lot-format.ts';
import { historyTexts } from './texts.ts';

/** Shows how far the starting price has fallen since the first known round, if it has. */
export function PriceCutBadge({ property }: { property: Property }): ReactNode {
  const { t } = useTexts(historyTexts);
  const percent = getDiscountPercent(property.starting_price_eur, property.auctions[0]?.starting_price_eur ?? null);
  if (percent === null) return null;
  return <Badge label={t('priceCut', { percent })} icon={TrendingDownIcon} tone="saving" style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });
