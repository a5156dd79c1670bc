import { downloadRejectedRows, getImportRun } from '@aste/domain/api/staff/import-runs';
import { createIssue } from '@aste/domain/import-issues';
import { explainIssue } from '@aste/domain/import-labels';
import { Button } from '@mui/material';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router-dom';
import { buildUrl } from '../api/call-api.ts';
import { useApiQuery } from '../api/use-api-query.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { Notice } from '../ui/notice.tsx';
import { Page } from '../ui/page.tsx';
import { PendingPage } from '../ui/query-state.tsx';
import { Section } from '../ui/section.tsx';
import { ImportReport } from './import-report.tsx';
import { RunBadge } from './run-badge.tsx';

export function RunPage(): ReactNode {
  const { translate, formatDate, language } = useI18n();
  const params = { id: useParams().id };
  const { data: run, error } = useApiQuery(getImportRun, { params });
  if (!run) return <PendingPage error={error} />;

  const actions = (
    <>
      {Boolean(run.summary?.counts.held) && (
        <Button component={Link} to="/held-rows">
          {translate('imports.reviewHeld')}
        </Button>
      )}
      {run.has_rejected_rows && (
        <Button
          variant="outlined"
          startIcon={<Download />}
          download
          href={buildUrl(downloadRejectedRows, { params, querystring: { language } })}
        >
          {translate('imports.downloadRejected')}
        </Button>
      )}
    </>
  );

  return (
    <Page
      title={translate('imports.run', { source: run.source_name })}
      subtitle={[formatDate(run.finished_at), ...run.file_names].join(' · ')}
      backTo="/imports"
      actions={actions}
    >
      <Section title={translate('imports.result')} action={<RunBadge run={run} />}>
        {run.summary ? (
          <ImportReport summary={run.summary} />
        ) : (
          <Notice tone={run.failure ? 'error' : 'warning'}>
            {explainIssue(run.failure ?? createIssue('no_new_file'), language)}. {translate('imports.nothingChanged')}
          </Notice>
        )}
      </Section>
    </Page>
  );
}
