import { CATEGORY_LABELS, RIGHT_SOLD_LABELS, SUBTYPE_LABELS } from '@aste/domain/labels';
import type { Language } from '@aste/domain/language';
import { formatArea, formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import { formatRomeDateTime } from '@aste/domain/rome-time';
import type { MailCard } from '../mail/render-mail.ts';

const TEXTS = {
  it: { startingPrice: 'Prezzo base', auction: 'Asta', offerDeadline: 'Termine offerte', timeZone: 'ora italiana' },
  en: { startingPrice: 'Starting price', auction: 'Auction', offerDeadline: 'Offers close', timeZone: 'Italian time' },
};

export function buildLotCard(lot: PropertySummary, language: Language, publicUrl: string): MailCard {
  const texts = TEXTS[language];
  function formatEvent(label: string, instant: string, hasTime: boolean): string {
    const text = `${label}: ${formatRomeDateTime(instant, { language, style: 'short', hasTime })}`;
    return hasTime ? `${text} · ${texts.timeZone}` : text;
  }

  const facts = [CATEGORY_LABELS[lot.category ?? 'other'][language]];
  if (lot.area_m2) facts.push(formatArea(lot.area_m2, language));
  // The price of a share or of bare ownership would mislead without this.
  if (lot.right_sold && lot.right_sold !== 'whole') facts.push(RIGHT_SOLD_LABELS[lot.right_sold][language]);

  const details = [facts.join(' · '), formatEvent(texts.auction, lot.auction_at, lot.auction_has_time)];
  if (lot.offer_deadline_at) {
    details.push(formatEvent(texts.offerDeadline, lot.offer_deadline_at, lot.offer_deadline_has_time));
  }

  return {
    link: {
      label: `${SUBTYPE_LABELS[lot.subtype ?? 'other'][language]} · ${lot.city} (${lot.province})`,
      url: `${publicUrl}/property/${lot.id}`,
    },
    priceLabel: texts.startingPrice,
    price: formatEuro(lot.starting_price_eur, language),
    details,
  };
}
