import { calculateBalance, calculateDeposit } from '@aste/domain/costs/offer';
import { RATES } from '@aste/domain/costs/rates';
import type { PlanStep } from '@aste/domain/plan';
import type { PropertySummary } from '@aste/domain/property';
import { formatRomeTime } from '@aste/domain/rome-time';
import { useTexts } from '../../i18n/texts.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { useMoneyFormats } from '../costs/use-money-formats.ts';
import { planTexts } from './texts.ts';

/** Returns a function that describes a step with the times of `lot` and the amounts of an offer of `offerCents`. */
export function useStepHints(lot: PropertySummary, offerCents: number): (step: PlanStep) => string {
  const { t, language } = useTexts(planTexts);
  const { formatAmount } = useMoneyFormats();
  const amounts = {
    offer: formatAmount(offerCents),
    deposit: formatAmount(calculateDeposit(offerCents)),
    balance: formatAmount(calculateBalance(offerCents, offerCents)),
    stamp: formatAmount(RATES.offerStampCents),
  };

  function describeTime(step: 'offer' | 'auction', instant: string | null, hasTime: boolean): string {
    return instant && hasTime ? t(`${step}Time`, { time: formatRomeTime(instant, language) }) : t('unknownTime');
  }

  return (step) =>
    joinFacts([
      step === 'offer' && describeTime(step, lot.offer_deadline_at, lot.offer_deadline_has_time),
      step === 'auction' && describeTime(step, lot.auction_at, lot.auction_has_time),
      t(`${step}Hint`, amounts),
    ]);
}
