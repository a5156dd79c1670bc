import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useTexts } from '../i18n/texts.ts';
import { useGoBack } from '../navigation/use-go-back.ts';
import { Button } from '../ui/button.tsx';
import { Dialog } from '../ui/dialog.tsx';
import { Text } from '../ui/text.tsx';
import { formTexts } from './texts.ts';

interface DiscardGuard {
  /** The question, while it is open. The screen renders it. */
  discardDialog: ReactNode;
  /** Runs `navigate` without the question. */
  leaveScreen: (navigate: () => void) => void;
}

/** Asks before the user leaves a screen while `isDirty`. `message` says what would be lost. */
export function useDiscardGuard(isDirty: boolean, message: string): DiscardGuard {
  const { t } = useTexts(formTexts);
  const goBack = useGoBack();
  const [state, setState] = useState<'editing' | 'confirming' | 'leaving'>('editing');
  const allowRemoval = usePreventRemove(isDirty && state !== 'leaving', () => {
    // A dialog that opens while the keyboard is up gets no keyboard event, and would sit under it.
    Keyboard.dismiss();
    setState('confirming');
  });
  const keepEditing = () => setState('editing');

  function leaveScreen(navigate: () => void) {
    setState('leaving');
    allowRemoval();
    navigate();
  }

  const discardDialog = state === 'confirming' && (
    <Dialog title={t('discardTitle')} onClose={keepEditing}>
      <Text>{message}</Text>
      <Button label={t('keepEditing')} onPress={keepEditing} />
      <Button label={t('discard')} variant="outlined" onPress={() => leaveScreen(goBack)} />
    </Dialog>
  );
  return { discardDialog, leaveScreen };
}
