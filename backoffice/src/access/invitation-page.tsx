import { acceptInvitation, openInvitation } from '@aste/domain/api/staff/auth';
import { Stack, Typography } from '@mui/material';
import { QRCodeSVG } from 'qrcode.react';
import { useState, type ReactNode } from 'react';
import { useLocation } from 'react-router-dom';
import { callApi } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { Hint } from '../ui/hint.tsx';
import { LoadError, LoadingBar } from '../ui/query-state.tsx';
import { AccessCard } from './access-card.tsx';
import { CodeInput, NewPasswordInput } from './credential-inputs.tsx';
import { RecoveryCodes } from './recovery-codes.tsx';

export function InvitationPage(): ReactNode {
  const { translate, language } = useI18n();
  const token = useLocation().hash.replace('#token=', '');
  const { data: invitation, error } = useApiQuery(openInvitation, { body: { token } });
  const [recoveryCodes, setRecoveryCodes] = useState<string[] | null>(null);
  const title = translate('access.invitationTitle');

  if (recoveryCodes)
    return (
      <AccessCard title={translate('access.recoveryCodes')}>
        <RecoveryCodes codes={recoveryCodes} />
      </AccessCard>
    );
  if (!invitation) return <AccessCard title={title}>{error ? <LoadError error={error} /> : <LoadingBar />}</AccessCard>;
  return (
    <AccessCard title={title}>
      <Typography>{translate('access.scan', { email: invitation.email })}</Typography>
      <Stack alignItems="center" spacing={0.5}>
        <QRCodeSVG value={invitation.totp_uri} size={200} marginSize={4} title={translate('access.qrCode')} />
        <Hint>{translate('access.manualKey')}</Hint>
        <Typography component="code" variant="body2" fontFamily="monospace">
          {invitation.totp_secret}
        </Typography>
      </Stack>
      <ApiForm
        defaultValues={{ code: '', password: '' }}
        save={(values) => callApi(acceptInvitation, { body: { ...values, token, language } })}
        onSaved={({ recovery_codes }) => setRecoveryCodes(recovery_codes)}
        submitLabel={translate('access.activate')}
      >
        <CodeInput />
        <NewPasswordInput />
      </ApiForm>
    </AccessCard>
  );
}
