import type { ImportRun } from '@aste/domain/api/staff/import-runs';
import { formatNumber } from '@aste/domain/numbers';
import type { ReactNode } from 'react';
import { DataTable, ListBase } from 'react-admin';
import { useI18n } from '../i18n/use-i18n.ts';
import { Hint } from '../ui/hint.tsx';
import { Excerpt, ListTable, RecordLink } from '../ui/list.tsx';
import { Page } from '../ui/page.tsx';
import { RunBadge } from './run-badge.tsx';

const Column = DataTable.Col<ImportRun>;
const LISTED_OUTCOMES = ['created', 'updated', 'withdrawn', 'rejected'] as const;

export function RunList(): ReactNode {
  const { translate, formatDate, language } = useI18n();
  return (
    <ListBase perPage={25}>
      <Page title={translate('imports.title')} subtitle={translate('common.romeTime')}>
        <ListTable emptyText={translate('imports.empty')}>
          <Column
            label="common.date"
            sx={{ whiteSpace: 'nowrap' }}
            render={(run) => <RecordLink to={`/imports/${run.id}`}>{formatDate(run.finished_at)}</RecordLink>}
          />
          <Column
            label="imports.source"
            render={(run) => (
              <>
                {run.source_name}
                <Hint>
                  <Excerpt>{run.file_names.join(', ')}</Excerpt>
                </Hint>
              </>
            )}
          />
          <Column label="common.status" render={(run) => <RunBadge run={run} />} />
          {LISTED_OUTCOMES.map((outcome) => (
            <Column
              key={outcome}
              label={`count.${outcome}`}
              align="right"
              render={({ summary }) => (summary ? formatNumber(summary.counts[outcome], language) : '—')}
            />
          ))}
        </ListTable>
      </Page>
    </ListBase>
  );
}
