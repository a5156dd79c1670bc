import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dialog, DialogHeader } from './dialog.tsx';
import { layoutStyles, useBreakpoints } from './layout.ts';
import { useColors } from './theme.ts';

interface ModalScreenProps {
  title: string;
  /** Shown at the end of the header. */
  accessory?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a modal route: a full-height sheet on phones, and a dialog on wide screens. */
export function ModalScreen({ title, accessory, onClose, children }: ModalScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoints();
  const windowHeight = useWindowDimensions().height;
  const [sheetHeight, setSheetHeight] = useState(windowHeight);

  if (isWide) {
    return (
      <Dialog title={title} accessory={accessory} onClose={onClose} isScrollable={false}>
        {children}
      </Dialog>
    );
  }

  // An iOS sheet starts below the status bar, and KeyboardAvoidingView needs that offset.
  const isIosSheet = Platform.OS === 'ios';
  return (
    <View
      role="dialog"
      aria-label={title}
      onLayout={(event) => setSheetHeight(event.nativeEvent.layout.height)}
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
        keyboardVerticalOffset={isIosSheet ? windowHeight - sheetHeight : 0}
        style={layoutStyles.fill}
      >
        <DialogHeader title={title} accessory={accessory} onClose={onClose} />
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
