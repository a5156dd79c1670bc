import type { ImportField } from './import-fields.ts';
import { formatReason, type ImportIssue, type IssueCode } from './import-issues.ts';
import type { Language } from './language.ts';
import { formatEuro } from './numbers.ts';

/** The names that staff see. Imports understand each one as a header. */
export const FIELD_LABELS: Record<ImportField, Record<Language, string>> = {
  id: { it: 'Codice', en: 'Listing ID' },
  official_url: { it: 'Link ufficiale', en: 'Official link' },
  title: { it: 'Titolo', en: 'Title' },
  description: { it: 'Descrizione', en: 'Description' },
  category: { it: 'Categoria', en: 'Category' },
  subtype: { it: 'Tipologia', en: 'Property type' },
  city: { it: 'Comune', en: 'Town' },
  province: { it: 'Provincia', en: 'Province' },
  region: { it: 'Regione', en: 'Region' },
  town_code: { it: 'Codice ISTAT', en: 'ISTAT code' },
  address: { it: 'Indirizzo', en: 'Address' },
  lat: { it: 'Latitudine', en: 'Latitude' },
  lng: { it: 'Longitudine', en: 'Longitude' },
  coordinates: { it: 'Coordinate', en: 'Coordinates' },
  position: { it: 'Precisione della posizione', en: 'Position accuracy' },
  area_m2: { it: 'Superficie', en: 'Floor area' },
  area_ha: { it: 'Ettari', en: 'Hectares' },
  rooms: { it: 'Vani', en: 'Rooms' },
  occupancy: { it: 'Disponibilità', en: 'Occupancy' },
  right_sold: { it: 'Diritto venduto', en: 'Right sold' },
  ownership_share: { it: 'Quota', en: 'Ownership share' },
  appraised_value_eur: { it: 'Valore di stima', en: 'Appraised value' },
  court: { it: 'Tribunale', en: 'Court' },
  case_code: { it: 'Procedura', en: 'Case number' },
  case_year: { it: 'Anno della procedura', en: 'Case year' },
  case_register: { it: 'Registro', en: 'Case register' },
  lot_number: { it: 'Numero del lotto', en: 'Lot number' },
  photos: { it: 'Foto', en: 'Photos' },
  documents: { it: 'Documenti', en: 'Documents' },
  status: { it: 'Esito', en: 'Outcome' },
  auction_at: { it: 'Data della vendita', en: 'Auction date' },
  auction_time: { it: 'Ora della vendita', en: 'Auction time' },
  offer_deadline_at: { it: 'Termine offerte', en: 'Offer deadline' },
  offer_deadline_time: { it: 'Ora del termine', en: 'Deadline time' },
  starting_price_eur: { it: 'Prezzo base', en: 'Starting price' },
  minimum_offer_eur: { it: 'Offerta minima', en: 'Minimum offer' },
  minimum_raise_eur: { it: 'Rilancio minimo', en: 'Minimum raise' },
  sale_price_eur: { it: 'Prezzo di aggiudicazione', en: 'Sale price' },
  sale_type: { it: 'Tipo di vendita', en: 'Sale type' },
  sale_mode: { it: 'Modalità di vendita', en: 'Sale mode' },
  round_number: { it: 'Numero esperimento', en: 'Round number' },
  earlier_round_count: { it: 'Esperimenti precedenti', en: 'Earlier rounds' },
};

const AMOUNT_PARAMS = ['base', 'minimum_offer', 'appraisal'];

/** Replaces the texts that quote the API's field names or a command-line option. */
const STAFF_TEXTS: Partial<Record<IssueCode, Record<Language, string>>> = {
  missing_columns: {
    it: 'Servono almeno queste colonne: Codice (o Link ufficiale), Comune, Prezzo base e Data della vendita',
    en: 'These columns are needed: Listing ID (or Official link), Town, Starting price and Auction date',
  },
  sheet_ignored: {
    it: 'Il foglio è stato ignorato perché non ha le colonne necessarie',
    en: 'The sheet was ignored because it lacks the required columns',
  },
  invalid_encoding: {
    it: 'La codifica scelta non è quella del file. Per un CSV salvato con Excel prova «Windows (Excel)»',
    en: 'The file is not in the chosen encoding. For a CSV saved by Excel, try “Windows (Excel)”',
  },
};
const COMMAND_LINE_ADVICE = /\. [^.]*--confirm.*$/;

/** Explains an issue to staff, without its location. */
export function explainIssue(issue: ImportIssue, language: Language): string {
  const params = { ...issue.params };
  for (const name of AMOUNT_PARAMS) {
    if (typeof params[name] === 'number') params[name] = formatEuro(params[name], language);
  }
  const reason =
    STAFF_TEXTS[issue.code]?.[language] ?? formatReason(issue.code, params, language).replace(COMMAND_LINE_ADVICE, '');
  return issue.field ? `${FIELD_LABELS[issue.field][language]}: ${reason}` : reason;
}
