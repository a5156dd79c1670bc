import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text.tsx';
import type { ColorName } from './theme.ts';

interface LabelledValueProps {
  label: string;
  value: string;
  variant?: 'label' | 'body' | 'section';
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A caption above a value. It fills the free width of its row. */
export function LabelledValue({ label, value, variant = 'body', color, style }: LabelledValueProps): ReactNode {
  return (
    <View accessible style={[styles.pair, style]}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant={variant} weight="semibold" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexGrow: 1, flexBasis: 0, gap: 2 } });
