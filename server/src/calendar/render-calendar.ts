import { STATUS_LABELS } from '@aste/domain/labels';
import type { Language } from '@aste/domain/language';
import type { PropertySummary } from '@aste/domain/property';
import { getRomeDay } from '@aste/domain/rome-time';
import { ICalCalendar, ICalEventStatus, type ICalEventData } from 'ical-generator';
import { buildLotCard } from '../alerts/lot-card.ts';

const REFRESH_INTERVAL_SECONDS = 6 * 3600;
const REMINDER_SECONDS = 24 * 3600;
const SALE_DURATION_MS = 3_600_000;

const TEXTS = {
  it: { name: 'Aste preferite', deadline: 'Termine offerte', auction: 'Asta', caveat: 'Fa fede l’avviso di vendita.' },
  en: {
    name: 'Favourite auctions',
    deadline: 'Offer deadline',
    auction: 'Auction',
    caveat: 'The sale notice prevails.',
  },
};

function buildLotEvents(lot: PropertySummary, language: Language, publicUrl: string): ICalEventData[] {
  const texts = TEXTS[language];
  const { link, priceLabel, price, details } = buildLotCard(lot, language, publicUrl);
  const isScheduled = lot.status === 'scheduled';
  const isCancelled = lot.status === 'withdrawn' || lot.status === 'suspended';
  const statusPrefix = isScheduled ? '' : `[${STATUS_LABELS[lot.status][language]}] `;

  function buildEvent(kind: 'deadline' | 'auction', instant: string, hasTime: boolean): ICalEventData {
    return {
      // The id holds neither date nor round, so a calendar moves the event instead of adding another.
      id: `${lot.id}-${kind}`,
      // A calendar applies a change only if the sequence has grown.
      sequence: Math.max(0, Math.floor((Date.parse(lot.updated_at) - Date.parse(lot.created_at)) / 1000)),
      stamp: new Date(lot.updated_at),
      summary: `${statusPrefix}${texts[kind]}: ${link.label}`,
      description: [`${priceLabel}: ${price}`, ...details, texts.caveat, link.url].join('\n'),
      url: link.url,
      status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      allDay: !hasTime,
      start: new Date(hasTime ? instant : getRomeDay(instant)),
      end: hasTime && kind === 'auction' ? new Date(Date.parse(instant) + SALE_DURATION_MS) : null,
      alarms: isScheduled ? [{ trigger: REMINDER_SECONDS }] : [],
    };
  }

  const saleEvent = buildEvent('auction', lot.auction_at, lot.auction_has_time);
  if (lot.offer_deadline_at === null) return [saleEvent];
  return [buildEvent('deadline', lot.offer_deadline_at, lot.offer_deadline_has_time), saleEvent];
}

/** Renders public facts only. Notes and limits stay out, because a calendar is often shared. */
export function renderCalendar(lots: PropertySummary[], language: Language, publicUrl: string): string {
  return new ICalCalendar({
    name: TEXTS[language].name,
    prodId: { company: 'Aste', product: 'Aste', language: language.toUpperCase() },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: lots.flatMap((lot) => buildLotEvents(lot, language, publicUrl)),
  }).toString();
}
