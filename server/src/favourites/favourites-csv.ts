import type { Favourite } from '@aste/domain/api/favourites';
import { OCCUPANCY_LABELS, RIGHT_SOLD_LABELS, STATUS_LABELS } from '@aste/domain/labels';
import type { Language } from '@aste/domain/language';
import { formatRomeTime, getRomeDay } from '@aste/domain/rome-time';

const HEADERS = {
  title: { it: 'Titolo', en: 'Title' },
  city: { it: 'Comune', en: 'Town' },
  province: { it: 'Provincia', en: 'Province' },
  status: { it: 'Stato', en: 'Status' },
  offer_deadline_at: { it: 'Termine offerte (ora italiana)', en: 'Offer deadline (Rome time)' },
  auction_at: { it: 'Asta (ora italiana)', en: 'Auction (Rome time)' },
  starting_price_eur: { it: 'Prezzo base (€)', en: 'Starting price (€)' },
  minimum_offer_eur: { it: 'Offerta minima (€)', en: 'Minimum offer (€)' },
  appraised_value_eur: { it: 'Valore di stima (€)', en: 'Appraised value (€)' },
  area_m2: { it: 'Superficie (m²)', en: 'Floor area (m²)' },
  right_sold: { it: 'Diritto in vendita', en: 'Right sold' },
  occupancy: { it: 'Occupazione', en: 'Occupancy' },
  court: { it: 'Tribunale', en: 'Court' },
  case_code: { it: 'Procedura', en: 'Case code' },
  target_price_eur: { it: 'Prezzo obiettivo (€)', en: 'Target price (€)' },
  offer_limit_eur: { it: 'Il tuo limite (€)', en: 'Your limit (€)' },
  note: { it: 'Nota', en: 'Note' },
  url: { it: 'Link', en: 'Link' },
};
const COLUMNS = Object.keys(HEADERS) as (keyof typeof HEADERS)[];

/** Returns "2027-03-16 13:00" or "2027-03-16", which a spreadsheet reads as a date in every locale. */
function formatDateCell(instant: string, hasTime: boolean): string {
  return hasTime ? `${getRomeDay(instant)} ${formatRomeTime(instant, 'en')}` : getRomeDay(instant);
}

/** Returns a header row, and one row per favourite. */
export function buildFavouriteRows(favourites: Favourite[], language: Language, publicUrl: string): unknown[][] {
  const rows = favourites.map(({ property: lot, ...details }) => {
    const cells = {
      ...lot,
      ...details,
      status: STATUS_LABELS[lot.status][language],
      offer_deadline_at: lot.offer_deadline_at && formatDateCell(lot.offer_deadline_at, lot.offer_deadline_has_time),
      auction_at: formatDateCell(lot.auction_at, lot.auction_has_time),
      right_sold: lot.right_sold && RIGHT_SOLD_LABELS[lot.right_sold][language],
      occupancy: lot.occupancy && OCCUPANCY_LABELS[lot.occupancy][language],
      url: `${publicUrl}/property/${lot.id}`,
    };
    return COLUMNS.map((column) => cells[column]);
  });
  return [COLUMNS.map((column) => HEADERS[column][language]), ...rows];
}
