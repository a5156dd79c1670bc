import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button.tsx';
import { Icon } from './icon.tsx';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';
import { createStyles, RADIUS, SPACE } from './theme.ts';
import type { ActionProps } from './touchable.tsx';

interface NoticeProps {
  title: string;
  message: string;
  isWarning?: boolean;
  action?: ActionProps;
}

export function Notice({ title, message, isWarning, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.notice, isWarning && styles.warning]}>
      <Icon source={isWarning ? TriangleAlertIcon : InfoIcon} color={isWarning ? 'danger' : 'muted'} />
      <View style={layoutStyles.fill}>
        <Text variant="label" weight="regular">
          <Text variant="label" weight="semibold">{`${title}.`}</Text> {message}
        </Text>
        {action && <Button {...action} variant="text" style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.sunken,
  },
  action: { alignSelf: 'flex-start', marginBottom: -SPACE.md },
  warning: { backgroundColor: colors.dangerTint },
}));
