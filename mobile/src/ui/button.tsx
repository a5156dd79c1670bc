import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';
import { createStyles, FLOATING_SHADOW, RADIUS, SPACE, TOUCH_TARGET, useColors } from './theme.ts';
import { Touchable, type ActionProps } from './touchable.tsx';

const CONTENT_COLORS = {
  filled: 'onBrand',
  outlined: 'brand',
  danger: 'danger',
  text: 'brand',
  floating: 'ink',
  floatingFilled: 'onBrand',
} as const;

interface ButtonProps extends ActionProps {
  /** Replaces `label` as the accessible name. */
  spokenLabel?: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses while the action runs. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel = label,
  variant = 'filled',
  icon,
  trailingIcon,
  isCompact = variant === 'text',
  isBusy,
  style,
  onPress,
  ...action
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const color = CONTENT_COLORS[variant];
  const iconSize = isCompact ? 18 : 20;
  return (
    <Touchable
      {...action}
      label={spokenLabel}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && <Icon source={icon} size={iconSize} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={color}
        style={[layoutStyles.shrink, variant !== 'text' && styles.centredLabel]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} size={iconSize} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  centredLabel: { textAlign: 'center' },
  filled: { backgroundColor: colors.brand },
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  danger: { backgroundColor: colors.dangerTint },
  text: { paddingHorizontal: 0, gap: 6 },
  floating: { ...FLOATING_SHADOW, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  floatingFilled: {
    ...FLOATING_SHADOW,
    paddingHorizontal: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
}));
