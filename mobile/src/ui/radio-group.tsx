import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface RadioGroupProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[layoutStyles.row, styles.option, isSelected && styles.selected]}
          >
            <Text
              color={isSelected ? 'brand' : 'ink'}
              weight={isSelected ? 'semibold' : 'regular'}
              style={layoutStyles.fill}
            >
              {option.label}
            </Text>
            {isSelected && <Icon source={CheckIcon} color="brand" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  option: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.md, borderRadius: RADIUS.control },
  selected: { backgroundColor: colors.brandTint },
}));
