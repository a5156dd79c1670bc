import HeartIcon from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { useClock } from '../../clock/use-clock.ts';
import { useTexts } from '../../i18n/texts.ts';
import { OfflineHint } from '../../offline/offline-hint.tsx';
import { selectFavouriteQueue } from '../../offline/offline-slice.ts';
import { useFavouritesSyncQuery } from '../../offline/sync-api.ts';
import { SyncedList } from '../../offline/synced-list.tsx';
import { SortButton } from '../../ui/sort-button.tsx';
import { ConfirmationNotice } from '../account/confirmation-notice.tsx';
import { WatchSettings } from '../watching/watch-settings.tsx';
import { FavouriteCard } from './favourite-card.tsx';
import { FAVOURITE_SORTS, sortFavourites, type FavouriteSort } from './sort-favourites.ts';
import { favouriteTexts } from './texts.ts';
import { useFavouriteRows } from './use-favourites.ts';

const MINUTE_MS = 60_000;

export function FavouriteList({ userId }: { userId: string }): ReactNode {
  const { t } = useTexts(favouriteTexts);
  const query = useFavouritesSyncQuery(userId);
  const [sort, setSort] = useState<FavouriteSort>('deadline');
  const minuteStartMs = useClock((nowMs) => nowMs - (nowMs % MINUTE_MS));
  const rows = sortFavourites(useFavouriteRows(), sort, minuteStartMs);
  const sortOptions = FAVOURITE_SORTS.map((value) => ({ value, label: t(value) }));
  const unsentCount = useSelector(selectFavouriteQueue).length;

  return (
    <SyncedList
      query={query}
      listName="favourites"
      items={rows}
      title={t('count', { count: rows.length })}
      accessory={<SortButton title={t('sortTitle')} options={sortOptions} value={sort} onChange={setSort} />}
      footer={<WatchSettings userId={userId} />}
      renderItem={(row) => <FavouriteCard {...row} />}
      notices={
        <>
          <ConfirmationNotice />
          {unsentCount > 0 && <OfflineHint message={t('unsent', { count: unsentCount })} />}
        </>
      }
      emptyState={{
        icon: HeartIcon,
        title: t('empty'),
        message: t('emptyHint'),
        action: { label: t('browse'), href: '/' },
      }}
    />
  );
}
