import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import LinkOffIcon from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { useOpenTab } from '../../navigation/use-open-tab.ts';
import { Outcome } from '../../ui/outcome.tsx';
import type { ActionProps } from '../../ui/touchable.tsx';
import { mailLinkTexts } from './texts.ts';

interface LinkOutcomeProps {
  /** Omitted when the link is not valid. */
  successTitle?: string;
  message: string;
  /** Default: open the personal area. */
  action?: ActionProps;
}

export function LinkOutcome({ successTitle, message, action }: LinkOutcomeProps): ReactNode {
  const { t } = useTexts(mailLinkTexts);
  const openTab = useOpenTab();
  return (
    <Outcome
      icon={successTitle ? CircleCheckIcon : LinkOffIcon}
      title={successTitle ?? t('invalidLink')}
      message={message}
      action={action ?? { label: t('openPersonalArea'), onPress: () => openTab('/personal') }}
    />
  );
}
