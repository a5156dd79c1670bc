import { deleteLot, getLot, updateLot, type StaffLot } from '@aste/domain/api/staff/lots';
import { Button } from '@mui/material';
import { ExternalLink, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNotify } from 'react-admin';
import { useNavigate, useParams } from 'react-router-dom';
import { callApi } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { DialogButton } from '../ui/dialog-button.tsx';
import { Columns, Page } from '../ui/page.tsx';
import { PendingPage } from '../ui/query-state.tsx';
import { CorrectionsSection } from './corrections-section.tsx';
import { LotInputs } from './lot-inputs.tsx';
import { PhotosInput } from './photos-input.tsx';
import { RoundsSection } from './rounds-section.tsx';
import { useConflictHandler } from './use-conflict-handler.ts';

function LotEditor({ lot }: { lot: StaffLot }): ReactNode {
  const { translate } = useI18n();
  const navigate = useNavigate();
  const notify = useNotify();
  const handleConflict = useConflictHandler(lot);
  const { id, version } = lot;

  const actions = (
    <>
      <Button href={`/property/${id}`} target="_blank" startIcon={<ExternalLink />}>
        {translate('lots.view')}
      </Button>
      <DialogButton
        isDestructive
        button={{ startIcon: <Trash2 /> }}
        label={translate('lots.delete')}
        description={translate('lots.deleteHint')}
        save={() => callApi(deleteLot, { params: { id }, querystring: { version } }).catch(handleConflict)}
        onSaved={() => void navigate('/lots')}
      />
    </>
  );

  return (
    <Page
      title={lot.lot.title}
      subtitle={translate('lots.favourites', { smart_count: lot.favourite_count })}
      backTo="/lots"
      actions={actions}
    >
      <Columns
        side={
          <>
            <RoundsSection lot={lot} />
            <CorrectionsSection lot={lot} />
          </>
        }
      >
        <ApiForm
          isSticky
          warnWhenUnsavedChanges
          defaultValues={{ lot: lot.lot }}
          save={(values) => callApi(updateLot, { params: { id }, body: { ...values, version } }).catch(handleConflict)}
          onSaved={() => notify('common.saved')}
          submitLabel={translate('lots.save')}
        >
          <LotInputs />
          <PhotosInput />
        </ApiForm>
      </Columns>
    </Page>
  );
}

export function LotPage(): ReactNode {
  const { id = '' } = useParams();
  const { data: lot, error } = useApiQuery(getLot, { params: { id } });
  return lot ? <LotEditor key={lot.id} lot={lot} /> : <PendingPage error={error} />;
}
