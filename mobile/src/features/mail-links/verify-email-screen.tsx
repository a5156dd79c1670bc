import { useEffect, type ReactNode } from 'react';
import { getErrorStatus } from '../../api/api-error.ts';
import { useTexts } from '../../i18n/texts.ts';
import { LoadingRegion } from '../../ui/loading-region.tsx';
import { ErrorOutcome } from '../../ui/outcome.tsx';
import { PageScreen } from '../../ui/page-screen.tsx';
import { SkeletonLines } from '../../ui/skeleton-lines.tsx';
import { LinkOutcome } from './link-outcome.tsx';
import { useVerifyEmailMutation } from './mail-links-api.ts';
import { mailLinkTexts } from './texts.ts';
import { useLinkToken } from './use-link-token.ts';

export function VerifyEmailScreen(): ReactNode {
  const { t } = useTexts(mailLinkTexts);
  const token = useLinkToken();
  const [verifyEmail, { isSuccess, error }] = useVerifyEmailMutation();
  useEffect(() => void verifyEmail(token), [token, verifyEmail]);

  function renderContent() {
    if (isSuccess) return <LinkOutcome successTitle={t('verified')} message={t('verifiedHint')} />;
    if (getErrorStatus(error) === 400) return <LinkOutcome message={t('verifyAgain')} />;
    if (error) return <ErrorOutcome error={error} onRetry={() => void verifyEmail(token)} />;
    return (
      <LoadingRegion>
        <SkeletonLines widths={['60%', '90%']} />
      </LoadingRegion>
    );
  }

  return <PageScreen title={t('verifyTitle')}>{renderContent()}</PageScreen>;
}
