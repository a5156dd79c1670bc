import { CATEGORY_LABELS } from '@aste/domain/labels';
import { formatArea, formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { LabelledValue } from '../../ui/labelled-value.tsx';
import { SkeletonLines } from '../../ui/skeleton-lines.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { historyTexts } from '../history/texts.ts';
import { CountdownChip } from './countdown-chip.tsx';
import { formatHeadline } from './lot-format.ts';
import { LotLink } from './lot-link.tsx';
import { LotPhoto } from './lot-photo.tsx';
import { StartingPrice } from './starting-price.tsx';
import { lotTexts } from './texts.ts';
import { useAreOffersClosed, useCountdownPhase } from './use-countdown.ts';

export function LotCard({ lot }: { lot: PropertySummary }): ReactNode {
  const { t, language } = useTexts(lotTexts);
  const history = useTexts(historyTexts);
  const styles = useStyles();
  const formatDate = useDateFormatter();
  const areOffersClosed = useAreOffersClosed(lot);
  const isPast = useCountdownPhase(lot.auction_at, lot.auction_has_time) === 'past';
  const isScheduled = lot.status === 'scheduled';
  const deadline = lot.offer_deadline_at
    ? formatDate(lot.offer_deadline_at, lot.offer_deadline_has_time)
    : t('unknown');

  return (
    <LotLink lot={lot} style={styles.card}>
      <View>
        <LotPhoto lot={lot} size="card" style={styles.photo} />
        {lot.round_number !== null && lot.round_number > 1 && (
          <Badge label={history.t('round', { number: lot.round_number })} tone="surface" style={styles.roundBadge} />
        )}
      </View>
      <CountdownChip lot={lot} style={styles.chip} />
      <View style={styles.body}>
        <StartingPrice lot={lot} variant="price" />
        <View>
          <Text numberOfLines={2}>{formatHeadline(lot, language)}</Text>
          <Text variant="label" weight="regular" color="muted">
            {joinFacts([
              CATEGORY_LABELS[lot.category ?? 'other'][language],
              lot.area_m2 === null ? t('unknownArea') : formatArea(lot.area_m2, language),
              lot.minimum_offer_eur !== null &&
                t('minimumOffer', { amount: formatEuro(lot.minimum_offer_eur, language) }),
            ])}
          </Text>
        </View>
      </View>
      <View style={styles.dates}>
        <LabelledValue
          variant="label"
          label={t(areOffersClosed ? 'offerDeadline' : 'offersBy')}
          value={areOffersClosed ? t('offersClosed') : deadline}
          color={areOffersClosed && isScheduled && !isPast ? 'danger' : 'ink'}
        />
        <LabelledValue
          variant="label"
          label={t(isScheduled && isPast ? 'heldDate' : 'auctionDate')}
          value={formatDate(lot.auction_at, lot.auction_has_time)}
        />
      </View>
    </LotLink>
  );
}

export function LotCardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.photo} />
      <View style={styles.body}>
        <SkeletonLines widths={['25%', '45%', '75%', '90%', '60%']} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    outlineOffset: 1,
  },
  photo: { aspectRatio: 3 / 2, backgroundColor: colors.sunken },
  chip: { position: 'absolute', top: SPACE.md, left: SPACE.md },
  roundBadge: { position: 'absolute', left: SPACE.md, bottom: SPACE.md },
  body: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  dates: {
    flexDirection: 'row',
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
