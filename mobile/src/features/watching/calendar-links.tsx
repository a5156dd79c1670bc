import { setStringAsync } from 'expo-clipboard';
import CalendarSyncIcon from 'lucide-react-native/icons/calendar-sync';
import CopyIcon from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { useTexts } from '../../i18n/texts.ts';
import { Button } from '../../ui/button.tsx';
import { layoutStyles } from '../../ui/layout.ts';
import { useToast } from '../../ui/toast.tsx';
import { watchingTexts } from './texts.ts';

export function CalendarLinks({ url }: { url: string }): ReactNode {
  const { t } = useTexts(watchingTexts);
  const showToast = useToast();

  function subscribeToFeed() {
    // With the https scheme a calendar imports the events once, and never updates them.
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() => showToast(t('subscribeFailed')));
  }

  async function copyLink() {
    const isCopied = await setStringAsync(url).catch(() => false);
    showToast(t(isCopied ? 'linkCopied' : 'copyFailed'));
  }

  return (
    <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
      <Button label={t('subscribe')} variant="text" icon={CalendarSyncIcon} onPress={subscribeToFeed} />
      <Button label={t('copyLink')} variant="text" icon={CopyIcon} onPress={() => void copyLink()} />
    </View>
  );
}
