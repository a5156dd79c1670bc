import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/texts.ts';
import { Icon } from '../ui/icon.tsx';
import { layoutStyles } from '../ui/layout.ts';
import { Text } from '../ui/text.tsx';
import { offlineTexts } from './texts.ts';
import { useIsOnline } from './use-is-online.ts';

/** Says why the controls beside it are disabled. It renders nothing online. */
export function OfflineHint({ message }: { message?: string }): ReactNode {
  const { t } = useTexts(offlineTexts);
  if (useIsOnline()) return null;
  return (
    <View style={[layoutStyles.row, styles.hint]}>
      <Icon source={WifiOffIcon} size={14} color="muted" />
      <Text variant="caption" color="muted" style={layoutStyles.shrink}>
        {message ?? t('needsConnection')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ hint: { justifyContent: 'center' } });
