import { STATUS_LABELS } from '@aste/domain/labels';
import type { PropertySummary } from '@aste/domain/property';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { lotTexts } from './texts.ts';
import { useCountdownPhase, useRemainingTime } from './use-countdown.ts';

interface CountdownChipProps {
  lot: PropertySummary;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows the time left to the sale, or a status other than `scheduled`. It is hidden once the sale has started. */
export function CountdownChip({ lot, isLarge = true, style }: CountdownChipProps): ReactNode {
  const { t, language } = useTexts(lotTexts);
  const phase = useCountdownPhase(lot.auction_at, lot.auction_has_time);
  const time = useRemainingTime(lot.auction_at);

  if (lot.status !== 'scheduled')
    return <Badge isLarge={isLarge} label={STATUS_LABELS[lot.status][language]} style={style} />;
  if (phase === 'past') return null;
  return (
    <Badge
      isLarge={isLarge}
      icon={ClockIcon}
      label={time === null ? t('today') : t('auctionIn', { time })}
      tone={phase === 'upcoming' ? 'surface' : 'urgent'}
      style={style}
    />
  );
}
