import { getProfile, renewCredentials } from '@aste/domain/api/staff/auth';
import { Box } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { callApi } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { Page } from '../ui/page.tsx';
import { PendingPage } from '../ui/query-state.tsx';
import { Section } from '../ui/section.tsx';
import { CodeInput, CurrentPasswordInput, NewPasswordInput } from './credential-inputs.tsx';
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
              <CurrentPasswordInput source="current_password" label={translate('access.currentPassword')} />
              <NewPasswordInput />
              <CodeInput hint={translate('access.codeHint')} />
            </ApiForm>
          )}
        </Section>
      </Box>
    </Page>
  );
}
