import type { RoundInput } from '@aste/domain/api/staff/lot-input';
import { ROME_TIME_ZONE } from '@aste/domain/rome-time';
import { Temporal } from 'temporal-polyfill';
import type { SaleFacts } from '../../import/listing.ts';

type RoundColumns = Omit<SaleFacts, 'status' | 'sale_price_eur' | 'documents'>;

function toInstant(day: string, time: string | null): string {
  const romeTime = Temporal.PlainDateTime.from(`${day}T${time ?? '00:00'}`).toZonedDateTime(ROME_TIME_ZONE);
  return new Date(romeTime.epochMilliseconds).toISOString();
}

function toWallTime(instant: string, hasTime: boolean): { day: string; time: string | null } {
  const romeTime = Temporal.Instant.from(instant).toZonedDateTimeISO(ROME_TIME_ZONE);
  return {
    day: romeTime.toPlainDate().toString(),
    time: hasTime ? romeTime.toPlainTime().toString({ smallestUnit: 'minute' }) : null,
  };
}

export function toRoundColumns({
  sale_day,
  sale_time,
  deadline_day,
  deadline_time,
  ...terms
}: RoundInput): RoundColumns {
  return {
    ...terms,
    auction_at: toInstant(sale_day, sale_time),
    auction_has_time: sale_time !== null,
    offer_deadline_at: deadline_day && toInstant(deadline_day, deadline_time),
    offer_deadline_has_time: deadline_time !== null,
  };
}

export function toRoundInput(columns: RoundColumns): RoundInput {
  const sale = toWallTime(columns.auction_at, columns.auction_has_time);
  const deadline = columns.offer_deadline_at
    ? toWallTime(columns.offer_deadline_at, columns.offer_deadline_has_time)
    : null;
  return {
    ...columns,
    sale_day: sale.day,
    sale_time: sale.time,
    deadline_day: deadline?.day ?? null,
    deadline_time: deadline?.time ?? null,
  };
}
