import type { ReactNode } from 'react';
import { NETWORK_ERROR } from '../api/send-request.ts';
import { useDateFormatter } from '../clock/use-date-formatter.ts';
import { useTexts } from '../i18n/texts.ts';
import { Notice } from '../ui/notice.tsx';
import { RetryRow } from '../ui/retry-row.tsx';
import { offlineTexts } from './texts.ts';
import { useIsOnline } from './use-is-online.ts';

/** Dates a sheet that comes from the cache. Online, that means that the server did not answer. */
export function SavedCopyNotice({ syncedAt, onRetry }: { syncedAt: string; onRetry: () => void }): ReactNode {
  const { t } = useTexts(offlineTexts);
  const formatDate = useDateFormatter();
  const isOnline = useIsOnline();
  return (
    <>
      <Notice title={t('savedCopy', { date: formatDate(syncedAt, true) })} message={t('savedCopyHint')} />
      {isOnline && <RetryRow error={NETWORK_ERROR} onRetry={onRetry} />}
    </>
  );
}
