import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dialog, DialogHeader } from './dialog.tsx';
import { layoutStyles, useBreakpoints } from './layout.ts';
import { useColors } from './theme.ts';
import { useDialogKeyboard } from './use-dialog-keyboard.ts';
import { useKeyboardOffset } from './use-keyboard-offset.ts';

interface ModalScreenProps {
  title: string;
  /** Shown at the end of the header. */
  accessory?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a modal route: a full-height sheet on phones and tablets, and a dialog in a wide browser. */
export function ModalScreen({ title, accessory, onClose, children }: ModalScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoints();
  const { keyboardOffset, onLayout } = useKeyboardOffset();
  const dialogRef = useDialogKeyboard(onClose);
  // The frame stays as it opened: a change on rotation would remount the form, and lose what was typed.
  const [isDialog] = useState(isWide && Platform.OS === 'web');

  if (isDialog) {
    return (
      <Dialog title={title} accessory={accessory} onClose={onClose} isScrollable={false}>
        {children}
      </Dialog>
    );
  }

  // An iOS sheet starts below the status bar.
  const isIosSheet = Platform.OS === 'ios';
  return (
    <View
      ref={dialogRef}
      role="dialog"
      aria-label={title}
      onLayout={onLayout}
      style={{
        flex: 1,
        paddingTop: isIosSheet ? 0 : insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.surface,
      }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={[layoutStyles.fill, layoutStyles.column]}
      >
        <DialogHeader title={title} accessory={accessory} onClose={onClose} />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
