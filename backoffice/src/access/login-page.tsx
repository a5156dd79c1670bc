import type { ReactNode } from 'react';
import { useLogin } from 'react-admin';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { Hint } from '../ui/hint.tsx';
import { PlainInput } from '../ui/inputs.tsx';
import { AccessCard } from './access-card.tsx';
import type { Credentials } from './auth-provider.ts';
import { CodeInput, CurrentPasswordInput } from './credential-inputs.tsx';

export function LoginPage(): ReactNode {
  const { translate } = useI18n();
  const logIn = useLogin();
  return (
    <AccessCard title={translate('access.title')}>
      <ApiForm save={(credentials: Credentials) => logIn(credentials)} submitLabel={translate('access.signIn')}>
        <PlainInput source="email" type="email" autoComplete="username" label={translate('common.email')} />
        <CurrentPasswordInput source="password" label={translate('access.password')} />
        <CodeInput hint={translate('access.codeHint')} />
      </ApiForm>
      <Hint>{translate('access.lostAccess')}</Hint>
    </AccessCard>
  );
}
