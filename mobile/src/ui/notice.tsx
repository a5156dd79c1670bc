import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';
import { createStyles, RADIUS, SPACE } from './theme.ts';

interface NoticeProps {
  title: string;
  message: string;
  isWarning?: boolean;
}

export function Notice({ title, message, isWarning }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.notice, isWarning && styles.warning]}>
      <Icon source={isWarning ? TriangleAlertIcon : InfoIcon} color={isWarning ? 'danger' : 'muted'} />
      <Text variant="label" weight="regular" style={layoutStyles.fill}>
        <Text variant="label" weight="semibold">{`${title}.`}</Text> {message}
      </Text>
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
  warning: { backgroundColor: colors.dangerTint },
}));
