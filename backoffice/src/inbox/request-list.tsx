import { INBOX_STATUSES, type InboxItem } from '@aste/domain/api/staff/requests';
import type { ReactNode } from 'react';
import { DataTable, FilterLiveForm, ListBase } from 'react-admin';
import { formatAge } from '../i18n/format-age.ts';
import { useI18n } from '../i18n/use-i18n.ts';
import { Hint } from '../ui/hint.tsx';
import { Excerpt, FilterChips, ListTable, RecordLink } from '../ui/list.tsx';
import { Page } from '../ui/page.tsx';

const Column = DataTable.Col<InboxItem>;

export function RequestList(): ReactNode {
  const { translate, formatDate, language } = useI18n();
  return (
    <ListBase perPage={25} queryOptions={{ refetchOnWindowFocus: true }}>
      <Page title={translate('inbox.title')} subtitle={translate('inbox.subtitle')}>
        <FilterLiveForm debounce={false}>
          <FilterChips name="status" choices={INBOX_STATUSES.map((id) => ({ id, name: translate(`inbox.${id}`) }))} />
        </FilterLiveForm>
        <ListTable emptyText={translate('inbox.empty')}>
          <Column
            label="inbox.request"
            sx={{ width: '45%', minWidth: 240 }}
            render={({ id, property, message }) => (
              <>
                <RecordLink to={`/requests/${id}`}>{property?.title ?? translate('inbox.general')}</RecordLink>
                <Hint>
                  <Excerpt>{message}</Excerpt>
                </Hint>
              </>
            )}
          />
          <Column
            label="inbox.contact"
            render={({ email, phone }) => (
              <>
                {email ?? translate('inbox.deletedAccount')}
                <Hint>{phone}</Hint>
              </>
            )}
          />
          <Column
            label="inbox.lastMessage"
            sx={{ whiteSpace: 'nowrap' }}
            render={({ last_message_at }) => (
              <>
                {formatAge(last_message_at, language)}
                <Hint>{formatDate(last_message_at)}</Hint>
              </>
            )}
          />
          <Column label="inbox.assignee" render={(request) => request.assignee_email ?? '—'} />
        </ListTable>
      </Page>
    </ListBase>
  );
}
