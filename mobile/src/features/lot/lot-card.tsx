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
import { layoutStyles, useBreakpoints, useGridCellStyle } from '../../ui/layout.ts';
import { SkeletonLines } from '../../ui/skeleton-lines.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from '../../ui/theme.ts';
import { historyTexts } from '../history/texts.ts';
import { CountdownChip } from './countdown-chip.tsx';
import { formatHeadline } from './lot-format.ts';
import { LotLink } from './lot-link.tsx';
import { LotPhoto } from './lot-photo.tsx';
import { StartingPrice } from './starting-price.tsx';
import { lotTexts } from './texts.ts';
import { useAreOffersClosed, useCountdownPhase } from './use-countdown.ts';

interface CardPartProps {
  lot: PropertySummary;
  isNarrow: boolean;
}

function CardFacts({ lot, isNarrow }: CardPartProps) {
  const { t, language } = useTexts(lotTexts);
  const styles = useStyles();
  const minimumOffer = lot.minimum_offer_eur !== null && { amount: formatEuro(lot.minimum_offer_eur, language) };
  const hasOfferLine = useBreakpoints().hasLargeText || isNarrow;
  return (
    <View style={[styles.body, isNarrow && styles.narrowBody]}>
      <View>
        <StartingPrice lot={lot} variant="price" isNarrow={isNarrow} />
        {hasOfferLine && minimumOffer && (
          <Text variant="caption" color="muted">
            {t('minimumOfferLine', minimumOffer)}
          </Text>
        )}
      </View>
      <View>
        <Text variant={isNarrow ? 'label' : 'body'} weight={isNarrow ? 'semibold' : 'regular'}>
          {formatHeadline(lot, language)}
        </Text>
        <Text variant="label" weight="regular" color="muted">
          {joinFacts([
            CATEGORY_LABELS[lot.category ?? 'other'][language],
            lot.area_m2 === null ? t('unknownArea') : formatArea(lot.area_m2, language),
            !hasOfferLine && minimumOffer && t('minimumOffer', minimumOffer),
          ])}
        </Text>
      </View>
    </View>
  );
}

function CardDates({ lot, isNarrow }: CardPartProps) {
  const { t } = useTexts(lotTexts);
  const styles = useStyles();
  const cellStyle = useGridCellStyle(0);
  const formatDate = useDateFormatter();
  const areOffersClosed = useAreOffersClosed(lot);
  const isPast = useCountdownPhase(lot.auction_at, lot.auction_has_time) === 'past';
  const isScheduled = lot.status === 'scheduled';
  const isHeld = isScheduled && isPast;
  const deadline = lot.offer_deadline_at
    ? formatDate(lot.offer_deadline_at, lot.offer_deadline_has_time)
    : t('unknown');

  return (
    <View style={[layoutStyles.grid, styles.dates, isNarrow && styles.narrowDates]}>
      <LabelledValue
        variant="label"
        label={t(areOffersClosed ? 'offerDeadline' : 'offersBy')}
        value={areOffersClosed ? t('offersClosed') : deadline}
        color={areOffersClosed && isScheduled && !isPast ? 'danger' : 'ink'}
        style={cellStyle}
      />
      <LabelledValue
        variant="label"
        label={isNarrow ? t(isHeld ? 'auctionHeld' : 'auction') : t(isHeld ? 'heldDate' : 'auctionDate')}
        value={formatDate(lot.auction_at, lot.auction_has_time)}
        style={cellStyle}
      />
    </View>
  );
}

/** On desktops the card is narrow, to fit beside the map, and the header of the list names the time zone. */
export function LotCard({ lot }: { lot: PropertySummary }): ReactNode {
  const { t } = useTexts(historyTexts);
  const styles = useStyles();
  const { isDesktop, hasLargeText } = useBreakpoints();
  return (
    <LotLink lot={lot} style={styles.card}>
      <View>
        <LotPhoto lot={lot} size="card" style={styles.photo} />
        {lot.round_number !== null && lot.round_number > 1 && (
          <Badge
            label={t('round', { number: lot.round_number })}
            tone="surface"
            style={hasLargeText ? styles.roundBadgeUnderPhoto : styles.roundBadge}
          />
        )}
      </View>
      <View aria-hidden={lot.status === 'scheduled'} style={styles.chip}>
        <CountdownChip lot={lot} isLarge={!isDesktop && !hasLargeText} />
      </View>
      <CardFacts lot={lot} isNarrow={isDesktop} />
      <CardDates lot={lot} isNarrow={isDesktop} />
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
  // Level with the heart, and clear of it.
  chip: {
    position: 'absolute',
    top: SPACE.md,
    left: SPACE.md,
    right: TOUCH_TARGET + SPACE.xs,
    minHeight: 30,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  roundBadge: { position: 'absolute', left: SPACE.md, bottom: SPACE.md },
  roundBadgeUnderPhoto: { alignSelf: 'flex-start', marginLeft: SPACE.sm, marginBottom: -SPACE.md },
  body: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  narrowBody: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  narrowDates: { gap: SPACE.xs, marginHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  dates: {
    marginHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
