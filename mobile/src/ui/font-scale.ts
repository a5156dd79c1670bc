import { useWindowDimensions, type TextStyle } from 'react-native';
import { useDisplaySettings } from './display-settings.tsx';
import { TEXT_VARIANTS, type TextVariant } from './theme.ts';

/** The width inside a card on the narrowest phone. */
const MAX_AMOUNT_WIDTH = 250;
/** The mean width of the digits and separators of an amount, in ems. */
const AMOUNT_CHARACTER_WIDTH = 0.58;

/** Returns the user's text size as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * useDisplaySettings().browserFontScale;
}

/** An amount cannot wrap, so it grows only as far as it fits on one line. */
export function getMaxAmountScale(variant: TextVariant, amountText: string): number {
  const width = amountText.length * AMOUNT_CHARACTER_WIDTH * TEXT_VARIANTS[variant].fontSize;
  return Math.max(MAX_AMOUNT_WIDTH / width, 1);
}

/** Returns the font of `variant`. `maxScale` is the `maxFontSizeMultiplier` of the text, which browsers ignore. */
export function useFont(variant: TextVariant, maxScale = Infinity): TextStyle {
  const scale = Math.min(useDisplaySettings().browserFontScale, maxScale);
  const font = TEXT_VARIANTS[variant];
  return { ...font, fontSize: font.fontSize * scale, lineHeight: font.lineHeight * scale };
}
