import LayersIcon from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, SPACE } from '../../ui/theme.ts';
import { HALO_DIAMETER, type MarkerAppearance } from './marker-appearance.ts';

const MARKER_SHADOW = { boxShadow: '0 1px 3px rgba(16, 21, 23, 0.25)' };

interface LotMarkerProps {
  appearance: MarkerAppearance;
  isHighlighted: boolean;
}

function Disc({ appearance: { text, size }, isHighlighted }: LotMarkerProps) {
  const styles = useStyles();
  return (
    <View style={[styles.disc, size, isHighlighted && styles.highlightedDisc]}>
      <Text
        weight="semibold"
        color="onBrand"
        maxFontSizeMultiplier={1}
        style={[styles.text, text.length > 5 && styles.smallText]}
      >
        {text}
      </Text>
    </View>
  );
}

function Pill({ appearance: { text, suffix, hasStackIcon, size }, isHighlighted }: LotMarkerProps) {
  const styles = useStyles();
  const color = isHighlighted ? 'onBrand' : 'ink';
  const isApproximate = suffix !== '';
  return (
    <>
      {isApproximate && <View style={[styles.halo, styles.dashed]} />}
      {isHighlighted && <View style={styles.tail} />}
      <View style={[styles.pill, size, isApproximate && styles.dashed, isHighlighted && styles.raisedPill]}>
        {hasStackIcon && <Icon source={LayersIcon} size={14} color={color} />}
        <Text weight="semibold" color={color} isTabular maxFontSizeMultiplier={1} numberOfLines={1} style={styles.text}>
          {text}
          <Text variant="caption" color={isHighlighted ? color : 'muted'} maxFontSizeMultiplier={1}>
            {suffix}
          </Text>
        </Text>
      </View>
    </>
  );
}

export function LotMarker(props: LotMarkerProps): ReactNode {
  const styles = useStyles();
  const ShapeView = props.appearance.shape === 'disc' ? Disc : Pill;
  return (
    <View testID={props.isHighlighted ? 'marker-highlight' : undefined} style={styles.frame}>
      <ShapeView {...props} />
    </View>
  );
}

export function VertexMarker({ color }: { color: string }): ReactNode {
  return <View style={[useStyles().vertex, { borderColor: color }]} />;
}

export function PositionMarker(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.positionHalo]}>
      <View style={[styles.disc, styles.position]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  text: { fontSize: 13, lineHeight: 18 },
  smallText: { fontSize: 11 },
  disc: {
    ...MARKER_SHADOW,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
  },
  highlightedDisc: { backgroundColor: colors.ink, boxShadow: `0 0 0 3px ${colors.ink}, 0 0 0 10px ${colors.brand}4D` },
  pill: {
    ...MARKER_SHADOW,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  raisedPill: { borderColor: colors.brand, backgroundColor: colors.brand, transform: [{ translateY: -20 }] },
  tail: {
    position: 'absolute',
    width: 10,
    height: 10,
    backgroundColor: colors.brand,
    transform: [{ translateY: -7 }, { rotate: '45deg' }],
  },
  dashed: { borderStyle: 'dashed' },
  halo: {
    position: 'absolute',
    width: HALO_DIAMETER,
    height: HALO_DIAMETER,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: `${colors.outline}26`,
  },
  vertex: { flex: 1, borderRadius: RADIUS.pill, borderWidth: 2, backgroundColor: colors.surface },
  positionHalo: { borderRadius: RADIUS.pill, backgroundColor: `${colors.brand}33` },
  position: { width: 16, height: 16 },
}));
