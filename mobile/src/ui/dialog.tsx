import { useIsFocused } from 'expo-router';
import XIcon from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { commonTexts } from '../i18n/common-texts.ts';
import { useTexts } from '../i18n/texts.ts';
import { IconButton } from './icon-button.tsx';
import { layoutStyles, MAX_DIALOG_WIDTH, useBreakpoints } from './layout.ts';
import { useDisplaySettings } from './display-settings.tsx';
import { Text } from './text.tsx';
import { createStyles, RADIUS, SPACE } from './theme.ts';
import { useWindowInsets } from './use-window-insets.ts';

interface DialogHeaderProps {
  title: string;
  /** Shown at the end of the header. */
  accessory?: ReactNode;
  onClose: () => void;
}

interface DialogProps extends DialogHeaderProps {
  /** False when `children` bring their own scroll view and padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

const SetIsCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

export function DialogHeader({ title, accessory, onClose }: DialogHeaderProps): ReactNode {
  const { t } = useTexts(commonTexts);
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <IconButton label={t('close')} icon={XIcon} onPress={onClose} />
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
        <Text role="heading" variant="section" style={layoutStyles.shrink}>
          {title}
        </Text>
        {accessory}
      </View>
    </View>
  );
}

/** A bottom sheet on phones and a centred modal on wide screens. It is open while it is mounted. */
export function Dialog({ title, accessory, onClose, isScrollable = true, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useWindowInsets();
  // A Modal would cover any screen that opens over its own, such as the sign-in.
  const isFocused = useIsFocused();
  const { isWide } = useBreakpoints();
  const { isMotionReduced } = useDisplaySettings();
  const sheetInsets = { marginTop: insets.top + SPACE.xl, paddingBottom: insets.bottom };

  // React Native Web leaves a Modal readable while another is open over it.
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(SetIsCoveredContext);
  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.overlay, isWide && styles.centredOverlay]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        />
        <View style={[styles.panel, isWide ? styles.centredPanel : sheetInsets]} onAccessibilityEscape={onClose}>
          <DialogHeader title={title} accessory={accessory} onClose={onClose} />
          <SetIsCoveredContext value={setIsCovered}>
            {isScrollable ? (
              <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </SetIsCoveredContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centredOverlay: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  centredPanel: { width: MAX_DIALOG_WIDTH, marginVertical: SPACE.xxl, borderRadius: RADIUS.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingRight: SPACE.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
}));
