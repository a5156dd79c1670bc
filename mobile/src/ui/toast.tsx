import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text.tsx';
import { createStyles, FLOATING_SHADOW, RADIUS, SPACE } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';

const TOAST_DURATION_MS = 4000;
const BOTTOM_BAR_CLEARANCE = 88;

const ToastContext = createContext<((toast: { message: string }) => void) | null>(null);

/** Returns the function that shows a short message. */
export function useToast(): (message: string) => void {
  const setToast = use(ToastContext);
  if (!setToast) throw new Error('useToast requires a ToastProvider');
  return (message) => setToast({ message });
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts its timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <View aria-live="polite" style={[styles.region, { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE }]}>
        {toast && (
          <View style={styles.toast}>
            <Text variant="label" color="canvas">
              {toast.message}
            </Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  region: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    ...FLOATING_SHADOW,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.ink,
  },
}));
