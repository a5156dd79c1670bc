import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Text } from '../../ui/text.tsx';
import { filterTexts } from './texts.ts';

export function DiscardDialog({ onDiscard, onCancel }: { onDiscard: () => void; onCancel: () => void }): ReactNode {
  const { t } = useTexts(filterTexts);
  return (
    <Dialog title={t('discardTitle')} onClose={onCancel}>
      <Text>{t('discardMessage')}</Text>
      <Button label={t('keepEditing')} onPress={onCancel} />
      <Button label={t('discard')} variant="outlined" onPress={onDiscard} />
    </Dialog>
  );
}
