import { getProfile, renewCredentials } from '@aste/domain/api/staff/auth';
import { Box } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { PasswordInput } from 'react-admin';
import { callApi } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { PlainInput } from '../ui/inputs.tsx';
import { Page } from '../ui/page.tsx';
import { PendingPage } from '../ui/query-state.tsx';
import { Section } from '../ui/section.tsx';
import { RecoveryCodes } from './recovery-codes.tsx';

export function ProfilePage(): ReactNode {
  const { translate } = useI18n();
  const { data: member, error } = useApiQuery(getProfile, {});
  const [recoveryCodes, setRecoveryCodes] = useState<string[] | null>(null);
  if (!member) return <PendingPage error={error} />;

  return (
    <Page title={translate('access.profile')} subtitle={`${member.email} · ${translate(`members.${member.role}`)}`}>
      <Box maxWidth={560}>
        <Section
          title={translate('access.renew')}
          hint={translate('access.renewHint', { count: member.recovery_code_count })}
        >
          {recoveryCodes ? (
            <RecoveryCodes codes={recoveryCodes} />
          ) : (
            <ApiForm
              defaultValues={{ current_password: '', password: '', code: '' }}
              save={(body) => callApi(renewCredentials, { body })}
              onSaved={({ recovery_codes }) => setRecoveryCodes(recovery_codes)}
              submitLabel={translate('common.save')}
            >
              <PasswordInput
                source="current_password"
                autoComplete="current-password"
                label={translate('access.currentPassword')}
                helperText={false}
              />
              <PasswordInput
                source="password"
                autoComplete="new-password"
                label={translate('access.newPassword')}
                helperText={translate('access.passwordHint')}
              />
              <PlainInput
                source="code"
                autoComplete="one-time-code"
                label={translate('access.code')}
                helperText={translate('access.codeHint')}
              />
            </ApiForm>
          )}
        </Section>
      </Box>
    </Page>
  );
}
