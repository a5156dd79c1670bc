import type { RoundInput } from '@aste/domain/api/staff/lot-input';
import { formatRomeTime, getRomeDay, ROME_TIME_ZONE } from '@aste/domain/rome-time';
import { Temporal } from 'temporal-polyfill';
import type { SaleFacts } from '../../import/listing.ts';

type RoundColumns = Omit<SaleFacts, 'status' | 'sale_price_eur' | 'documents'>;

function toInstant(day: string, time: string | null): string {
  const romeTime = Temporal.PlainDateTime.from(`${day}T${time ?? '00:00'}`).toZonedDateTime(ROME_TIME_ZONE);
  return new Date(romeTime.epochMilliseconds).toISOString();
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
  const { auction_at: saleAt, offer_deadline_at: deadlineAt } = columns;
  return {
    ...columns,
    sale_day: getRomeDay(saleAt),
    sale_time: columns.auction_has_time ? formatRomeTime(saleAt, 'en') : null,
    deadline_day: deadlineAt && getRomeDay(deadlineAt),
    deadline_time: deadlineAt && columns.offer_deadline_has_time ? formatRomeTime(deadlineAt, 'en') : null,
  };
}
