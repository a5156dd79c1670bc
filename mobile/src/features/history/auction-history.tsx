import { getLowestNextBase } from '@aste/domain/history';
import { STATUS_LABELS } from '@aste/domain/labels';
import { formatEuro } from '@aste/domain/numbers';
import type { Auction, Property } from '@aste/domain/property';
import { formatRomeDateTime } from '@aste/domain/rome-time';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { useFontScale } from '../../ui/font-scale.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { useCountdownPhase } from '../lot/use-countdown.ts';
import { PriceCutBadge } from './price-cut-badge.tsx';
import { StepChart } from './step-chart.tsx';
import { historyTexts } from './texts.ts';

const MIN_COLUMN_WIDTH = 155;
const MAX_COLUMN_COUNT = 4;

export function AuctionHistory({ property }: { property: Property }): ReactNode {
  const { t, language } = useTexts(historyTexts);
  const { auctions, round_number } = property;
  const lowestNextBase = getLowestNextBase(property);
  if (auctions.length === 1 && lowestNextBase === null) return null;

  const remarks = [
    round_number !== null && round_number > auctions.length && t('missingRounds'),
    lowestNextBase !== null && t('nextBase', { amount: formatEuro(lowestNextBase, language) }),
  ].filter(Boolean);

  return (
    <Section title={t('title')} accessory={<PriceCutBadge property={property} />}>
      <Rounds auctions={auctions} />
      {remarks.length > 0 && (
        <Text variant="label" weight="regular" color="muted">
          {remarks.join(' ')}
        </Text>
      )}
    </Section>
  );
}

/** Puts each round under its step where they fit side by side, and in a list otherwise. */
function Rounds({ auctions }: { auctions: Auction[] }) {
  const { language } = useTexts(historyTexts);
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasChart = auctions.length > 1;
  const hasColumns = hasChart && auctions.length <= Math.min(MAX_COLUMN_COUNT, width / fontScale / MIN_COLUMN_WIDTH);

  return (
    <View style={styles.list}>
      {hasChart && <StepChart prices={auctions.map((auction) => auction.starting_price_eur)} hasLabels={hasColumns} />}
      <View style={hasColumns ? styles.columns : styles.list}>
        {auctions.map((auction, index) => {
          const isLatest = index === auctions.length - 1;
          return (
            <View
              key={auction.id}
              accessible
              style={hasColumns ? layoutStyles.fill : [layoutStyles.wrappingRow, layoutStyles.spaceBetween]}
            >
              <View style={hasColumns ? index > 0 && styles.indented : layoutStyles.shrink}>
                <RoundCaption auction={auction} isLatest={isLatest} />
              </View>
              {!hasColumns && (
                <Text variant="label" weight="semibold" color={isLatest ? 'brand' : 'ink'} isTabular>
                  {formatEuro(auction.starting_price_eur, language)}
                </Text>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

function RoundCaption({ auction, isLatest }: { auction: Auction; isLatest: boolean }) {
  const { t, language } = useTexts(historyTexts);
  const { status, sale_price_eur, round_number } = auction;
  const isPast = useCountdownPhase(auction.auction_at, auction.auction_has_time) === 'past';

  function describeOutcome(): string {
    if (status === 'scheduled' && isPast) return t(isLatest ? 'awaitingOutcome' : 'unknownOutcome');
    if (status === 'sold' && sale_price_eur !== null)
      return t('soldFor', { amount: formatEuro(sale_price_eur, language) });
    return STATUS_LABELS[status][language];
  }

  return (
    <>
      <Text variant="caption" weight="semibold">
        {joinFacts([
          round_number !== null && t('round', { number: round_number }),
          formatRomeDateTime(auction.auction_at, { language, style: 'short', hasTime: false }),
        ])}
      </Text>
      <Text variant="caption" weight="regular" color="muted">
        {describeOutcome()}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  columns: { flexDirection: 'row' },
  indented: { paddingLeft: SPACE.md },
});
