import type { PropertySummary } from '@aste/domain/property';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { HeartButton } from '../favourites/heart-button.tsx';
import { LotCard } from '../lot/lot-card.tsx';
import { isLotInGroup } from '../map/lot-group.ts';
import { HighlightContext } from './highlight-context.ts';

/** A component of its own, so that a change of highlight does not render the card again. */
function HighlightFrame({ lot, children }: { lot: PropertySummary; children: ReactNode }) {
  const styles = useStyles();
  const highlight = use(HighlightContext);
  const isHighlighted = highlight?.group ? isLotInGroup(lot, highlight.group) : highlight?.lot?.id === lot.id;
  const startHighlight = () => highlight?.setTarget({ lot });
  const endHighlight = () => highlight?.setTarget({});
  return (
    <View
      onPointerEnter={startHighlight}
      onPointerLeave={endHighlight}
      onFocus={startHighlight}
      onBlur={endHighlight}
      style={styles.frame}
    >
      {children}
      {isHighlighted && <View testID="card-highlight" style={styles.ring} />}
    </View>
  );
}

export function ResultCard({ lot }: { lot: PropertySummary }): ReactNode {
  const styles = useStyles();
  return (
    <HighlightFrame lot={lot}>
      <LotCard lot={lot} />
      <HeartButton lot={lot} variant="disc" style={styles.heart} />
    </HighlightFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flexGrow: 1, margin: SPACE.sm },
  heart: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
  ring: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: RADIUS.card + 1,
    pointerEvents: 'none',
  },
}));
