import { useRouter } from 'expo-router';
import BellPlusIcon from 'lucide-react-native/icons/bell-plus';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useAccount } from '../../session/use-account.ts';
import { useRequestSignIn } from '../../session/use-intent.ts';
import { Button } from '../../ui/button.tsx';
import { savedSearchTexts } from './texts.ts';

/** Returns the function that offers to save the current search, after a sign-in if needed. */
export function useSaveSearchAction(): () => void {
  const router = useRouter();
  const account = useAccount();
  const requestSignIn = useRequestSignIn();
  const openForm = () => router.navigate('/save-search');
  return account ? openForm : () => requestSignIn({ type: 'saveSearch' });
}

export function SaveSearchButton({ disabled, onPress }: { disabled?: boolean; onPress: () => void }): ReactNode {
  const { t } = useTexts(savedSearchTexts);
  const isOnline = useIsOnline();
  return (
    <Button
      label={t('saveSearch')}
      icon={BellPlusIcon}
      variant="text"
      disabled={disabled || !isOnline}
      onPress={onPress}
    />
  );
}
