import { useImperativeHandle, useRef, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, type FieldDecorations } from './field-frame.tsx';
import { useFont } from './font-scale.ts';
import { createStyles, SPACE, useColors } from './theme.ts';

interface TextFieldProps extends FieldDecorations, Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  ref?: Ref<{ focus: () => void }>;
}

export function TextField({
  label,
  icon,
  prefix,
  unit,
  hasError,
  accessory,
  ref,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  // A line height pushes the text of a single-line field off centre on iOS.
  const { lineHeight, ...font } = useFont('body');
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <FieldFrame icon={icon} prefix={prefix} unit={unit} hasError={hasError} isFocused={isFocused}>
        <TextInput
          {...props}
          ref={inputRef}
          aria-label={label}
          aria-invalid={hasError}
          // iOS scrolls a multiline field above the keyboard only when the field itself does not scroll.
          scrollEnabled={props.multiline ? false : undefined}
          placeholderTextColor={colors.muted}
          style={[styles.input, font, props.multiline && [styles.multiline, { lineHeight }]]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {accessory}
      </FieldFrame>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  input: { flex: 1, alignSelf: 'stretch', minWidth: 0, padding: 0, color: colors.ink },
  multiline: { minHeight: 144, paddingVertical: SPACE.md, verticalAlign: 'top' },
}));
