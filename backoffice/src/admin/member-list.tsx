import { getProfile } from '@aste/domain/api/staff/auth';
import { inviteMember, resetMember, updateMember, type Member } from '@aste/domain/api/staff/members';
import { Stack } from '@mui/material';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { DataTable, ListBase } from 'react-admin';
import { callApi } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { Badge } from '../ui/badge.tsx';
import { DialogButton } from '../ui/dialog-button.tsx';
import { ChoiceInput, PlainInput } from '../ui/inputs.tsx';
import { ListTable } from '../ui/list.tsx';
import { Page } from '../ui/page.tsx';
import { ADMIN_TEXTS } from './texts.ts';

const Column = DataTable.Col<Member>;
const ROLE_LABELS = { staff: ADMIN_TEXTS['members.staff'], admin: ADMIN_TEXTS['members.admin'] };
const STATUS_TONES = { active: 'success', invited: 'primary', disabled: undefined } as const;

function RoleInput(): ReactNode {
  return <ChoiceInput source="role" label={useI18n().translate('members.role')} labels={ROLE_LABELS} isRequired />;
}

function MemberActions({ member: { id, email, role, status } }: { member: Member }): ReactNode {
  const { translate } = useI18n();
  const params = { id };
  const toggle = status === 'disabled' ? 'enable' : 'disable';
  return (
    <Stack direction="row" flexWrap="wrap" ml={-1.25}>
      <DialogButton
        button={{ size: 'small' }}
        label={translate('members.changeRole')}
        description={email}
        defaultValues={{ role }}
        save={(body) => callApi(updateMember, { params, body })}
      >
        <RoleInput />
      </DialogButton>
      {status !== 'disabled' && (
        <DialogButton
          button={{ size: 'small' }}
          label={translate(status === 'invited' ? 'members.resend' : 'members.reset')}
          description={translate('members.resetHint', { email })}
          save={() => callApi(resetMember, { params })}
        />
      )}
      <DialogButton
        button={{ size: 'small' }}
        isDestructive={toggle === 'disable'}
        label={translate(`members.${toggle}`)}
        description={translate(`members.${toggle}Hint`, { email })}
        save={() => callApi(updateMember, { params, body: { is_disabled: toggle === 'disable' } })}
      />
    </Stack>
  );
}

export function MemberList(): ReactNode {
  const { translate, formatDate, language } = useI18n();
  const { data: profile } = useApiQuery(getProfile, {});
  const inviteButton = (
    <DialogButton
      button={{ variant: 'contained', startIcon: <Plus /> }}
      label={translate('members.invite')}
      description={translate('members.inviteHint')}
      defaultValues={{ email: '', role: 'staff' as const, language }}
      save={(body) => callApi(inviteMember, { body })}
    >
      <PlainInput source="email" type="email" label={translate('common.email')} />
      <RoleInput />
    </DialogButton>
  );

  return (
    <ListBase perPage={25}>
      <Page
        title={translate('members.title')}
        subtitle={translate('members.subtitle')}
        actions={profile?.role === 'admin' && inviteButton}
      >
        <ListTable emptyText={translate('common.empty')}>
          <Column label="common.email" render={(member) => member.email} />
          <Column label="members.role" render={({ role }) => translate(`members.${role}`)} />
          <Column
            label="common.status"
            render={({ status }) => <Badge tone={STATUS_TONES[status]}>{translate(`members.${status}`)}</Badge>}
          />
          <Column
            label="members.lastSignIn"
            render={(member) => (member.last_signed_in_at ? formatDate(member.last_signed_in_at) : '—')}
          />
          <Column
            label="common.actions"
            render={(member) => member.id !== profile?.id && <MemberActions member={member} />}
          />
        </ListTable>
      </Page>
    </ListBase>
  );
}
