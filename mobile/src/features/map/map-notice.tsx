import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { joinFacts } from '../../ui/join-facts.ts';
import { layoutStyles } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { createStyles, FLOATING_SHADOW, RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import type { ActionProps } from '../../ui/touchable.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';

const ICON_SIZE = 18;
const TONES = {
  status: { background: 'ink', content: 'canvas' },
  prompt: { background: 'surface', content: 'ink' },
  error: { background: 'dangerTint', content: 'danger' },
} as const;

interface MapNoticeProps {
  icon: LucideIcon;
  message: string;
  detail?: string;
  tone?: keyof typeof TONES;
  /** Replaces `icon` with a spinner. */
  isBusy?: boolean;
  action?: ActionProps;
}

export function MapNotice({ icon, message, detail, tone = 'status', isBusy, action }: MapNoticeProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { background, content } = TONES[tone];
  useAnnouncement(joinFacts([message, detail]));

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[layoutStyles.row, styles.notice, !action && styles.passive, { backgroundColor: colors[background] }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={ICON_SIZE} color={colors[content]} />
      ) : (
        <Icon source={icon} size={ICON_SIZE} color={content} />
      )}
      <Text variant="label" color={content} style={styles.text}>
        <Text variant="label" color={content} weight="semibold">
          {message}
        </Text>
        {detail && ` · ${detail}`}
      </Text>
      {action && <Button {...action} variant="text" style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  notice: {
    ...FLOATING_SHADOW,
    alignSelf: 'center',
    maxWidth: '100%',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.lg,
    borderRadius: RADIUS.sheet,
  },
  passive: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: SPACE.sm },
  action: { paddingLeft: SPACE.sm },
}));
