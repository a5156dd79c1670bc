import { useIsFocused } from 'expo-router';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts.ts';
import { selectLists } from '../../offline/offline-slice.ts';
import { SyncedList } from '../../offline/synced-list.tsx';
import { Button } from '../../ui/button.tsx';
import { RequestCard } from './request-card.tsx';
import { POLL_FOR_REPLIES, useRequestsSyncQuery } from './requests-api.ts';
import { requestTexts } from './texts.ts';

export function RequestList({ userId }: { userId: string }): ReactNode {
  const { t } = useTexts(requestTexts);
  const query = useRequestsSyncQuery(userId, useIsFocused() ? POLL_FOR_REPLIES : undefined);
  const items = useSelector(selectLists).contact_requests?.items ?? [];
  const action = { label: t('askExpert'), href: '/contact' };

  return (
    <SyncedList
      query={query}
      listName="contact_requests"
      items={items}
      title={t('count', { count: items.length })}
      accessory={<Button {...action} icon={MessageCircleIcon} variant="text" />}
      renderItem={(request) => <RequestCard request={request} />}
      emptyState={{ icon: MessageCircleIcon, title: t('empty'), message: t('emptyHint'), action }}
    />
  );
}
