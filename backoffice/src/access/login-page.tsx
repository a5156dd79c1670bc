import type { ReactNode } from 'react';
import { PasswordInput, useLogin } from 'react-admin';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { Hint } from '../ui/hint.tsx';
import { PlainInput } from '../ui/inputs.tsx';
import { AccessCard } from './access-card.tsx';
import type { Credentials } from './auth-provider.ts';

export function LoginPage(): ReactNode {
  const { translate } = useI18n();
  const logIn = useLogin();
  return (
    <AccessCard title={translate('access.title')}>
      <ApiForm save={(credentials: Credentials) => logIn(credentials)} submitLabel={translate('access.signIn')}>
        <PlainInput source="email" type="email" autoComplete="username" label={translate('common.email')} />
        <PasswordInput
          source="password"
          autoComplete="current-password"
          label={translate('access.password')}
          helperText={false}
        />
        <PlainInput
          source="code"
          autoComplete="one-time-code"
          label={translate('access.code')}
          helperText={translate('access.codeHint')}
        />
      </ApiForm>
      <Hint>{translate('access.lostAccess')}</Hint>
    </AccessCard>
  );
}
