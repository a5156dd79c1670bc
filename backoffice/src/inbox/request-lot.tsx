import { getProperty } from '@aste/domain/api/catalogue';
import type { ReactNode } from 'react';
import { useApiQuery } from '../api/use-api-query.ts';
import { LotFacts, LotHeading } from '../catalogue/lot-summary.tsx';
import { useI18n } from '../i18n/use-i18n.ts';
import { LoadError, LoadingBar } from '../ui/query-state.tsx';
import { Section } from '../ui/section.tsx';

export function RequestLot({ id }: { id: string }): ReactNode {
  const { translate } = useI18n();
  const { data: lot, error, isPending } = useApiQuery(getProperty, { params: { id } });
  return (
    <Section title={translate('lots.lot')}>
      {isPending && <LoadingBar />}
      {error && <LoadError error={error} />}
      {lot && <LotHeading lot={lot} />}
      {lot && <LotFacts lot={lot} />}
    </Section>
  );
}
