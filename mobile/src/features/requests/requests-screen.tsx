import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { useAccount } from '../../session/use-account.ts';
import { PageScreen } from '../../ui/page-screen.tsx';
import { SignInPrompt } from '../sign-in/sign-in-prompt.tsx';
import { RequestList } from './request-list.tsx';
import { requestTexts } from './texts.ts';

export function RequestsScreen(): ReactNode {
  const { t } = useTexts(requestTexts);
  const account = useAccount();
  return (
    <PageScreen title={t('title')} background="canvas" isScrollable={!account}>
      {account ? (
        <RequestList userId={account.id} />
      ) : (
        <SignInPrompt title={t('signInTitle')} message={t('signInHint')} />
      )}
    </PageScreen>
  );
}
