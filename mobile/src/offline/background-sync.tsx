import { MAX_FAVOURITES } from '@aste/domain/api/favourites';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../device/use-device.ts';
import { useTexts } from '../i18n/texts.ts';
import { useIntentHandler } from '../session/use-intent.ts';
import { useAppDispatch } from '../store/thunk.ts';
import { useToast } from '../ui/toast.tsx';
import { enqueueFavouriteChange } from './favourite-queue.ts';
import { restoreLists } from './list-thunks.ts';
import { selectFavouriteQueue, selectRefusal } from './offline-slice.ts';
import { useAccountSyncQuery, useFavouritesSyncQuery, useSavedSearchesSyncQuery } from './sync-api.ts';
import { offlineTexts } from './texts.ts';
import { useIsOnline } from './use-is-online.ts';

const HEART_RETRY_INTERVAL_MS = 15_000;

/** Keeps the data of the signed-in user fresh on the device, whichever screen is open. */
export function BackgroundSync({ userId }: { userId: string }): null {
  const { t } = useTexts(offlineTexts);
  const { tabs } = useDevice();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const hasQueuedChanges = useSelector(selectFavouriteQueue).length > 0;

  useEffect(() => {
    void dispatch(restoreLists());
    return tabs?.subscribe(() => void dispatch(restoreLists()));
  }, [dispatch, tabs, userId]);

  const pollingInterval = isOnline && hasQueuedChanges ? HEART_RETRY_INTERVAL_MS : 0;
  useFavouritesSyncQuery(userId, { refetchOnFocus: true, pollingInterval });
  useSavedSearchesSyncQuery(userId, { refetchOnFocus: true });
  useAccountSyncQuery(userId, { refetchOnFocus: true });

  useIntentHandler('favourite', ({ lot }) => {
    void dispatch(enqueueFavouriteChange({ lot, isFavourite: true }));
    showToast(t('heartSaved'));
  });

  const refusal = useSelector(selectRefusal);
  const reportRefusal = useEffectEvent((code: string) =>
    showToast(code === 'favourite_limit_reached' ? t('heartLimit', { limit: MAX_FAVOURITES }) : t('heartRefused')),
  );
  useEffect(() => {
    if (refusal) reportRefusal(refusal.code);
  }, [refusal]);

  return null;
}
