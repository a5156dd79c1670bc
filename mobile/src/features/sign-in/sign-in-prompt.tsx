import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { Outcome } from '../../ui/outcome.tsx';
import { signInTexts } from './texts.ts';

/** What a visitor sees in place of a screen that needs an account. */
export function SignInPrompt({ title, message }: { title?: string; message?: string }): ReactNode {
  const { t } = useTexts(signInTexts);
  return (
    <Outcome
      icon={UserRoundIcon}
      title={title ?? t('general')}
      message={message ?? t('benefits')}
      action={{ label: t('title'), href: '/sign-in' }}
    />
  );
}
