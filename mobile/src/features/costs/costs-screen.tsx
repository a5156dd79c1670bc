import type { Property } from '@aste/domain/property';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n/texts.ts';
import { PageScreen } from '../../ui/page-screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { formatLotSubtitle, LotPage } from '../lot/lot-page.tsx';
import { Assumptions } from './assumptions.tsx';
import { evaluateBudget } from './budget.ts';
import { HighestOffer } from './highest-offer.tsx';
import { LotNotices } from './lot-notices.tsx';
import { SaveLimitButton } from './save-limit-button.tsx';
import { costTexts } from './texts.ts';
import { TrueCost } from './true-cost.tsx';
import { useCostForm } from './use-cost-form.ts';

const TABS = ['trueCost', 'highestOffer'] as const;

export function CostsScreen(): ReactNode {
  const { t } = useTexts(costTexts);
  return <LotPage title={t('title')} Content={Calculator} />;
}

function Calculator({ lot }: { lot: Property }) {
  const { t } = useTexts(costTexts);
  const params = useLocalSearchParams<{ tab?: string }>();
  const [tab, setTab] = useState(TABS.find((name) => name === params.tab) ?? TABS[0]);
  const form = useCostForm(lot);
  const result = tab === 'highestOffer' ? evaluateBudget(form) : null;
  const canSaveLimit = result !== null && result.spareCashCents >= 0;

  return (
    <PageScreen
      title={t('title')}
      subtitle={formatLotSubtitle(lot)}
      footer={canSaveLimit && <SaveLimitButton lotId={lot.id} limitCents={result.estimate.offerCents} />}
    >
      <SegmentedControl
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChange={setTab}
      />
      <LotNotices lot={lot} />
      {tab === 'trueCost' ? <TrueCost form={form} /> : <HighestOffer form={form} result={result} />}
      <Assumptions form={form} />
    </PageScreen>
  );
}
