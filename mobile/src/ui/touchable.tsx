import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** Opens a new tab in a browser. Phones ignore it, and pass the URL to the system. */
const EXTERNAL_LINK_PROPS = { hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };

export interface ActionProps {
  /** The accessible name. */
  label: string;
  onPress?: () => void;
  /** Makes the control a link to a route, or to an external URL that opens outside the app. */
  href?: string;
  disabled?: boolean;
}

type TouchableProps = ActionProps &
  Omit<PressableProps, 'style' | keyof ActionProps> & {
    /** For a control that shows more text than `label`. A browser then names it by that text, as voice control needs. */
    isNamedByContent?: boolean;
    style?: StyleProp<ViewStyle>;
  };

// Link merges its child's `style` as a plain object, so the style travels in another prop.
function DimmingPressable({ baseStyle, ...props }: PressableProps & { baseStyle: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [baseStyle, pressed && { opacity: 0.7 }, props.disabled && { opacity: 0.45 }]}
    />
  );
}

/** The base of every control: it has an accessible name and shows that it is pressed. */
export function Touchable({ label, isNamedByContent, href, style, onPress, ...props }: TouchableProps): ReactNode {
  const ariaLabel = isNamedByContent && Platform.OS === 'web' ? undefined : label;
  if (href === undefined || props.disabled) {
    // React Native Web presses on Space only for buttons; tabs, checkboxes, radios and switches need it too.
    const needsSpaceKey = Platform.OS === 'web' && (props.role === 'tab' || props['aria-checked'] !== undefined);
    const pressOnSpace: PressableProps['onKeyDown'] = (event) => {
      if (event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      onPress?.();
    };
    return (
      <DimmingPressable
        role="button"
        aria-label={ariaLabel}
        baseStyle={style}
        onPress={onPress}
        onKeyDown={needsSpaceKey && !props.disabled ? pressOnSpace : undefined}
        {...props}
      />
    );
  }
  // `onPress` belongs on the child. On Link it would replace the router's handler, and the browser would reload the page.
  return (
    <Link asChild href={href}>
      <DimmingPressable
        role="link"
        aria-label={ariaLabel}
        baseStyle={style}
        onPress={onPress}
        {...(!href.startsWith('/') && EXTERNAL_LINK_PROPS)}
        {...props}
      />
    </Link>
  );
}
