import { Button, LinearProgress, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { useRefresh } from 'react-admin';
import { useI18n } from '../i18n/use-i18n.ts';
import { Notice } from './notice.tsx';
import { Page } from './page.tsx';

export function LoadingBar(): ReactNode {
  return <LinearProgress aria-label={useI18n().translate('common.loading')} sx={{ borderRadius: 1 }} />;
}

export function LoadError({ error }: { error: unknown }): ReactNode {
  const { translate, explainError } = useI18n();
  const refresh = useRefresh();
  return (
    <Stack spacing={2} alignItems="start">
      <Notice tone="error">{explainError(error)}</Notice>
      <Button variant="outlined" onClick={refresh}>
        {translate('common.retry')}
      </Button>
    </Stack>
  );
}

/** Stands for a page whose record has not loaded. */
export function PendingPage({ error }: { error: unknown }): ReactNode {
  const { translate } = useI18n();
  if (!error) return <LoadingBar />;
  return (
    <Page title={translate('common.unavailable')}>
      <LoadError error={error} />
    </Page>
  );
}
