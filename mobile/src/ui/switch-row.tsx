import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { layoutStyles } from './layout.ts';
import { useDisplaySettings } from './display-settings.tsx';
import { Text } from './text.tsx';
import { createStyles, RADIUS, TOUCH_TARGET, TRANSITION_MS } from './theme.ts';
import { Touchable } from './touchable.tsx';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is its touch target. */
export function SwitchRow({ label, hint, isOn, disabled, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const toValue = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));
  const duration = useDisplaySettings().isMotionReduced ? 0 : TRANSITION_MS;
  useEffect(() => {
    Animated.timing(translateX, { toValue, duration, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [translateX, toValue, duration]);

  return (
    <Touchable
      role="switch"
      label={label}
      isNamedByContent
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={[layoutStyles.row, styles.row]}
    >
      <View style={layoutStyles.fill}>
        <Text>{label}</Text>
        {hint && (
          <Text variant="label" weight="regular" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, isOn && styles.activeThumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: TOUCH_TARGET },
  track: {
    width: 48,
    padding: 4,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.sunken,
  },
  activeTrack: { borderColor: colors.brand, backgroundColor: colors.brand },
  thumb: { width: 18, height: 18, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  activeThumb: { backgroundColor: colors.onBrand },
}));
