import type { RequestOf } from '@aste/domain/api/contract';
import { MAX_FAVOURITES, updateFavourite } from '@aste/domain/api/favourites';
import { useState } from 'react';
import { getErrorTextKey } from '../../api/api-error.ts';
import { api } from '../../api/api.ts';
import { callApi } from '../../api/call-api.ts';
import type { ApiError } from '../../api/send-request.ts';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';
import { updateList } from '../../offline/list-thunks.ts';
import { useAppDispatch, type AppThunk } from '../../store/thunk.ts';
import { watchingTexts } from './texts.ts';

type DetailChanges = RequestOf<typeof updateFavourite>['body'];

interface DetailSaver {
  /** Resolves to whether the server accepted `changes`. */
  saveDetails: (changes: DetailChanges) => Promise<boolean>;
  isSaving: boolean;
  errorText: string | undefined;
}

/** Saves `changes` on the server and in the copy on the device. Resolves to the error of a failed call. */
export function sendDetails(lotId: string, changes: DetailChanges): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch) => {
    const { data: saved, error } = await dispatch(callApi(updateFavourite, { params: { id: lotId }, body: changes }));
    if (error) return error;

    await dispatch(
      updateList('favourites', (favourites) =>
        [saved, ...favourites.filter((other) => other.property_id !== saved.property_id)].sort((first, second) =>
          second.created_at.localeCompare(first.created_at),
        ),
      ),
    );
    // A sync or another save that was already under way may still deliver an older state.
    dispatch(api.util.invalidateTags(['favourites']));
  };
}

export function useSaveDetails(lotId: string): DetailSaver {
  const { t } = useTexts(watchingTexts);
  const common = useTexts(commonTexts);
  const dispatch = useAppDispatch();
  const [{ isSaving, error }, setState] = useState<{ isSaving: boolean; error?: ApiError }>({ isSaving: false });

  async function saveDetails(changes: DetailChanges) {
    setState({ isSaving: true });
    const failure = await dispatch(sendDetails(lotId, changes));
    setState({ isSaving: false, error: failure });
    return failure === undefined;
  }

  function describeError(failure: ApiError): string {
    const isAtLimit = failure.problem?.code === 'favourite_limit_reached';
    return isAtLimit ? t('favouriteLimit', { limit: MAX_FAVOURITES }) : common.t(getErrorTextKey(failure));
  }

  return { saveDetails, isSaving, errorText: error && t('notSaved', { reason: describeError(error) }) };
}
