import type { PropertySummary } from '@aste/domain/property';
import { getRomeDay } from '@aste/domain/rome-time';
import type { CalendarEvent } from '../../device/device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { joinFacts } from '../../ui/join-facts.ts';
import { formatHeadline } from '../lot/lot-format.ts';
import { useAreOffersClosed } from '../lot/use-countdown.ts';
import { propertyTexts } from './texts.ts';
import { useSharedLink } from './use-shared-link.ts';

const SALE_DURATION_MS = 3_600_000;
const REMINDER_MINUTES = 24 * 60;

/** Returns the events for the offer deadline, when it is stated and still ahead, and for the sale. */
export function useCalendarEvents(lot: PropertySummary): CalendarEvent[] {
  const { t, language } = useTexts(propertyTexts);
  const { text, url } = useSharedLink(lot);
  const areOffersClosed = useAreOffersClosed(lot);

  function createEvent(kind: 'auction' | 'offerDeadline', instant: string, hasTime: boolean): CalendarEvent {
    const hasDuration = hasTime && kind === 'auction';
    return {
      id: `${lot.id}-${kind}-${getRomeDay(instant)}`,
      title: `${t(kind)}: ${formatHeadline(lot, language)}`,
      notes: [joinFacts([text, lot.court, lot.case_code]), t('calendarNote'), url].join('\n'),
      url,
      isAllDay: !hasTime,
      start: hasTime ? instant : getRomeDay(instant),
      end: hasDuration ? new Date(Date.parse(instant) + SALE_DURATION_MS).toISOString() : undefined,
      reminderMinutes: REMINDER_MINUTES,
    };
  }

  const saleEvent = createEvent('auction', lot.auction_at, lot.auction_has_time);
  if (lot.offer_deadline_at === null || areOffersClosed) return [saleEvent];
  return [createEvent('offerDeadline', lot.offer_deadline_at, lot.offer_deadline_has_time), saleEvent];
}
