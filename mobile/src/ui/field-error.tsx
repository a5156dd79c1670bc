import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';
import { useAnnouncement } from './use-announcement.ts';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={layoutStyles.row}>
      <Icon source={CircleAlertIcon} size={16} color="danger" />
      <Text role="alert" aria-live="polite" variant="label" color="danger" style={layoutStyles.fill}>
        {message}
      </Text>
    </View>
  );
}
