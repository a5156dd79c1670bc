import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_DIALOG_WIDTH, useBreakpoints } from '../../ui/layout.ts';
import { SPACE, TOUCH_TARGET } from '../../ui/theme.ts';
import type { Padding } from './camera.ts';

/** The terms of the map providers require their logo or attribution, on the bottom edge, to stay visible. */
export const ATTRIBUTION_HEIGHT = 32;
const ROW_HEIGHT = TOUCH_TARGET + SPACE.md;

/** Returns the edges of the map that the overlay covers, plus room for half a cluster disc. */
export function useOverlayPadding(hasHeader: boolean): Padding {
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoints();
  return {
    top: (hasHeader ? insets.top + ROW_HEIGHT : 0) + ROW_HEIGHT + SPACE.xl,
    bottom: ATTRIBUTION_HEIGHT + TOUCH_TARGET + SPACE.xl,
    horizontal: isWide ? SPACE.xxxl : SPACE.xl,
  };
}

interface MapOverlayProps {
  header: ReactNode;
  notices: ReactNode;
  actions: ReactNode;
  cameraButtons: ReactNode;
  preview: ReactNode;
  /** Shown on desktops only. */
  legend: ReactNode;
}

/** Lays out the controls over the map. Touches between them reach the map. */
export function MapOverlay({ header, notices, actions, cameraButtons, preview }: MapOverlayProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top: header ? top : 0, left, right }]}>
      <View style={styles.notices}>
        {header}
        {notices}
      </View>
      {preview ?? (
        <View style={styles.bottom}>
          {actions}
          <View style={styles.cameraButtons}>{cameraButtons}</View>
        </View>
      )}
    </View>
  );
}

/** The desktop layout: the controls are in the top corners, and stay there while a preview is open. */
export function DesktopMapOverlay({ notices, actions, cameraButtons, preview, legend }: MapOverlayProps): ReactNode {
  return (
    <View style={styles.overlay}>
      <View style={styles.desktopTop}>
        {actions}
        <View style={styles.cameraButtons}>{cameraButtons}</View>
      </View>
      {preview ?? (
        <View style={legend ? styles.legendRow : styles.notices}>
          {legend}
          <View style={styles.desktopNotices}>{notices}</View>
        </View>
      )}
    </View>
  );
}

const PASS_THROUGH = { pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  overlay: {
    ...PASS_THROUGH,
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: ATTRIBUTION_HEIGHT,
  },
  notices: { ...PASS_THROUGH, width: '100%', maxWidth: MAX_DIALOG_WIDTH, alignSelf: 'center', gap: SPACE.md },
  bottom: { ...PASS_THROUGH, flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  cameraButtons: { ...PASS_THROUGH, gap: SPACE.sm },
  legendRow: {
    ...PASS_THROUGH,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  desktopNotices: { ...PASS_THROUGH, maxWidth: '100%', gap: SPACE.md },
  desktopTop: { ...PASS_THROUGH, flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md, marginTop: SPACE.xs },
});
