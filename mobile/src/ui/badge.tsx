import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon.tsx';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';
import { RADIUS, SPACE, useColors } from './theme.ts';

const TONES = {
  neutral: { content: 'muted', background: 'sunken' },
  surface: { content: 'ink', background: 'surface' },
  brand: { content: 'onBrand', background: 'brand' },
  tint: { content: 'brand', background: 'brandTint' },
  urgent: { content: 'urgent', background: 'urgentTint' },
  saving: { content: 'saving', background: 'savingTint' },
  danger: { content: 'danger', background: 'dangerTint' },
  scrim: { content: 'onScrim', background: 'scrim' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, isLarge, style }: BadgeProps): ReactNode {
  const colors = useColors();
  const { content, background } = TONES[tone];
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon source={icon} size={isLarge ? 16 : 14} color={content} />}
      <Text
        variant={isLarge ? 'label' : 'caption'}
        weight="semibold"
        color={content}
        isTabular
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
  large: { gap: 6, paddingHorizontal: 10, paddingVertical: 6 },
});
