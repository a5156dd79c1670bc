import {
  confirmUpload,
  getUpload,
  previewUpload,
  type Upload,
  type UploadSettings,
} from '@aste/domain/api/staff/uploads';
import { explainIssue } from '@aste/domain/import-labels';
import { formatNumber } from '@aste/domain/numbers';
import { Typography } from '@mui/material';
import { useState, type ReactNode } from 'react';
import { BooleanInput } from 'react-admin';
import { Navigate, useParams } from 'react-router-dom';
import { callApi } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { ApiForm } from '../ui/api-form.tsx';
import { Notice } from '../ui/notice.tsx';
import { Page } from '../ui/page.tsx';
import { LoadingBar, PendingPage } from '../ui/query-state.tsx';
import { Section } from '../ui/section.tsx';
import { ImportReport } from './import-report.tsx';
import { UploadSettingsInputs } from './upload-settings-inputs.tsx';

const POLL_INTERVAL_MS = 500;

function isRunning(upload?: Upload): boolean {
  return upload?.status === 'previewing' || upload?.status === 'importing';
}

function UploadProgress({ upload: { status, progress } }: { upload: Upload }): ReactNode {
  const { translate, language } = useI18n();
  const isImporting = status === 'importing';
  return (
    <Section
      title={translate(isImporting ? 'upload.importing' : 'upload.previewing')}
      hint={translate(isImporting ? 'upload.importingHint' : 'upload.subtitle')}
    >
      <LoadingBar />
      <Typography role="status" variant="body2">
        {progress
          ? translate(`upload.${progress.stage}`, { count: formatNumber(progress.row_count, language) })
          : translate('upload.queued')}
      </Typography>
    </Section>
  );
}

function UploadReview({ upload: { id, settings, result } }: { upload: Upload }): ReactNode {
  const { translate, language } = useI18n();
  // While a draft exists the preview is outdated, so it is hidden and cannot be confirmed.
  const [draft, setDraft] = useState<UploadSettings | null>(null);
  if (!result) return null;
  const { failure, summary, changes } = result;

  return (
    <>
      {failure && (
        <Notice tone="warning">
          {explainIssue(failure, language)}
          {failure.row && ` (${translate('imports.row', { row: failure.row })})`}.
        </Notice>
      )}
      <Section title={translate('imports.columns')} hint={translate('upload.columnsHint')}>
        <UploadSettingsInputs result={result} settings={draft ?? settings} onChange={setDraft} />
        {(draft ?? failure) && (
          <ApiForm
            save={() => callApi(previewUpload, { params: { id }, body: draft ?? settings })}
            submitLabel={translate('upload.updatePreview')}
          />
        )}
      </Section>
      {summary && !draft && (
        <Section title={translate('upload.preview')} hint={translate('upload.previewHint')}>
          <ImportReport summary={summary} changes={changes} />
          <ApiForm
            defaultValues={{ should_alert: true }}
            save={(body) => callApi(confirmUpload, { params: { id }, body })}
            submitLabel={translate('upload.confirm')}
          >
            <BooleanInput source="should_alert" label="upload.alert" helperText={false} />
          </ApiForm>
        </Section>
      )}
    </>
  );
}

export function UploadPage(): ReactNode {
  const { translate } = useI18n();
  const { id = '' } = useParams();
  const {
    data: upload,
    dataUpdatedAt,
    error,
  } = useApiQuery(
    getUpload,
    { params: { id } },
    { refetchInterval: ({ state }) => isRunning(state.data) && POLL_INTERVAL_MS },
  );
  if (!upload) return <PendingPage error={error} />;
  if (upload.run_id !== null) return <Navigate to={`/imports/${upload.run_id}`} replace />;

  return (
    <Page title={upload.file_name} subtitle={`${translate('imports.source')}: ${upload.source_name}`} backTo="/uploads">
      {isRunning(upload) ? <UploadProgress upload={upload} /> : <UploadReview key={dataUpdatedAt} upload={upload} />}
    </Page>
  );
}
