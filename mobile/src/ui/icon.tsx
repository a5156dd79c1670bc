import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme.ts';

interface IconProps {
  source: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ source: Source, size = 20, color = 'ink', isFilled }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
