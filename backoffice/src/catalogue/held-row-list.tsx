import type { HeldRow } from '@aste/domain/api/staff/held-rows';
import { explainIssue, FIELD_LABELS } from '@aste/domain/import-labels';
import type { ReactNode } from 'react';
import { DataTable, ListBase } from 'react-admin';
import { useI18n } from '../i18n/use-i18n.ts';
import { Hint } from '../ui/hint.tsx';
import { Excerpt, ListTable, RecordLink } from '../ui/list.tsx';
import { Page } from '../ui/page.tsx';

const Column = DataTable.Col<HeldRow>;

export function HeldRowList(): ReactNode {
  const { translate, formatDate, language } = useI18n();
  return (
    <ListBase perPage={25}>
      <Page title={translate('held.title')} subtitle={translate('held.subtitle')}>
        <ListTable emptyText={translate('held.empty')}>
          <Column
            label="lots.lot"
            render={(row) => (
              <>
                <RecordLink to={`/held-rows/${row.id}`}>{row.lot.title}</RecordLink>
                <Hint>
                  <Excerpt>
                    {row.source_name} · {row.source_key}
                  </Excerpt>
                </Hint>
              </>
            )}
          />
          <Column label="imports.reason" render={(row) => explainIssue(row.issue, language)} />
          <Column label={FIELD_LABELS.auction_at[language]} render={(row) => formatDate(row.round.sale_day, false)} />
        </ListTable>
      </Page>
    </ListBase>
  );
}
