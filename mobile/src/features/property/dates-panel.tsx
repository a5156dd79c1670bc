import { SALE_MODE_LABELS, STATUS_LABELS } from '@aste/domain/labels';
import type { PropertySummary } from '@aste/domain/property';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS } from '../../ui/theme.ts';
import { useAreOffersClosed, useCountdownPhase } from '../lot/use-countdown.ts';
import { CalendarButton } from './calendar-button.tsx';
import { Countdown, DateRow } from './date-row.tsx';
import { propertyTexts } from './texts.ts';

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function DatesPanel({ lot }: { lot: PropertySummary }): ReactNode {
  const { t, language } = useTexts(propertyTexts);
  const styles = useStyles();
  const formatDate = useDateFormatter('long');
  const areOffersClosed = useAreOffersClosed(lot);
  const isPast = useCountdownPhase(lot.auction_at, lot.auction_has_time) === 'past';
  const isUpcoming = lot.status === 'scheduled' && !isPast;
  const isDeadlineNext = isUpcoming && lot.offer_deadline_at !== null && !areOffersClosed;

  return (
    <Section
      title={t('dates')}
      accessory={
        <Text variant="caption" color="muted">
          {t('romeTime')}
        </Text>
      }
    >
      <View style={styles.panel}>
        <DeadlineRow lot={lot} isSaleUpcoming={isUpcoming} />
        <View style={styles.divider} />
        <DateRow
          icon={CalendarIcon}
          label={joinFacts([t('auction'), lot.sale_mode && SALE_MODE_LABELS[lot.sale_mode][language].toLowerCase()])}
          value={capitalizeText(formatDate(lot.auction_at, lot.auction_has_time))}
          isHighlighted={isUpcoming && !isDeadlineNext}
        >
          {isUpcoming ? (
            <Countdown eventAt={lot.auction_at} hasTime={lot.auction_has_time} />
          ) : (
            <Badge label={lot.status === 'scheduled' ? t('auctionHeld') : STATUS_LABELS[lot.status][language]} />
          )}
        </DateRow>
        {isUpcoming && <CalendarButton lot={lot} />}
      </View>
    </Section>
  );
}

function DeadlineRow({ lot, isSaleUpcoming }: { lot: PropertySummary; isSaleUpcoming: boolean }) {
  const { t } = useTexts(propertyTexts);
  const formatDate = useDateFormatter('long');
  const areOffersClosed = useAreOffersClosed(lot);
  const { offer_deadline_at: deadlineAt, offer_deadline_has_time: hasTime } = lot;

  if (deadlineAt === null)
    return <DateRow icon={HourglassIcon} label={t('offerDeadline')} value={t('deadlineUnknown')} />;

  const date = formatDate(deadlineAt, hasTime);
  if (areOffersClosed) {
    return (
      <DateRow
        icon={LockIcon}
        label={joinFacts([t('offerDeadline'), date])}
        value={t('offersClosed')}
        color={isSaleUpcoming ? 'danger' : 'ink'}
      />
    );
  }
  return (
    <DateRow
      icon={HourglassIcon}
      label={t('offerDeadline')}
      value={capitalizeText(date)}
      isHighlighted={isSaleUpcoming}
    >
      {isSaleUpcoming && <Countdown eventAt={deadlineAt} hasTime={hasTime} />}
    </DateRow>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { overflow: 'hidden', borderWidth: 1, borderColor: colors.hairline, borderRadius: RADIUS.card },
  divider: { height: 1, backgroundColor: colors.hairline },
}));
