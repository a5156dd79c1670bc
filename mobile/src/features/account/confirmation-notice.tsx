import { resendVerification } from '@aste/domain/api/auth';
import { useTransition, type ReactNode } from 'react';
import { callApi } from '../../api/call-api.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useIsOnline } from '../../offline/use-is-online.ts';
import { useAccount } from '../../session/use-account.ts';
import { useAppDispatch } from '../../store/thunk.ts';
import { Notice } from '../../ui/notice.tsx';
import { useErrorToast, useToast } from '../../ui/toast.tsx';
import { accountTexts } from './texts.ts';

/** Says that alerts wait for a confirmed address. It renders nothing once the address is confirmed, or offline. */
export function ConfirmationNotice(): ReactNode {
  const { t } = useTexts(accountTexts);
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const account = useAccount();
  const isOnline = useIsOnline();
  const [isSending, startSending] = useTransition();
  if (!account || account.email_verified_at || !isOnline) return null;

  async function resendLink() {
    const { error } = await dispatch(callApi(resendVerification, {}));
    if (error) showError(error);
    else showToast(t('resent'));
  }

  const action = { label: t('resend'), disabled: isSending, onPress: () => startSending(resendLink) };
  return <Notice title={t('confirmTitle')} message={t('confirmHint', { email: account.email })} action={action} />;
}
