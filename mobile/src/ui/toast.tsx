import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { getErrorStatus, getErrorTextKey, type QueryError } from '../api/api-error.ts';
import { commonTexts } from '../i18n/common-texts.ts';
import { useTexts } from '../i18n/texts.ts';
import { Text } from './text.tsx';
import { createStyles, FLOATING_SHADOW, RADIUS, SPACE } from './theme.ts';
import { Touchable, type ActionProps } from './touchable.tsx';
import { useAnnouncement } from './use-announcement.ts';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const BOTTOM_BAR_CLEARANCE = 88;

interface Toast {
  message: string;
  action?: ActionProps;
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns the function that shows a short message. */
export function useToast(): (message: string, action?: ActionProps) => void {
  const setToast = use(ToastContext);
  if (!setToast) throw new Error('useToast requires a ToastProvider');
  return (message, action) => setToast({ message, action });
}

/** Returns the function that reports a failed call. It ignores a 401, which the sign-in screen answers. */
export function useErrorToast(): (error: QueryError | undefined) => void {
  const { t } = useTexts(commonTexts);
  const showToast = useToast();
  return (error) => {
    if (error && getErrorStatus(error) !== 401) showToast(t(getErrorTextKey(error)));
  };
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const region = (
    <View aria-live="polite" style={[styles.region, { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE }]}>
      {toast && (
        <View style={styles.toast}>
          <Text variant="label" color="canvas" style={styles.text}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable
              {...toast.action}
              onPress={() => {
                setToast(null);
                toast.action?.onPress?.();
              }}
            >
              <Text variant="label" weight="semibold" color="canvas" style={[styles.text, styles.action]}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
  // iOS presents a modal screen above the root view, where it would cover the toast.
  const needsOverlay = toast !== null && Platform.OS === 'ios';

  return (
    <ToastContext value={setToast}>
      {children}
      {needsOverlay ? (
        <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{region}</FullWindowOverlay>
      ) : (
        region
      )}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  region: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    ...FLOATING_SHADOW,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.ink,
  },
  text: { flexShrink: 1, paddingHorizontal: SPACE.lg, paddingVertical: 14 },
  action: { textDecorationLine: 'underline' },
}));
