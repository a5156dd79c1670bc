import BellOffIcon from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { getErrorStatus } from '../../api/api-error.ts';
import { useTexts } from '../../i18n/texts.ts';
import { ErrorOutcome, Outcome } from '../../ui/outcome.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { LinkOutcome } from './link-outcome.tsx';
import { useUnsubscribeMutation } from './mail-links-api.ts';
import { mailLinkTexts } from './texts.ts';
import { useLinkToken } from './use-link-token.ts';

export function UnsubscribeScreen(): ReactNode {
  const token = useLinkToken();
  return <UnsubscribeForm key={token} token={token} />;
}

/** Waits for a press, because mail scanners open links and run their scripts. */
function UnsubscribeForm({ token }: { token: string }) {
  const { t } = useTexts(mailLinkTexts);
  const [unsubscribe, { data, error, isLoading }] = useUnsubscribeMutation();
  const action = { label: t('unsubscribe'), disabled: isLoading, onPress: () => void unsubscribe(token) };

  function renderContent() {
    if (data) {
      const title = data.name === null ? t('alreadyOff') : t('unsubscribed', { name: data.name });
      return <LinkOutcome successTitle={title} message={t('manageAlerts')} />;
    }
    if (!token || getErrorStatus(error) === 400) return <LinkOutcome message={t('manageAlerts')} />;
    if (error) return <ErrorOutcome error={error} onRetry={action.onPress} />;
    return (
      <Outcome icon={BellOffIcon} title={t('unsubscribeQuestion')} message={t('unsubscribeHint')} action={action} />
    );
  }

  return <PageScreen title={t('unsubscribeTitle')}>{renderContent()}</PageScreen>;
}
