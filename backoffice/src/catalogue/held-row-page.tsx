import { discardHeldRow, getHeldRow, publishHeldRow } from '@aste/domain/api/staff/held-rows';
import { explainIssue } from '@aste/domain/import-labels';
import { Box } from '@mui/material';
import { Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router-dom';
import { callApi } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { DialogButton } from '../ui/dialog-button.tsx';
import { Notice } from '../ui/notice.tsx';
import { Page } from '../ui/page.tsx';
import { PendingPage } from '../ui/query-state.tsx';
import { Section } from '../ui/section.tsx';
import { LotInputs } from './lot-inputs.tsx';
import { RoundInputs } from './round-inputs.tsx';

export function HeldRowPage(): ReactNode {
  const { translate, language } = useI18n();
  const navigate = useNavigate();
  const params = { id: useParams().id ?? '' };
  const { data: row, error } = useApiQuery(getHeldRow, { params });
  if (!row) return <PendingPage error={error} />;

  const discardButton = (
    <DialogButton
      isDestructive
      button={{ startIcon: <Trash2 /> }}
      label={translate('held.discard')}
      description={translate('held.discardHint')}
      save={() => callApi(discardHeldRow, { params })}
      onSaved={() => void navigate('/held-rows')}
    />
  );

  return (
    <Page
      title={translate('held.review')}
      subtitle={`${row.source_name} · ${row.source_key}`}
      backTo="/held-rows"
      actions={discardButton}
    >
      <Box maxWidth={724}>
        <ApiForm
          isSticky
          warnWhenUnsavedChanges
          defaultValues={{ lot: row.lot, round: row.round, held_at: row.held_at }}
          save={(body) => callApi(publishHeldRow, { params, body })}
          onSaved={(lot) => void navigate(`/lots/${lot.id}`, { replace: true })}
          submitLabel={translate('lots.publish')}
        >
          <Notice tone="warning">{explainIssue(row.issue, language)}</Notice>
          <LotInputs />
          <Section title={translate('rounds.round')} hint={translate('common.romeTime')}>
            <RoundInputs />
          </Section>
        </ApiForm>
      </Box>
    </Page>
  );
}
