import type { PropertySummary } from '@aste/domain/property';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/use-device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { useToast } from '../../ui/toast.tsx';
import { propertyTexts } from './texts.ts';
import { useSharedLink } from './use-shared-link.ts';

export function ShareButton({ lot, variant }: { lot: PropertySummary; variant: 'disc' | 'plain' }): ReactNode {
  const { t } = useTexts(propertyTexts);
  const { shareLink } = useDevice();
  const showToast = useToast();
  const link = useSharedLink(lot);

  async function shareLot() {
    try {
      if ((await shareLink(link)) === 'copied') showToast(t('linkCopied'));
    } catch {
      showToast(t('shareFailed'));
    }
  }

  return <IconButton label={t('share')} icon={ShareIcon} variant={variant} onPress={() => void shareLot()} />;
}
