import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonTexts } from '../i18n/common-texts.ts';
import { useTexts } from '../i18n/texts.ts';
import { useGoBack } from '../navigation/use-go-back.ts';
import { IconButton } from './icon-button.tsx';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';
import { createStyles, SPACE } from './theme.ts';
import { useKeyboardOffset } from './use-keyboard-offset.ts';

interface PageScreenProps {
  title: string;
  subtitle?: string;
  /** Stays fixed under the content, and above the keyboard. */
  footer?: ReactNode;
  /** `canvas` suits a page of cards. */
  background?: 'surface' | 'canvas';
  /** False when `children` bring their own scroll view and padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of a screen that is pushed over the tabs. */
export function PageScreen({
  title,
  subtitle,
  footer,
  background = 'surface',
  isScrollable = true,
  children,
}: PageScreenProps): ReactNode {
  const { t } = useTexts(commonTexts);
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const goBack = useGoBack();
  const { keyboardOffset, onLayout } = useKeyboardOffset();
  const padding = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };

  return (
    <View role="main" onLayout={onLayout} style={[styles[background], padding]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={layoutStyles.fill}>
        <View style={styles.header}>
          <View style={[layoutStyles.column, styles.bar]}>
            <IconButton label={t('back')} icon={ChevronLeftIcon} onPress={goBack} />
            <View style={layoutStyles.fill}>
              <Text role="heading" variant={subtitle ? 'body' : 'section'} weight="semibold">
                {title}
              </Text>
              {subtitle && (
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </View>
          </View>
        </View>
        {isScrollable ? (
          <ScrollView contentContainerStyle={[layoutStyles.column, styles.content]} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={[layoutStyles.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: { flex: 1, backgroundColor: colors.surface },
  canvas: { flex: 1, backgroundColor: colors.canvas },
  header: { borderBottomWidth: 1, borderColor: colors.hairline },
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingRight: SPACE.lg },
  content: { gap: SPACE.lg, padding: SPACE.lg },
  footer: { borderTopWidth: 1, borderColor: colors.hairline },
  footerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
