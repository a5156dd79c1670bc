import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../ui/font-scale.ts';
import { useBreakpoints } from '../../ui/layout.ts';
import { SPACE } from '../../ui/theme.ts';

/** The share of a desktop window that the list takes, beside the map. */
export const LIST_PANE_PERCENT = 55;
const MIN_DESKTOP_COLUMN_WIDTH = 248;

export function useListLayout(): { columnCount: number; paddingHorizontal: number } {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { isWide, isDesktop } = useBreakpoints();
  if (!isDesktop) return { columnCount: isWide ? 2 : 1, paddingHorizontal: SPACE.sm };

  const contentWidth = (width * LIST_PANE_PERCENT) / 100 - 2 * SPACE.lg;
  const columnCount = Math.floor(contentWidth / (MIN_DESKTOP_COLUMN_WIDTH * fontScale));
  return { columnCount: Math.max(columnCount, 1), paddingHorizontal: SPACE.lg };
}
