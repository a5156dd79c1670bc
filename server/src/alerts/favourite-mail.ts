import type { Language } from '@aste/domain/language';
import { formatEuro } from '@aste/domain/numbers';
import type { PropertySummary } from '@aste/domain/property';
import type { FavouriteChange } from '../favourites/lot-state.ts';
import type { MailCard, MailContent } from '../mail/render-mail.ts';
import type { Services } from '../services.ts';
import { detectNews, type NewsKind } from './favourite-news.ts';
import { buildLotCard } from './lot-card.ts';
import { buildUnsubscribeUrls } from './unsubscribe.ts';

export interface ChangedLot {
  lot: PropertySummary;
  change: FavouriteChange;
}

const NEWS_LABELS: Record<NewsKind, Record<Language, string>> = {
  closing_within_2_days: { it: 'Le offerte chiudono entro 2 giorni', en: 'Offers close within 2 days' },
  closing_within_7_days: { it: 'Le offerte chiudono entro 7 giorni', en: 'Offers close within 7 days' },
  target_reached: { it: 'Prezzo obiettivo raggiunto', en: 'Target price reached' },
  cheaper: { it: 'Prezzo ribassato', en: 'Price cut' },
  new_round: { it: 'Nuova asta', en: 'New round' },
  resumed: { it: 'Di nuovo in vendita', en: 'Back on sale' },
  moved: { it: 'Date cambiate', en: 'Dates changed' },
  suspended: { it: 'Asta sospesa', en: 'Suspended' },
  withdrawn: { it: 'Asta revocata', en: 'Withdrawn' },
  sold: { it: 'Aggiudicato', en: 'Sold' },
};

const TEXTS = {
  it: {
    subject: (count: number) => `Novità su ${count} dei tuoi preferiti`,
    heading: 'Novità sui tuoi preferiti',
    previousPrice: 'era',
    unknownDeadline: 'Termine offerte: vedi l’avviso di vendita',
    action: 'Apri i preferiti',
    footnote: 'Ricevi questa e-mail solo quando c’è una novità su un tuo preferito. Fa fede l’avviso di vendita.',
    unsubscribe: 'Disattiva le e-mail sui preferiti',
  },
  en: {
    subject: (count: number) => `News on ${count} of your favourites`,
    heading: 'News on your favourites',
    previousPrice: 'was',
    unknownDeadline: 'Offers close: see the sale notice',
    action: 'Open favourites',
    footnote: 'You receive this e-mail only when there is news on a favourite. The sale notice is authoritative.',
    unsubscribe: 'Turn off e-mails about favourites',
  },
};

function buildNewsCard({ lot, change }: ChangedLot, language: Language, publicUrl: string): MailCard {
  const texts = TEXTS[language];
  const news = detectNews(change);
  const card = buildLotCard(lot, language, publicUrl);

  card.headline = news.map((kind) => NEWS_LABELS[kind][language]).join(' · ');
  if (change.known_state && news.includes('cheaper')) {
    card.priceLabel += ` (${texts.previousPrice} ${formatEuro(change.known_state.starting_price_eur, language)})`;
  }
  if (lot.status === 'scheduled' && lot.offer_deadline_at === null) card.details.push(texts.unknownDeadline);
  return card;
}

function getDueTime({ change: { state } }: ChangedLot): number {
  return state.offer_deadline_at_ms ?? state.auction_at_ms;
}

/** Lists every lot, soonest first. Unlike a search alert it omits none, because the app keeps no list of news. */
export function composeFavouritesMail(
  services: Pick<Services, 'appSecret' | 'site'>,
  { id: userId, language }: { id: string; language: Language },
  changedLots: ChangedLot[],
): MailContent {
  const texts = TEXTS[language];
  const cards = changedLots
    .toSorted((first, second) => getDueTime(first) - getDueTime(second))
    .map((changedLot) => buildNewsCard(changedLot, language, services.site.public_url));
  const onlyCard = cards.length === 1 ? cards[0] : undefined;
  return {
    subject: onlyCard ? `${onlyCard.headline}: ${onlyCard.link.label}` : texts.subject(cards.length),
    heading: texts.heading,
    paragraphs: [],
    cards,
    action: { label: texts.action, url: `${services.site.public_url}/personal` },
    footnote: texts.footnote,
    unsubscribe: { label: texts.unsubscribe, ...buildUnsubscribeUrls(services, 'unsubscribe_favourites', userId) },
  };
}
