import BellPlusIcon from 'lucide-react-native/icons/bell-plus';
import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts.ts';
import { OfflineHint } from '../../offline/offline-hint.tsx';
import { selectLists } from '../../offline/offline-slice.ts';
import { useSavedSearchesSyncQuery } from '../../offline/sync-api.ts';
import { SyncedList } from '../../offline/synced-list.tsx';
import { ConfirmationNotice } from '../account/confirmation-notice.tsx';
import { SavedSearchCard } from './saved-search-card.tsx';
import { savedSearchTexts } from './texts.ts';

export function SavedSearchList({ userId }: { userId: string }): ReactNode {
  const { t } = useTexts(savedSearchTexts);
  const query = useSavedSearchesSyncQuery(userId);
  const items = useSelector(selectLists).saved_searches?.items ?? [];
  const action = { label: t('openFilters'), href: '/filters' };

  return (
    <SyncedList
      query={query}
      listName="saved_searches"
      items={items}
      title={t('count', { count: items.length })}
      renderItem={(search) => <SavedSearchCard search={search} />}
      notices={
        <>
          <ConfirmationNotice />
          <OfflineHint message={t('offline')} />
        </>
      }
      emptyState={{ icon: BellPlusIcon, title: t('empty'), message: t('emptyHint'), action }}
    />
  );
}
