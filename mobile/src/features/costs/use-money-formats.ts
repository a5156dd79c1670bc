import { convertToEuros } from '@aste/domain/costs/cents';
import { formatEuro, formatEuroWithCents } from '@aste/domain/numbers';
import { commonTexts } from '../../i18n/common-texts.ts';
import { useTexts } from '../../i18n/texts.ts';

/** `formatColumnAmount` always has two decimals, so that amounts line up in a column. */
export function useMoneyFormats(): Record<'formatAmount' | 'formatColumnAmount', (cents: number) => string> {
  const { language } = useTexts(commonTexts);
  return {
    formatAmount: (cents) => formatEuro(convertToEuros(cents), language),
    formatColumnAmount: (cents) => formatEuroWithCents(convertToEuros(cents), language).replace('-', '−'),
  };
}
