import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the views of one screen. */
export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" weight={isSelected ? 'semibold' : 'medium'} color={isSelected ? 'ink' : 'muted'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control, backgroundColor: colors.sunken },
  target: { flexGrow: 1, minWidth: '30%', minHeight: TOUCH_TARGET, padding: 3, borderRadius: RADIUS.control },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xs, borderRadius: 9 },
  selected: { backgroundColor: colors.raised, boxShadow: `0 0 0 1px ${colors.hairline}` },
}));
