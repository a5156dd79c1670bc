import { useIsFocused } from 'expo-router';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts.ts';
import { selectLists } from '../../offline/offline-slice.ts';
import { SyncedList } from '../../offline/synced-list.tsx';
import { Button } from '../../ui/button.tsx';
import { Outcome } from '../../ui/outcome.tsx';
import { RequestCard } from './request-card.tsx';
import { useRequestsSyncQuery, WATCH_FOR_REPLIES } from './requests-api.ts';
import { requestTexts } from './texts.ts';

export function RequestList({ userId }: { userId: string }): ReactNode {
  const { t } = useTexts(requestTexts);
  const query = useRequestsSyncQuery(userId, useIsFocused() ? WATCH_FOR_REPLIES : undefined);
  const { items = [], synced_at } = useSelector(selectLists).contact_requests ?? {};
  const action = { label: t('askExpert'), href: '/contact' };

  return (
    <SyncedList
      query={query}
      items={items}
      syncedAt={synced_at}
      title={t('count', { count: items.length })}
      accessory={<Button {...action} icon={MessageCircleIcon} variant="text" />}
      getKey={({ id }) => id}
      renderItem={(request) => <RequestCard request={request} />}
      emptyState={<Outcome icon={MessageCircleIcon} title={t('empty')} message={t('emptyHint')} action={action} />}
    />
  );
}
