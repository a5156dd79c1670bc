import { STATUS_LABELS } from '@aste/domain/labels';
import { formatArea, formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, FLOATING_SHADOW, RADIUS, SPACE } from '../../ui/theme.ts';
import { HeartButton } from '../favourites/heart-button.tsx';
import { formatHeadline } from './lot-format.ts';
import { LotLink } from './lot-link.tsx';
import { LotPhoto } from './lot-photo.tsx';
import { lotTexts } from './texts.ts';
import { useAreOffersClosed } from './use-countdown.ts';

/** A longer price needs smaller type to fit beside the photo on a narrow phone. */
const MAX_PRICE_LENGTH = 11;

interface CompactLotCardProps {
  lot: PropertySummary;
  /** Replaces the border with a shadow, for use over the map. */
  isFloating?: boolean;
  /** Shown above the price of a scheduled sale. */
  badge?: ReactNode;
  /** Shown under the link, inside the card. */
  footer?: ReactNode;
}

export function CompactLotCard({ lot, isFloating, badge, footer }: CompactLotCardProps): ReactNode {
  const { t, language } = useTexts(lotTexts);
  const styles = useStyles();
  const { hasLargeText } = useBreakpoints();
  const formatDate = useDateFormatter();
  const areOffersClosed = useAreOffersClosed(lot);
  const isScheduled = lot.status === 'scheduled';
  const price = formatEuro(lot.starting_price_eur, language);
  const deadline = lot.offer_deadline_at && t('offersByDate', { date: formatDate(lot.offer_deadline_at, false) });
  const topBadge = isScheduled ? badge : <Badge label={STATUS_LABELS[lot.status][language]} />;
  const priceCaption = (
    <Text variant="caption" color="muted">
      {t('startingPrice')}
    </Text>
  );

  return (
    <View style={[styles.card, isFloating ? FLOATING_SHADOW : styles.bordered]}>
      <LotLink lot={lot} style={styles.link}>
        {!hasLargeText && (
          <LotPhoto lot={lot} size="thumbnail" style={[styles.photo, !isScheduled && styles.closedPhoto]} />
        )}
        <View style={layoutStyles.fill}>
          <View style={styles.topLine}>{topBadge ?? priceCaption}</View>
          <View style={[layoutStyles.wrappingRow, styles.priceRow]}>
            <Text
              variant={!hasLargeText && price.length > MAX_PRICE_LENGTH ? 'section' : 'price'}
              color={isScheduled ? 'ink' : 'muted'}
              isTabular
            >
              {price}
            </Text>
            {topBadge && priceCaption}
          </View>
          <Text variant="label" numberOfLines={hasLargeText ? undefined : 2}>
            {formatHeadline(lot, language)}
          </Text>
          <Text variant="caption" color="muted">
            {joinFacts([
              lot.area_m2 === null ? t('unknownArea') : formatArea(lot.area_m2, language),
              isScheduled && (areOffersClosed ? t('offersClosed') : deadline),
            ])}
          </Text>
          <Text variant="caption" color="muted">
            {t('auctionOn', { date: formatDate(lot.auction_at, lot.auction_has_time) })}
          </Text>
        </View>
      </LotLink>
      <HeartButton lot={lot} style={styles.heart} />
      {footer}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.card },
  bordered: { borderWidth: 1, borderColor: colors.hairline },
  photo: { alignSelf: 'flex-start', width: 96, height: 96, borderRadius: RADIUS.control },
  closedPhoto: { filter: 'grayscale(1)' },
  topLine: { alignItems: 'flex-start', paddingRight: SPACE.xxl },
  priceRow: { alignItems: 'baseline' },
  heart: { position: 'absolute', top: 0, right: 0 },
}));
