import type { RequestOf } from '@aste/domain/api/contract';
import { MAX_FAVOURITES, updateFavourite } from '@aste/domain/api/favourites';
import { useState } from 'react';
import { getErrorTextKey } from '../../api/api-error.ts';
import { callApi, type ApiThunk } from '../../api/call-api.ts';
import type { ApiError } from '../../api/send-request.ts';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { runAfterFavouriteQueue } from '../../offline/favourite-queue.ts';
import { sendListChange, upsertItem } from '../../offline/list-thunks.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { watchingTexts } from './texts.ts';

type DetailChanges = RequestOf<typeof updateFavourite>['body'];

interface DetailSaver {
  /** Resolves to whether the server accepted `changes`. */
  saveDetails: (changes: DetailChanges) => Promise<boolean>;
  isSaving: boolean;
  errorText: string | undefined;
}

/** Saves `changes` on the server and in the copy on the device. The lot thereby becomes a favourite. */
export function sendDetails(lotId: string, changes: DetailChanges): ApiThunk {
  const call = callApi(updateFavourite, { params: { id: lotId }, body: changes });
  return runAfterFavouriteQueue(sendListChange('favourites', call, upsertItem));
}

export function useSaveDetails(lotId: string): DetailSaver {
  const { t } = useTexts(watchingTexts);
  const commonTranslator = useTexts(commonTexts);
  const dispatch = useAppDispatch();
  const [pendingCount, setPendingCount] = useState(0);
  const [lastError, setLastError] = useState<ApiError>();

  async function saveDetails(changes: DetailChanges) {
    setLastError(undefined);
    setPendingCount((count) => count + 1);
    const { error } = await dispatch(sendDetails(lotId, changes));
    setPendingCount((count) => count - 1);
    // Saves can overlap, and the success of one must not hide the failure of another.
    if (error) setLastError(error);
    return !error;
  }

  function describeError(error: ApiError): string {
    const isAtLimit = error.problem?.code === 'favourite_limit_reached';
    return isAtLimit ? t('favouriteLimit', { limit: MAX_FAVOURITES }) : commonTranslator.t(getErrorTextKey(error));
  }

  const errorText = lastError && t('notSaved', { reason: describeError(lastError) });
  return { saveDetails, isSaving: pendingCount > 0, errorText };
}
