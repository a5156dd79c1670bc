import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { Icon } from '../../ui/icon.tsx';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, SPACE, type ColorName } from '../../ui/theme.ts';
import { useCountdownPhase, useRemainingTime } from '../lot/use-countdown.ts';
import { propertyTexts } from './texts.ts';

interface DateRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  /** Marks the next date that the buyer must meet. */
  isHighlighted?: boolean;
  color?: ColorName;
  children?: ReactNode;
}

export function DateRow({ icon, label, value, isHighlighted, color, children }: DateRowProps): ReactNode {
  const styles = useStyles();
  const { hasLargeText } = useBreakpoints();
  return (
    <View accessible style={[styles.row, isHighlighted && styles.highlighted]}>
      <Icon source={icon} color={isHighlighted ? 'brand' : color} />
      <View style={layoutStyles.fill}>
        <Text variant="caption" color={isHighlighted ? 'brand' : 'muted'}>
          {label}
        </Text>
        <Text weight="semibold" color={color}>
          {value}
        </Text>
        {hasLargeText && <View style={layoutStyles.wrappingRow}>{children}</View>}
      </View>
      {!hasLargeText && <View style={styles.trailing}>{children}</View>}
    </View>
  );
}

/** The time left to an event that is not past. */
export function Countdown({ eventAt, hasTime }: { eventAt: string; hasTime: boolean }): ReactNode {
  const { t } = useTexts(propertyTexts);
  const phase = useCountdownPhase(eventAt, hasTime);
  const remainingTime = useRemainingTime(eventAt);
  const styles = useStyles();
  const { hasLargeText } = useBreakpoints();

  if (phase === 'today') return <Badge label={t('today')} tone="urgent" />;
  return (
    <View style={hasLargeText ? [layoutStyles.wrappingRow, layoutStyles.fill] : styles.countdown}>
      <Text variant="caption" color="muted">
        {t('remaining')}
      </Text>
      <Text role="timer" weight="semibold" color={phase === 'urgent' ? 'urgent' : 'brand'} isTabular>
        {remainingTime}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  highlighted: { backgroundColor: colors.brandTint },
  trailing: { maxWidth: '45%' },
  countdown: { alignItems: 'flex-end' },
}));
