import { AUDIT_ACTIONS, type AuditEntry } from '@aste/domain/api/staff/audit';
import type { ReactNode } from 'react';
import { DataTable, FilterLiveForm, ListBase, SelectInput } from 'react-admin';
import { describeChanges } from '../i18n/describe-change.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { Hint } from '../ui/hint.tsx';
import { ListTable, RecordLink } from '../ui/list.tsx';
import { Page } from '../ui/page.tsx';

const Column = DataTable.Col<AuditEntry>;
const ACTION_ON_EXISTING_LOT = /^(lot_created|lot_updated|lots_|round_|correction_|held_row_published)/;

function AuditTarget({ entry: { action, target_id, target_name, staff_email } }: { entry: AuditEntry }): ReactNode {
  const { translate } = useI18n();
  if (action.startsWith('request_'))
    return <RecordLink to={`/requests/${target_id}`}>{translate('inbox.request')}</RecordLink>;
  if (ACTION_ON_EXISTING_LOT.test(action)) return <RecordLink to={`/lots/${target_id}`}>{target_name}</RecordLink>;
  return target_name !== staff_email && <Hint>{target_name ?? target_id}</Hint>;
}

export function AuditList(): ReactNode {
  const i18n = useI18n();
  const { translate, formatDate } = i18n;
  return (
    <ListBase perPage={25} storeKey={false}>
      <Page title={translate('audit.title')} subtitle={translate('audit.subtitle')}>
        <FilterLiveForm>
          <SelectInput
            source="action"
            label="audit.action"
            emptyText="audit.all"
            helperText={false}
            margin="none"
            choices={AUDIT_ACTIONS.map((id) => ({ id, name: `audit.${id}` }))}
            sx={{ maxWidth: 320 }}
          />
        </FilterLiveForm>
        <ListTable emptyText={translate('common.empty')}>
          <Column label="common.date" sx={{ whiteSpace: 'nowrap' }} render={(entry) => formatDate(entry.created_at)} />
          <Column label="audit.member" render={(entry) => entry.staff_email ?? translate('audit.commandLine')} />
          <Column
            label="audit.action"
            render={(entry) => (
              <>
                <div>{translate(`audit.${entry.action}`)}</div>
                <AuditTarget entry={entry} />
              </>
            )}
          />
          <Column
            label="audit.changes"
            render={(entry) => describeChanges(entry.changes, i18n).map((line) => <Hint key={line}>{line}</Hint>)}
          />
        </ListTable>
      </Page>
    </ListBase>
  );
}
