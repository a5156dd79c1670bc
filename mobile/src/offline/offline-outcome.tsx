import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTexts } from '../i18n/texts.ts';
import { useOpenTab } from '../navigation/use-open-tab.ts';
import { Outcome } from '../ui/outcome.tsx';
import { offlineTexts } from './texts.ts';

/** Takes the place of a feature that needs the network. */
export function OfflineOutcome({ feature }: { feature: 'search' | 'map' | 'sheet' }): ReactNode {
  const { t } = useTexts(offlineTexts);
  const openTab = useOpenTab();
  const action = { label: t('openFavourites'), onPress: () => openTab('/personal?section=favourites') };
  return <Outcome icon={WifiOffIcon} title={t(feature)} message={t('stillAvailable')} action={action} />;
}
