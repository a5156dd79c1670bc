import { StatusBar } from 'expo-status-bar';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../i18n/texts.ts';
import { Icon } from '../ui/icon.tsx';
import { layoutStyles, useBreakpoints } from '../ui/layout.ts';
import { Text } from '../ui/text.tsx';
import { createStyles, SPACE } from '../ui/theme.ts';
import { useAnnouncement } from '../ui/use-announcement.ts';
import { WindowInsetsContext } from '../ui/use-window-insets.ts';
import { offlineTexts } from './texts.ts';
import { useIsOnline } from './use-is-online.ts';

/** Shows the offline banner above every screen. The banner then takes over the top inset. */
export function OfflineFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTexts(offlineTexts);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { hasLargeText } = useBreakpoints();
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => (isOnline ? insets : { ...insets, top: 0 }), [insets, isOnline]);
  useAnnouncement(isOnline ? undefined : t('banner'));

  return (
    <View style={layoutStyles.fill}>
      <StatusBar style={isOnline ? 'auto' : 'light'} />
      <View aria-live="polite">
        {!isOnline && (
          <View style={[layoutStyles.row, styles.banner, { paddingTop: insets.top + SPACE.sm }]}>
            {!hasLargeText && <Icon source={WifiOffIcon} size={16} color="onScrim" />}
            <Text variant={hasLargeText ? 'caption' : 'label'} color="onScrim" style={layoutStyles.shrink}>
              {t('banner')}
            </Text>
          </View>
        )}
      </View>
      <WindowInsetsContext value={insets}>
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      </WindowInsetsContext>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { justifyContent: 'center', padding: SPACE.sm, backgroundColor: colors.banner },
}));
