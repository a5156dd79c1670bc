import { PLAN_STEPS, type DatedStep } from '@aste/domain/plan';
import { countDaysBetween, formatRomeDateTime } from '@aste/domain/rome-time';
import CheckIcon from 'lucide-react-native/icons/check';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../clock/use-clock.ts';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts } from '../../i18n/texts.ts';
import { Badge } from '../../ui/badge.tsx';
import { useFontScale } from '../../ui/font-scale.ts';
import { Icon } from '../../ui/icon.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles, useBreakpoints } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { planTexts } from './texts.ts';

const DATE_COLUMN_WIDTH = 32;

interface StepRowProps extends DatedStep {
  hint: string;
  isDone: boolean;
  isNext: boolean;
  onToggle: () => void;
}

export function StepRow({ step, day, origin, hint, isDone, isNext, onToggle }: StepRowProps): ReactNode {
  const { t } = useTexts(planTexts);
  const styles = useStyles();
  const formatDate = useDateFormatter('long');
  const { hasLargeText } = useBreakpoints();
  const date = day && formatDate(day, false);
  const isCourtDate = origin === 'court';
  const lineStyle = [styles.line, isDone && styles.doneLine];

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      label={joinFacts([t(step), date, isCourtDate && t('courtDate'), hint])}
      onPress={onToggle}
      style={[styles.row, isNext && styles.nextRow]}
    >
      {!hasLargeText && <StepDate day={day} isDone={isDone} />}
      <View style={styles.timeline}>
        <View style={[styles.upperLine, step !== PLAN_STEPS[0] && lineStyle]} />
        <View style={[styles.circle, isNext && styles.nextCircle, isDone && styles.doneCircle]}>
          {isDone && <Icon source={CheckIcon} size={14} color="onBrand" />}
        </View>
        {step !== PLAN_STEPS.at(-1) && <View style={[layoutStyles.fill, lineStyle]} />}
      </View>
      <View style={styles.body}>
        <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
          <View style={[layoutStyles.row, layoutStyles.shrink]}>
            <Text weight={isDone ? 'regular' : 'semibold'} color={isDone ? 'muted' : 'ink'} style={layoutStyles.shrink}>
              {t(step)}
            </Text>
            {isCourtDate && <Icon source={LandmarkIcon} size={16} color="brand" />}
          </View>
          {isNext && day && <DueBadge day={day} />}
        </View>
        {hasLargeText && date && <Text variant="label">{date}</Text>}
        <Text variant="caption" weight="regular" color="muted">
          {hint}
        </Text>
      </View>
    </Touchable>
  );
}

function StepDate({ day, isDone }: { day: string | null; isDone: boolean }) {
  const { language } = useTexts(planTexts);
  const styles = useStyles();
  const fontScale = useFontScale();
  const date = day ? formatRomeDateTime(day, { language, style: 'short', hasTime: false, now: day }) : '–';
  const [dayOfMonth, month] = date.split(/\s/);
  return (
    <View style={[styles.date, { width: DATE_COLUMN_WIDTH * fontScale }]}>
      <Text variant="section" color={isDone || !day ? 'muted' : 'ink'}>
        {dayOfMonth}
      </Text>
      <Text variant="caption" color="muted">
        {month}
      </Text>
    </View>
  );
}

function DueBadge({ day }: { day: string }) {
  const { t } = useTexts(planTexts);
  const count = countDaysBetween(useToday(), day);
  const label = count > 0 ? t('daysLeft', { count }) : t(count === 0 ? 'today' : 'overdue');
  return <Badge label={label} tone={count > 0 ? 'surface' : 'urgent'} />;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.control },
  nextRow: { backgroundColor: colors.brandTint },
  date: { alignItems: 'center', paddingVertical: 9 },
  timeline: { alignItems: 'center' },
  upperLine: { height: 17 },
  line: { width: 2, backgroundColor: colors.hairline },
  doneLine: { backgroundColor: colors.brand },
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  nextCircle: { borderWidth: 2, borderColor: colors.brand },
  doneCircle: { borderColor: colors.brand, backgroundColor: colors.brand },
  body: { flex: 1, paddingVertical: 9 },
}));
