import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@aste/domain/credentials';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTexts } from '../i18n/texts.ts';
import { FormField, type FieldProps } from './form-field.tsx';
import { formTexts } from './texts.ts';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>): ReactNode {
  const { t } = useTexts(formTexts);
  return (
    <FormField
      {...props}
      {...VERBATIM_INPUT}
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      errorTexts={{ default: t('emailInvalid') }}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>({
  label,
  isNew,
  ...props
}: FieldProps<Input, Output> & { label?: string; isNew?: boolean }): ReactNode {
  const { t } = useTexts(formTexts);
  const lengthRule = t('minLength', { length: MIN_PASSWORD_LENGTH });
  return (
    <FormField
      {...props}
      {...VERBATIM_INPUT}
      label={label ?? t(isNew ? 'newPassword' : 'currentPassword')}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? lengthRule : undefined}
      errorTexts={{
        default: isNew ? lengthRule : t('passwordMissing'),
        too_big: t('maxLength', { length: MAX_PASSWORD_LENGTH }),
        password_too_common: t('passwordTooCommon'),
        password_incorrect: t('passwordIncorrect'),
      }}
    />
  );
}

export function PhoneField<Input extends FieldValues, Output>(props: FieldProps<Input, Output>): ReactNode {
  const { t } = useTexts(formTexts);
  return (
    <FormField
      {...props}
      label={t('phone')}
      inputMode="tel"
      autoComplete="tel"
      errorTexts={{ default: t('phoneInvalid') }}
    />
  );
}
