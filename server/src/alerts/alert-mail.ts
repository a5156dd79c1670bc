import { CATEGORY_LABELS, RIGHT_SOLD_LABELS, SUBTYPE_LABELS } from '@aste/domain/labels';
import type { Language } from '@aste/domain/language';
import { formatArea, formatEuro, formatNumber } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import { formatRomeDateTime } from '@aste/domain/rome-time';
import type { MailCard, MailContent } from '../mail/render-mail.ts';
import type { Services } from '../services.ts';
import type { PendingAlert } from './pending-alert.ts';
import { buildUnsubscribeUrls } from './unsubscribe.ts';

const TEXTS = {
  it: {
    subject: (name: string) => `Nuove aste per '${name}'`,
    heading: (count: number) => (count === 1 ? '1 nuova asta' : `${formatNumber(count, 'it')} nuove aste`),
    introduction: (name: string) => `Novità e ribassi per la tua ricerca “${name}”.`,
    remainder: (count: number) =>
      count === 1 ? 'C’è anche un’altra asta.' : `Ci sono altre ${formatNumber(count, 'it')} aste.`,
    startingPrice: 'Prezzo base',
    auction: 'Asta',
    offerDeadline: 'Termine offerte',
    timeZone: 'ora italiana',
    action: 'Apri le ricerche salvate',
    footnote: 'Ricevi questa e-mail perché hai attivato gli avvisi per questa ricerca. Fa fede l’avviso di vendita.',
    unsubscribe: 'Disattiva gli avvisi di questa ricerca',
  },
  en: {
    subject: (name: string) => `New auctions for '${name}'`,
    heading: (count: number) => (count === 1 ? '1 new auction' : `${formatNumber(count, 'en')} new auctions`),
    introduction: (name: string) => `New listings and price cuts for your search “${name}”.`,
    remainder: (count: number) => `And ${formatNumber(count, 'en')} more.`,
    startingPrice: 'Starting price',
    auction: 'Auction',
    offerDeadline: 'Offers close',
    timeZone: 'Italian time',
    action: 'Open saved searches',
    footnote: 'You receive this e-mail because alerts are on for this search. The sale notice is authoritative.',
    unsubscribe: 'Turn off alerts for this search',
  },
};

function buildLotCard(lot: PropertySummary, language: Language, publicUrl: string): MailCard {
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

export function composeAlertMail(
  services: Pick<Services, 'appSecret' | 'site'>,
  { search, recipient: { language }, propertyIds, listedLots }: PendingAlert,
): MailContent {
  const texts = TEXTS[language];
  const publicUrl = services.site.public_url;
  const unlistedCount = propertyIds.length - listedLots.length;
  return {
    subject: texts.subject(search.name),
    heading: texts.heading(propertyIds.length),
    paragraphs: [texts.introduction(search.name)],
    cards: listedLots.map((lot) => buildLotCard(lot, language, publicUrl)),
    closing: unlistedCount > 0 ? texts.remainder(unlistedCount) : undefined,
    action: { label: texts.action, url: `${publicUrl}/personal` },
    footnote: texts.footnote,
    unsubscribe: { label: texts.unsubscribe, ...buildUnsubscribeUrls(services, search.id) },
  };
}
