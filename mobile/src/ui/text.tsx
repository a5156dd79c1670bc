import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getMaxAmountScale, useFont } from './font-scale.ts';
import { FONT_FAMILIES, useColors, type ColorName, type FontWeight, type TextVariant } from './theme.ts';

/** Beyond this, a word such as "Appartamento" is wider than a narrow phone. */
const MAX_TITLE_SCALE = 1.6;

interface TextProps extends Omit<NativeTextProps, 'allowFontScaling'> {
  /** `display` and `price` are for amounts. */
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Gives digits equal widths, for prices and timers. */
  isTabular?: boolean;
}

function getMaxScale(variant: TextVariant, children: ReactNode): number | undefined {
  if (variant === 'title') return MAX_TITLE_SCALE;
  const isAmount = variant === 'display' || variant === 'price';
  return isAmount && typeof children === 'string' ? getMaxAmountScale(variant, children) : undefined;
}

export function Text({ variant = 'body', color = 'ink', weight, isTabular, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const maxScale = props.maxFontSizeMultiplier ?? getMaxScale(variant, props.children);
  const font = useFont(variant, maxScale);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxScale}
      style={[
        font,
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
