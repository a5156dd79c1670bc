import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useTexts } from '../i18n/texts.ts';
import { FieldError } from '../ui/field-error.tsx';
import { IconButton } from '../ui/icon-button.tsx';
import { TextField } from '../ui/text-field.tsx';
import { Text } from '../ui/text.tsx';
import { SPACE } from '../ui/theme.ts';
import { formTexts } from './texts.ts';
import type { ApiForm } from './use-api-form.ts';

export interface FieldProps<Input extends FieldValues, Output> extends Omit<TextInputProps, 'style'> {
  form: ApiForm<Input, Output>;
  name: Path<Input>;
  hint?: string;
  /** The field that the Enter key moves to. */
  nextField?: Path<Input>;
  /** The Enter key submits the form. */
  isLast?: boolean;
}

interface FormFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  label: string;
  /** Messages by the code of a zod issue or of a field error from the server. */
  errorTexts: { default: string } & Record<string, string>;
}

/** A text field with a visible label, and its hint or error. */
export function FormField<Input extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  nextField,
  isLast,
  errorTexts,
  secureTextEntry,
  ...inputProps
}: FormFieldProps<Input, Output>): ReactNode {
  const { t } = useTexts(formTexts);
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isRevealed, setIsRevealed] = useState(false);
  const revealButton = (
    <IconButton
      label={t(isRevealed ? 'hideCharacters' : 'showCharacters')}
      icon={isRevealed ? EyeOffIcon : EyeIcon}
      onPress={() => setIsRevealed(!isRevealed)}
      style={styles.revealButton}
    />
  );

  function getEnterKeyProps(): TextInputProps {
    if (isLast) return { enterKeyHint: 'done', onSubmitEditing: form.submit };
    if (!nextField) return {};
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextField) };
  }

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextField
        {...getEnterKeyProps()}
        {...inputProps}
        ref={ref}
        label={label}
        value={value}
        hasError={fieldState.invalid}
        secureTextEntry={secureTextEntry && !isRevealed}
        accessory={secureTextEntry && revealButton}
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {fieldState.error && <FieldError message={errorTexts[fieldState.error.type] ?? errorTexts.default} />}
      {!fieldState.error && hint && (
        <Text variant="label" weight="regular" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, revealButton: { marginVertical: -1, marginRight: -SPACE.md } });
