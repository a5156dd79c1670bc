import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface ActionProps {
  /** The accessible name. */
  label: string;
  onPress?: () => void;
  /** Makes the control a link to a route, or to an external URL that opens outside the app. */
  href?: string;
  disabled?: boolean;
}

type TouchableProps = ActionProps &
  Omit<PressableProps, 'style' | keyof ActionProps> & { style?: StyleProp<ViewStyle> };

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
export function Touchable({ label, href, style, onPress, ...props }: TouchableProps): ReactNode {
  if (href === undefined) {
    return <DimmingPressable role="button" aria-label={label} baseStyle={style} onPress={onPress} {...props} />;
  }
  const externalLinkProps = href.startsWith('/') ? {} : ({ target: '_blank', rel: 'noopener noreferrer' } as const);
  return (
    <Link asChild href={href} onPress={onPress} {...externalLinkProps}>
      <DimmingPressable role="link" aria-label={label} baseStyle={style} {...props} />
    </Link>
  );
}
