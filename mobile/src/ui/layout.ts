import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from './theme.ts';

export const MAX_PAGE_WIDTH = 1120;
export const MAX_DIALOG_WIDTH = 560;

/** `isWide` holds from 768 points, and `isDesktop` from 1100. */
export function useBreakpoints(): { isWide: boolean; isDesktop: boolean } {
  const { width } = useWindowDimensions();
  return { isWide: width >= 768, isDesktop: width >= 1100 };
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  // The negative margin cancels the part of each touch target that lies outside its chip.
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, marginVertical: -SPACE.xs },
  // Two columns on most phones, and one on the narrowest.
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  gridCell: { flexGrow: 1, flexBasis: '40%', minWidth: 156 },
  spaceBetween: { justifyContent: 'space-between' },
  form: { gap: SPACE.lg, padding: SPACE.lg },
  column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
  page: { width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
});
