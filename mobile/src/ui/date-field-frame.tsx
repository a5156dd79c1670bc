import CalendarIcon from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldFrame, type FieldDecorations } from './field-frame.tsx';
import { Icon } from './icon.tsx';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';

interface DateFieldFrameProps extends FieldDecorations {
  /** YYYY-MM-DD. */
  value: string | null;
  isFocused?: boolean;
}

/** Shows `value` as DD/MM/YYYY, whatever the locale of the device. */
export function DateFieldFrame({ value, ...frameProps }: DateFieldFrameProps): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <View style={[layoutStyles.fill, layoutStyles.row, { gap: 0 }]}>
        <Text variant="label" style={layoutStyles.fill}>
          {value?.split('-').reverse().join('/')}
        </Text>
        <Icon source={CalendarIcon} size={18} color="muted" />
      </View>
    </FieldFrame>
  );
}
