import type { ReactNode } from 'react';
import { useClientConfig } from '../../api/client-config.ts';
import { useDateFormatter } from '../../clock/use-date-formatter.ts';
import { useTexts } from '../../i18n/texts.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { useBreakpoints } from '../../ui/layout.ts';
import { Text } from '../../ui/text.tsx';
import { searchTexts } from './texts.ts';

/** Says whether the catalogue is demo data, and when it was last refreshed. */
export function CatalogueStatus(): ReactNode {
  const { t } = useTexts(searchTexts);
  const formatDate = useDateFormatter();
  const config = useClientConfig();
  const { isDesktop } = useBreakpoints();
  const status = joinFacts([
    // The narrow cards of a desktop have no room for it.
    isDesktop && t('timeZone'),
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
