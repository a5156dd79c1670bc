import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, SPACE } from './theme.ts';

export function SkeletonLines({ widths }: { widths: `${number}%`[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      {widths.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  lines: { gap: SPACE.lg, paddingVertical: SPACE.xs },
  line: { height: SPACE.lg, borderRadius: SPACE.sm, backgroundColor: colors.sunken },
}));
