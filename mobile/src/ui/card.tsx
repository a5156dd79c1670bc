import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, RADIUS } from './theme.ts';

/** A bordered surface without padding. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
