import { formatNumber } from '@aste/domain/numbers';
import type { MailContent } from '../mail/render-mail.ts';
import type { Services } from '../services.ts';
import { buildLotCard } from './lot-card.ts';
import type { PendingAlert } from './pending-alert.ts';
import { buildUnsubscribeUrls } from './unsubscribe.ts';

const TEXTS = {
  it: {
    subject: (name: string) => `Nuove aste per '${name}'`,
    heading: (count: number) => (count === 1 ? '1 nuova asta' : `${formatNumber(count, 'it')} nuove aste`),
    introduction: (name: string) => `Novità e ribassi per la tua ricerca “${name}”.`,
    remainder: (count: number) =>
      count === 1 ? 'C’è anche un’altra asta.' : `Ci sono altre ${formatNumber(count, 'it')} aste.`,
    action: 'Apri le ricerche salvate',
    footnote: 'Ricevi questa e-mail perché hai attivato gli avvisi per questa ricerca. Fa fede l’avviso di vendita.',
    unsubscribe: 'Disattiva gli avvisi di questa ricerca',
  },
  en: {
    subject: (name: string) => `New auctions for '${name}'`,
    heading: (count: number) => (count === 1 ? '1 new auction' : `${formatNumber(count, 'en')} new auctions`),
    introduction: (name: string) => `New listings and price cuts for your search “${name}”.`,
    remainder: (count: number) => `And ${formatNumber(count, 'en')} more.`,
    action: 'Open saved searches',
    footnote: 'You receive this e-mail because alerts are on for this search. The sale notice is authoritative.',
    unsubscribe: 'Turn off alerts for this search',
  },
};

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
    unsubscribe: { label: texts.unsubscribe, ...buildUnsubscribeUrls(services, 'unsubscribe_search', search.id) },
  };
}
