import { STATUS_LABELS } from '@aste/domain/labels';
import { formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import { formatRomeDateTime } from '@aste/domain/rome-time';
import { useClientConfig } from '../../api/client-config.ts';
import type { SharedLink } from '../../device/device.ts';
import { useDevice } from '../../device/use-device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { formatHeadline, getLotPath } from '../lot/lot-format.ts';
import { propertyTexts } from './texts.ts';

/** Returns the public URL of `lot`, with a one-line summary. */
export function useSharedLink(lot: PropertySummary): SharedLink {
  const { t, language } = useTexts(propertyTexts);
  const { apiUrl } = useDevice();
  const origin = useClientConfig()?.public_url ?? apiUrl;
  const date = formatRomeDateTime(lot.auction_at, { language, style: 'short', hasTime: lot.auction_has_time });
  return {
    title: lot.title,
    url: origin + getLotPath(lot),
    text: joinFacts([
      formatHeadline(lot, language),
      `${t('startingPrice')} ${formatEuro(lot.starting_price_eur, language)}`,
      lot.status === 'scheduled' ? t('auctionOn', { date }) : STATUS_LABELS[lot.status][language],
    ]),
  };
}
