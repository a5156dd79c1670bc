import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { useTexts } from '../../i18n/texts.ts';
import { OfflineHint } from '../../offline/offline-hint.tsx';
import { selectHeartQueue, selectLists } from '../../offline/offline-slice.ts';
import { useFavouritesSyncQuery } from '../../offline/sync-api.ts';
import { SyncedList } from '../../offline/synced-list.tsx';
import { Outcome } from '../../ui/outcome.tsx';
import { ConfirmationNotice } from '../account/confirmation-notice.tsx';
import { useSortedFavourites } from '../watching/use-sorted-favourites.tsx';
import { WatchSettings } from '../watching/watch-settings.tsx';
import { FavouriteCard } from './favourite-card.tsx';
import { favouriteTexts } from './texts.ts';
import { useFavouriteRows } from './use-favourites.ts';

export function FavouriteList({ userId }: { userId: string }): ReactNode {
  const { t } = useTexts(favouriteTexts);
  const query = useFavouritesSyncQuery(userId);
  const { sortedRows, sortMenu } = useSortedFavourites(useFavouriteRows());
  const syncedAt = useSelector(selectLists).favourites?.synced_at;
  const unsentCount = useSelector(selectHeartQueue).length;

  return (
    <SyncedList
      query={query}
      items={sortedRows}
      syncedAt={syncedAt}
      title={t('count', { count: sortedRows.length })}
      accessory={sortMenu}
      footer={<WatchSettings />}
      getKey={({ lot }) => lot.id}
      renderItem={(row) => <FavouriteCard {...row} />}
      notices={
        <>
          <ConfirmationNotice />
          {unsentCount > 0 && <OfflineHint message={t('unsent', { count: unsentCount })} />}
        </>
      }
      emptyState={
        <Outcome
          icon={HeartIcon}
          title={t('empty')}
          message={t('emptyHint')}
          action={{ label: t('browse'), href: '/' }}
        />
      }
    />
  );
}
