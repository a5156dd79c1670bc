import type { ReactNode } from 'react';
import { PasswordInput } from 'react-admin';
import { useI18n } from '../i18n/use-i18n.ts';
import { PlainInput } from '../ui/inputs.tsx';

export function CurrentPasswordInput(props: { source: string; label: string }): ReactNode {
  return <PasswordInput {...props} autoComplete="current-password" helperText={false} />;
}

export function NewPasswordInput(): ReactNode {
  const { translate } = useI18n();
  return (
    <PasswordInput
      source="password"
      autoComplete="new-password"
      label={translate('access.newPassword')}
      helperText={translate('access.passwordHint')}
    />
  );
}

export function CodeInput({ hint }: { hint?: string }): ReactNode {
  const { translate } = useI18n();
  return (
    <PlainInput
      source="code"
      autoComplete="one-time-code"
      label={translate('access.code')}
      helperText={hint ?? false}
    />
  );
}
