import { getProfile } from '@aste/domain/api/staff/auth';
import { closeRequest, takeRequest, type Conversation } from '@aste/domain/api/staff/requests';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Archive, UserCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { callApi } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { DialogButton } from '../ui/dialog-button.tsx';

export function RequestActions({ request: { id, status, assignee_email } }: { request: Conversation }): ReactNode {
  const { translate, explainError } = useI18n();
  const notify = useNotify();
  const refresh = useRefresh();
  const { data: profile } = useApiQuery(getProfile, {});
  const assignment = useMutation({
    mutationFn: () => callApi(takeRequest, { params: { id }, body: { assignee_email } }),
    onError: (error) => notify(explainError(error), { type: 'error' }),
    onSettled: refresh,
  });

  return (
    <>
      {(assignee_email !== profile?.email || status === 'closed') && (
        <Button
          variant="outlined"
          startIcon={<UserCheck />}
          loading={assignment.isPending}
          onClick={() => assignment.mutate()}
        >
          {translate(status === 'closed' ? 'inbox.reopen' : 'inbox.take')}
        </Button>
      )}
      {status !== 'closed' && (
        <DialogButton
          button={{ startIcon: <Archive /> }}
          label={translate('inbox.close')}
          description={translate('inbox.closeHint')}
          save={() => callApi(closeRequest, { params: { id } })}
        />
      )}
    </>
  );
}
