import type { Account } from '@aste/domain/api/account';
import { eraseUser, exportUser, findUser, signOutUser } from '@aste/domain/api/staff/users';
import { Stack } from '@mui/material';
import { Download, LogOut, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useNotify } from 'react-admin';
import { callApi } from '../api/call-api.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { DialogButton } from '../ui/dialog-button.tsx';
import { downloadFile } from '../ui/download-file.ts';
import { PlainInput } from '../ui/inputs.tsx';
import { Page } from '../ui/page.tsx';
import { AutoGrid, Fact, Section } from '../ui/section.tsx';

export function UserPage(): ReactNode {
  const { translate, formatDate } = useI18n();
  const notify = useNotify();
  const [user, setUser] = useState<Account | null>(null);

  function searchUser(body: { email: string }): Promise<Account> {
    setUser(null);
    return callApi(findUser, { body });
  }

  function finishErasure(): void {
    setUser(null);
    notify('users.erased');
  }

  return (
    <Page title={translate('users.title')} subtitle={translate('users.subtitle')}>
      <Stack spacing={3} maxWidth={640}>
        <Section title={translate('users.find')}>
          <ApiForm save={searchUser} onSaved={setUser} submitLabel={translate('common.search')}>
            <PlainInput source="email" type="email" autoComplete="off" label={translate('common.email')} />
          </ApiForm>
        </Section>
        {user && (
          <Section title={user.email}>
            <AutoGrid>
              <Fact label={translate('users.registered')}>{formatDate(user.created_at)}</Fact>
              <Fact label={translate('common.phone')}>{user.phone}</Fact>
            </AutoGrid>
            <Stack direction="row" spacing={1} flexWrap="wrap">
              <DialogButton
                button={{ variant: 'outlined', startIcon: <Download /> }}
                label={translate('users.export')}
                description={translate('users.exportHint')}
                save={() => callApi(exportUser, { params: { id: user.id } })}
                onSaved={(data) => downloadFile(`aste-${user.id}.json`, JSON.stringify(data, null, 2))}
              />
              <DialogButton
                button={{ variant: 'outlined', startIcon: <LogOut /> }}
                label={translate('users.signOut')}
                description={translate('users.signOutHint', { email: user.email })}
                save={() => callApi(signOutUser, { params: { id: user.id } })}
                onSaved={() => notify('users.signedOut')}
              />
              <DialogButton
                isDestructive
                button={{ startIcon: <Trash2 /> }}
                label={translate('users.erase')}
                description={translate('users.eraseHint', { email: user.email })}
                save={() => callApi(eraseUser, { params: { id: user.id } })}
                onSaved={finishErasure}
              />
            </Stack>
          </Section>
        )}
      </Stack>
    </Page>
  );
}
