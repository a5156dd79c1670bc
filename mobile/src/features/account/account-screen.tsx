import LogOutIcon from 'lucide-react-native/icons/log-out';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { useOpenTab } from '../../navigation/use-open-tab.ts';
import { flushFavouriteQueue } from '../../offline/favourite-queue.ts';
import { OfflineHint } from '../../offline/offline-hint.tsx';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { signOut } from '../../session/session-thunks.ts';
import { useAccount } from '../../session/use-account.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Card } from '../../ui/card.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { useErrorToast } from '../../ui/toast.tsx';
import { SignInPrompt } from '../sign-in/sign-in-prompt.tsx';
import { WatchSettings } from '../watching/watch-settings.tsx';
import { AccountSettings } from './account-settings.tsx';
import { ConfirmationNotice } from './confirmation-notice.tsx';
import { GeneralSettings } from './general-settings.tsx';
import { SessionList } from './session-list.tsx';
import { accountTexts } from './texts.ts';

export function AccountScreen(): ReactNode {
  const { t } = useTexts(accountTexts);
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const showError = useErrorToast();
  const account = useAccount();
  const isOnline = useIsOnline();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function signOutAndLeave() {
    setIsSigningOut(true);
    // Signing out deletes the queue. A heart that the server cannot take must not keep the user signed in.
    await dispatch(flushFavouriteQueue());
    const error = await dispatch(signOut());
    setIsSigningOut(false);
    if (error) showError(error);
    else openTab('/personal');
  }

  return (
    <PageScreen title={t('title')} background="canvas">
      <ConfirmationNotice />
      {account && <OfflineHint message={t('offline')} />}
      {account ? <AccountSettings account={account} /> : <SignInPrompt />}
      {account && <WatchSettings userId={account.id} />}
      <GeneralSettings />
      {account && <SessionList userId={account.id} />}
      {account && (
        <Card>
          <MenuRow
            label={t('signOut')}
            icon={LogOutIcon}
            disabled={!isOnline || isSigningOut}
            onPress={() => void signOutAndLeave()}
          />
          <MenuRow
            label={t('deleteAccount')}
            icon={TrashIcon}
            href="/delete-account"
            disabled={!isOnline}
            isDestructive
          />
        </Card>
      )}
    </PageScreen>
  );
}
