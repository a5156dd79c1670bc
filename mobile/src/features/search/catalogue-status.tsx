import type { ReactNode } from 'react';
import { useClientConfig } from '../../api/client-config.ts';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts } from '../../i18n/texts.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { Text } from '../../ui/text.tsx';
import { searchTexts } from './texts.ts';

/** Says whether the catalogue is demo data, and when it was last refreshed. */
export function CatalogueStatus({ hasTimeZone }: { hasTimeZone?: boolean }): ReactNode {
  const { t } = useTexts(searchTexts);
  const formatDate = useDateFormatter();
  const config = useClientConfig();
  const status = joinFacts([
    hasTimeZone && t('timeZone'),
    config?.is_demo && t('demoData'),
    config?.catalogue_refreshed_at && t('refreshedAt', { date: formatDate(config.catalogue_refreshed_at, true) }),
  ]);
  if (!status) return null;
  return (
    <Text variant="caption" color="muted">
      {status}
    </Text>
  );
}
