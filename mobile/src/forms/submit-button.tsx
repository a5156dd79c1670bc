import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineHint } from '../offline/offline-hint.tsx';
import { useIsOnline } from '../offline/use-is-online.ts';
import { Button } from '../ui/button.tsx';
import { FieldError } from '../ui/field-error.tsx';
import { SPACE } from '../ui/theme.ts';
import type { Submission } from './use-api-form.ts';

interface SubmitButtonProps {
  form: Submission;
  label: string;
  variant?: 'filled' | 'danger';
  disabled?: boolean;
}

/** The main button of a form, with the form's error. Offline it is disabled, and says so. */
export function SubmitButton({ form, disabled, ...buttonProps }: SubmitButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View style={styles.group}>
      {form.errorText && <FieldError message={form.errorText} />}
      <Button {...buttonProps} isBusy={form.isSubmitting} disabled={disabled || !isOnline} onPress={form.submit} />
      <OfflineHint />
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.sm } });
