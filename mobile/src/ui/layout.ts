import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { useFontScale } from './font-scale.ts';
import { SPACE } from './theme.ts';

export const MAX_PAGE_WIDTH = 1120;
export const MAX_DIALOG_WIDTH = 560;

/** `isWide` holds from 768 points, `isDesktop` from 1100, and `hasLargeText` from a font scale of 125%. */
export function useBreakpoints(): { isWide: boolean; isDesktop: boolean; hasLargeText: boolean } {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return { isWide: width >= 768, isDesktop: width >= 1100, hasLargeText: fontScale >= 1.25 };
}

/** Styles a child of `layoutStyles.grid`: two columns, or one with large text or where two of `minWidth` do not fit. */
export function useGridCellStyle(minWidth = 156): ViewStyle {
  return { flexGrow: 1, flexBasis: useBreakpoints().hasLargeText ? '100%' : '40%', minWidth };
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  // In a browser, text does not otherwise shrink below its longest word.
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  // The negative margin cancels the part of each touch target that lies outside its chip.
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginVertical: -SPACE.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  spaceBetween: { justifyContent: 'space-between' },
  form: { gap: SPACE.lg, padding: SPACE.lg },
  column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
  page: { width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
});
