import type { SavedSearch } from '@aste/domain/api/saved-searches';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { useErrorToast, useToast } from '../../ui/toast.tsx';
import { createSearch, deleteSearch, updateSearch } from './saved-search-thunks.ts';
import { SearchNameForm } from './search-name-form.tsx';
import { savedSearchTexts } from './texts.ts';

export function EditSearchDialog({ search, onClose }: { search: SavedSearch; onClose: () => void }): ReactNode {
  const { t } = useTexts(savedSearchTexts);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();

  async function renameSearch({ name }: { name: string }) {
    const { error } = await dispatch(updateSearch(search, { name }));
    if (!error) onClose();
    return error;
  }

  async function restoreSearch() {
    const { error } = await dispatch(createSearch(search));
    showError(error);
  }

  async function deleteWithUndo() {
    onClose();
    const { error } = await dispatch(deleteSearch(search.id));
    if (error) showError(error);
    else showToast(t('deleted'), { label: t('undo'), onPress: () => void restoreSearch() });
  }

  return (
    <Dialog title={t('editTitle')} onClose={onClose}>
      <SearchNameForm name={search.name} submitLabel={t('rename')} onSubmit={renameSearch} />
      <Button label={t('delete')} icon={TrashIcon} variant="danger" onPress={() => void deleteWithUndo()} />
    </Dialog>
  );
}
