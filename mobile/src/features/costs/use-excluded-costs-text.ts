import { EXTRA_COSTS, type CostAssumptions } from '@aste/domain/costs/estimate';
import { useTexts } from '../../i18n/texts.ts';
import { fieldTexts } from './field-texts.ts';

/** Names the user's own costs that a total leaves out because they are unknown. */
export function useExcludedCostsText({ extraCents }: CostAssumptions): string | undefined {
  const { t } = useTexts(fieldTexts);
  const names = EXTRA_COSTS.filter((name) => extraCents[name] === undefined).map((name) => t(name).toLowerCase());
  return names.length > 0 ? t('excluded', { costs: names.join(', ') }) : undefined;
}
