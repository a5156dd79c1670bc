import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n.ts';
import { Page } from './page.tsx';

export function NotFoundPage(): ReactNode {
  const { translate } = useI18n();
  return <Page title={translate('common.unavailable')} subtitle={translate('error.not_found')} backTo="/" />;
}
