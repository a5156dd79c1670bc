import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from './theme.ts';

export interface FieldDecorations {
  icon?: LucideIcon;
  prefix?: string;
  unit?: string;
  hasError?: boolean;
}

interface FieldFrameProps extends FieldDecorations {
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldFrame({ icon, prefix, unit, hasError, isFocused, children }: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, hasError && styles.invalid, isFocused && styles.focused]}>
      {icon && <Icon source={icon} />}
      {prefix && (
        <Text variant="label" weight="regular" color="muted" aria-hidden>
          {prefix}
        </Text>
      )}
      {children}
      {unit && <Text color="muted">{unit}</Text>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.brand, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
