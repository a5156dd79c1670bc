import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { createStyles, FLOATING_SHADOW, RADIUS, SPACE, TOUCH_TARGET, type ColorName } from './theme.ts';
import { Touchable, type ActionProps } from './touchable.tsx';

interface IconButtonProps extends ActionProps {
  icon: LucideIcon;
  /** `disc` is for use on a photo, and `floating` on the map. */
  variant?: 'plain' | 'outlined' | 'disc' | 'floating';
  color?: ColorName;
  isFilled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, variant = 'plain', color, isFilled, style, ...action }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...action} style={[styles.target, style]}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon source={icon} size={variant === 'plain' ? 24 : 20} color={color} isFilled={isFilled} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.pill },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  plain: {},
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  disc: { margin: SPACE.xs, backgroundColor: colors.surface },
  floating: { ...FLOATING_SHADOW, backgroundColor: colors.surface },
}));
