import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

/** Returns the ref of a dialog that is not a Modal. In a browser, the dialog takes the focus and closes on Escape. */
export function useDialogKeyboard(onClose: () => void): (dialog: unknown) => void {
  const [dialog, setDialog] = useState<unknown>(null);
  const closeOnEscape = useEffectEvent((event: KeyboardEvent) => {
    if (event.key === 'Escape') onClose();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !(dialog instanceof HTMLElement)) return;
    dialog.setAttribute('tabindex', '-1');
    if (!dialog.contains(document.activeElement)) dialog.focus();
    // A Modal closes on keyup, so one that `onClose` opened on keydown would close again.
    const listener = (event: KeyboardEvent) => closeOnEscape(event);
    dialog.addEventListener('keyup', listener);
    return () => dialog.removeEventListener('keyup', listener);
  }, [dialog]);

  return setDialog;
}
