import { STATUS_LABELS } from '@aste/domain/labels';
import { formatEuro } from '@aste/domain/numbers';
import type { Auction, Property } from '@aste/domain/property';
import { formatRomeDateTime } from '@aste/domain/rome-time';
import TrendingDownIcon from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { getDiscountPercent } from '../lot/lot-format.ts';
import { useCountdownPhase } from '../lot/use-countdown.ts';
import { propertyTexts } from './texts.ts';

export function AuctionHistory({ property: { auctions, starting_price_eur } }: { property: Property }): ReactNode {
  const { t } = useTexts(propertyTexts);
  const percent = getDiscountPercent(starting_price_eur, auctions[0]?.starting_price_eur ?? null);
  return (
    <Section
      title={t('history')}
      accessory={percent !== null && <Badge label={t('priceCut', { percent })} icon={TrendingDownIcon} tone="saving" />}
    >
      {auctions.map((auction, index) => (
        <Round key={auction.id} auction={auction} isLatest={index === auctions.length - 1} />
      ))}
    </Section>
  );
}

function Round({ auction, isLatest }: { auction: Auction; isLatest: boolean }) {
  const { t, language } = useTexts(propertyTexts);
  const styles = useStyles();
  const isPast = useCountdownPhase(auction.auction_at, auction.auction_has_time) === 'past';
  const isOutcomeMissing = auction.status === 'scheduled' && isPast;

  return (
    <View accessible style={styles.round}>
      <View style={[styles.dot, isLatest && styles.latestDot]} />
      <View style={layoutStyles.fill}>
        <Text variant="label" weight="semibold">
          {joinFacts([
            auction.round_number !== null && t('round', { number: auction.round_number }),
            formatRomeDateTime(auction.auction_at, { language, style: 'short', hasTime: false }),
          ])}
        </Text>
        <Text variant="label" weight="regular" color="muted">
          {isOutcomeMissing
            ? t(isLatest ? 'awaitingOutcome' : 'unknownOutcome')
            : STATUS_LABELS[auction.status][language]}
        </Text>
      </View>
      <Text weight="semibold" color={isLatest ? 'brand' : 'muted'} isTabular>
        {formatEuro(auction.starting_price_eur, language)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  round: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  dot: { width: 12, height: 12, borderWidth: 2, borderColor: colors.outline, borderRadius: RADIUS.pill },
  latestDot: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
