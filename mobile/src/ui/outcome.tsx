import type { LucideIcon } from 'lucide-react-native';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getErrorTextKey, type QueryError } from '../api/api-error.ts';
import { commonTexts } from '../i18n/common-texts.ts';
import { useTexts } from '../i18n/texts.ts';
import { Button } from './button.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, RADIUS, SPACE } from './theme.ts';
import type { ActionProps } from './touchable.tsx';
import { useAnnouncement } from './use-announcement.ts';

interface OutcomeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: ActionProps;
}

/** An empty or error state. */
export function Outcome({ icon, title, message, action }: OutcomeProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View aria-live="polite" style={styles.outcome}>
      <View style={styles.illustration}>
        <Icon source={icon} size={40} color="brand" />
      </View>
      <Text role="heading" aria-level={2} variant="section" style={styles.text}>
        {title}
      </Text>
      <Text color="muted" style={styles.text}>
        {message}
      </Text>
      <Button {...action} style={styles.action} />
    </View>
  );
}

export function ErrorOutcome({ error, onRetry }: { error: QueryError; onRetry: () => void }): ReactNode {
  const { t } = useTexts(commonTexts);
  const textKey = getErrorTextKey(error);
  return (
    <Outcome
      icon={CloudOffIcon}
      title={t(textKey)}
      message={t(`${textKey}Hint`)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  outcome: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xxxl },
  illustration: { marginBottom: SPACE.md, padding: 28, borderRadius: RADIUS.pill, backgroundColor: colors.brandTint },
  text: { maxWidth: 360, textAlign: 'center' },
  action: { minWidth: 160, marginTop: SPACE.lg },
}));
