import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILIES, TEXT_VARIANTS, useColors, type ColorName, type FontWeight } from './theme.ts';

/** Keeps a seven-digit price on one line of a phone. */
const MAX_DISPLAY_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  weight?: FontWeight;
  /** Gives digits equal widths, for prices and timers. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', color = 'ink', weight, isTabular, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined}
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
