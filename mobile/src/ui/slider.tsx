import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { formatPercentage } from './format-percentage.ts';
import { createStyles, RADIUS, TOUCH_TARGET } from './theme.ts';

const THUMB_SIZE = 28;
const STEP_KEYS: Record<string, 1 | -1> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };
const END_KEYS: Record<string, number> = { Home: 0, End: 1 };
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  label: string;
  /** The position of the thumb, from 0 to 1. */
  ratio: number;
  /** The spoken value. */
  valueText: string;
  onSlide: (ratio: number) => void;
  onStep: (direction: 1 | -1) => void;
  /** The track. */
  children: ReactNode;
}

/** A slider for touch, keyboard and screen reader. The platforms' own sliders cannot draw zones on their track. */
export function Slider({ label, ratio, valueText, onSlide, onStep, children }: SliderProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const trackPageX = useRef(0);

  function moveThumb({ nativeEvent }: GestureResponderEvent) {
    onSlide(Math.min(1, Math.max(0, (nativeEvent.pageX - trackPageX.current) / width)));
  }

  function startDrag(event: GestureResponderEvent) {
    trackPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    moveThumb(event);
    // Keeps a scroll view on Android from taking the gesture.
    return true;
  }

  const handleKey: ViewProps['onKeyDown'] = (event) => {
    const direction = STEP_KEYS[event.nativeEvent.key];
    const endRatio = END_KEYS[event.nativeEvent.key];
    if (direction !== undefined) onStep(direction);
    else if (endRatio !== undefined) onSlide(endRatio);
    else return;
    event.preventDefault();
  };

  return (
    <View
      accessible
      role="slider"
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
      aria-valuetext={valueText}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onKeyDown={handleKey}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={moveThumb}
      style={styles.slider}
    >
      {children}
      <View style={[styles.thumb, { left: formatPercentage(ratio) }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  slider: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    outlineOffset: 2,
    cursor: 'pointer',
    pointerEvents: 'box-only',
    touchAction: 'none',
    userSelect: 'none',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.brand,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
