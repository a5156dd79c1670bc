import { IMPORT_FIELDS } from '@aste/domain/import-fields';
import {
  OCCUPANCY_LABELS,
  RIGHT_SOLD_LABELS,
  SALE_MODE_LABELS,
  SALE_TYPE_LABELS,
  STATUS_LABELS,
  SUBTYPE_LABELS,
} from '@aste/domain/labels';
import { listTowns } from '@aste/domain/places/place-list';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeRow } from '../../src/import/normalize/normalize-row.ts';
import { previewListing } from '../../src/import/preview-listing.ts';
import { createRow } from './import-context.ts';

const NOW = new Date('2027-02-15T08:00:00Z');

function normalizeFields(fields) {
  return normalizeRow({ values: createRow(fields) }, NOW);
}

function readListing(fields) {
  return previewListing(normalizeFields(fields).listing, {});
}

test.each([
  [{ city: 'Livo', region: 'Lombardia' }, { province: 'CO' }],
  [{ city: 'Avegno (GE)' }, { city: 'Avegno', province: 'GE' }],
  [{ city: 'Livo', province: 'Trento' }, { province: 'TN' }],
  [{ city: 'None', province: 'n.d.' }, { city: 'None' }],
  [{ city: 'Portici', province: 'NA' }, { province: 'NA' }],
  [{ city: 'Cantù fraz. Inventata' }, { city: 'Cantù' }],
  [{ city: '', town_code: 13_041 }, { city: 'Cantù' }],
  [{ city: '', address: 'Via Roma 4, 22063 Cantù CO, Italia' }, { city: 'Cantù' }],
  [
    { city: '', address: 'Via Milano 4/B - Samone (TO)' },
    { city: 'Samone', province: 'TO' },
  ],
  [
    { lat: '45,59', lng: '9,28' },
    { lat: 45.59, lng: 9.28, position: 'exact' },
  ],
  [{ lat: 0, lng: 0 }, { position: 'town' }],
  [{ case_code: 'R.G.E. n. 0088 / 24' }, { case_code: 'RGE 88/2024' }],
  [{ case_code: 88, case_year: 2024 }, { case_code: 'RGE 88/2024' }],
  [{ case_code: '2024/188' }, { case_code: 'RGE 188/2024' }],
  [{ case_code: 'Fallimento 6/2019' }, { case_code: 'Fall. 6/2019' }],
  [{ court: 'TRIBUNALE DI COMO - Sezione esecuzioni' }, { court: 'Tribunale di Como' }],
  [{ lot_number: 'LOTTO UNICO' }, { lot_number: 'unico' }],
  [{ lot_number: 'Lotto n. 003' }, { lot_number: '3' }],
  [{ earlier_round_count: 2 }, { round_number: 3 }],
  [
    { appraised_value_eur: '1.0', minimum_offer_eur: 0, area_m2: 0 },
    { appraised_value_eur: null, minimum_offer_eur: null, area_m2: null },
  ],
  [
    { area_m2: 'n.d.', occupancy: 'Stato non indicato', court: '-' },
    { area_m2: null, occupancy: null, court: null },
  ],
  [
    { area_ha: '1,5', subtype: 'Terreno' },
    { area_m2: 15_000, category: 'land' },
  ],
  [{ area_m2: 70, description: 'Appartamento di 82 mq.' }, { area_m2: 70 }],
  [{ right_sold: 'Piena proprietà', ownership_share: '1/2' }, { right_sold: 'share' }],
  [{ right_sold: 'Proprietà', description: 'Quota di 1/2 di appartamento.' }, { right_sold: 'share' }],
  [
    { subtype: 'Posto auto', category: 'Altra categoria' },
    { category: 'residential', title: 'Posto auto a Monza' },
  ],
  [
    { subtype: 'Magazzino', category: 'Immobili industriali' },
    { category: 'industrial', subtype: 'storage' },
  ],
  [{ subtype: ['TERRENO', 'POSTO_AUTO', 'ABITAZIONE_TIPO_ECO'] }, { subtype: 'dwelling' }],
  [{ subtype: 'Fabbricato' }, { category: null }],
  [{ subtype: '', title: 'Immobile a Villa Literno' }, { subtype: null }],
  [
    { description: '<p>Casa &amp; <b>orto</b></p><script>x()</script>altezza < 3 m' },
    { description: 'Casa & orto\naltezza < 3 m' },
  ],
  [{ id: '', official_url: 'https://aste.example/7' }, { id: 'https://aste.example/7' }],
  [{ city: '', address: 'Via Po 3, Rho, Milano' }, { city: 'Rho' }],
  [{ city: '', address: 'Via Po 3, Tivoli - Roma' }, { city: 'Tivoli' }],
  [{ city: '', address: 'Via Po 3, Rho, Lombardia, Italia' }, { city: 'Rho' }],
  [{ city: '', address: 'Via Po s.n.c. Rho (MI).' }, { city: 'Rho' }],
  [{ city: 'Castro, Lecce' }, { province: 'LE' }],
  [{ city: 'Sant&#39;Angelo Lodigiano' }, { province: 'LO' }],
  [{ lat: 45.59, lng: 9.28, position: 'comune' }, { position: 'town' }],
  [{ case_code: 'Esecuzione post legge 80 n. 88/2024' }, { case_code: 'RGE 88/2024' }],
  [{ occupancy: 'Non risulta occupato' }, { occupancy: 'vacant' }],
  [{ ownership_share: 0.5 }, { right_sold: 'share' }],
  [{ documents: [{ label: 'Perizia 1', url: '/1.pdf' }] }, { documents: [{ kind: 'appraisal' }] }],
  [
    { subtype: '', description: 'Piena proprietà di terreno di Ha 2.35.10' },
    { subtype: 'land', area_m2: 23_510 },
  ],
  [{ subtype: '', description: 'Lotto 1 - Unità immobiliare ad uso ufficio.' }, { subtype: 'office' }],
  [{ subtype: '', description: 'Terreno con sovrastante villa.' }, { subtype: null }],
  [{ subtype: '', city: 'Casale Monferrato', title: 'Casale Monferrato, negozio' }, { subtype: 'shop' }],
  [{ subtype: '', description: 'Fabbricato di civile abitazione su due piani.' }, { subtype: 'dwelling' }],
  [{ title: 'Via Inventata, 11' }, { title: 'Appartamento a Monza' }],
])('%j reads as %j', (fields, expected) => {
  expect(readListing(fields)).toMatchObject(expected);
  expect(normalizeFields(fields).warnings).toEqual([]);
});

test.each([
  [{ area_m2: 'ampia' }, 'invalid_area', { area_m2: null }],
  [{ area_m2: '74.500' }, 'implausible_area', { area_m2: null }],
  [{ lat: 9.28, lng: 45.59 }, 'coordinates_swapped', { lat: 45.59, position: 'exact' }],
  [{ lat: 41.9, lng: 12.5 }, 'coordinates_outside_town', { position: 'town' }],
  [{ minimum_offer_eur: 110_000 }, 'minimum_offer_dropped', { minimum_offer_eur: null }],
  [{ offer_deadline_at: '21/04/2027' }, 'deadline_dropped', { offer_deadline_at: null }],
  [{ official_url: 'javascript:alert(1)' }, 'invalid_url', { official_url: null }],
  [{ case_code: 'lug-22' }, 'invalid_value', { case_code: null }],
  [{ right_sold: 'Piena proprietà', ownership_share: '01-feb' }, 'invalid_value', { right_sold: null }],
  [{ status: 'Non ancora aggiudicato' }, 'invalid_value', { status: 'scheduled' }],
  [
    { auction_at: '20/04/2027 10:00', offer_deadline_at: '20/04/2027 13:00' },
    'deadline_dropped',
    { offer_deadline_at: null },
  ],
])('%j loads with the warning %s', (fields, code, expected) => {
  expect(readListing(fields)).toMatchObject(expected);
  expect(normalizeFields(fields).warnings).toMatchObject([{ code }]);
});

test.each([
  [{ id: '' }, 'id', 'missing_value'],
  [{ city: 'Livo' }, 'city', 'ambiguous_town'],
  [{ city: 'Monza - Como' }, 'city', 'ambiguous_town'],
  [{ city: 'Borgo Inventato' }, 'city', 'unknown_town'],
  [{ city: 'None', province: 'None' }, 'city', 'missing_value'],
  [{ province: 'PA' }, 'city', 'town_outside_province'],
  [{ city: '', address: 'Via Roma' }, 'city', 'no_town_in_address'],
  [{ starting_price_eur: '1' }, 'starting_price_eur', 'missing_value'],
  [{ starting_price_eur: 'trattabile' }, 'starting_price_eur', 'invalid_amount'],
  [{ auction_at: '20/04/2207' }, 'auction_at', 'impossible_year'],
  [{ auction_at: 'vedi avviso' }, 'auction_at', 'invalid_date'],
])('%j is rejected for %s: %s', (fields, field, code) => {
  expect(normalizeFields(fields)).toMatchObject({ outcome: 'rejected', issue: { field, code } });
});

test.each([
  [{ minimum_offer_eur: 200_001 }, 'base_below_minimum_offer'],
  [{ appraised_value_eur: 10_000_001 }, 'base_below_appraisal'],
  [{ title: 'Casa del sig. Zampirone' }, 'names_person'],
])('%j is held: %s', (fields, code) => {
  expect(normalizeFields(fields)).toMatchObject({ outcome: 'held', issue: { code } });
});

test.each(
  Object.entries({
    subtype: SUBTYPE_LABELS,
    occupancy: OCCUPANCY_LABELS,
    right_sold: RIGHT_SOLD_LABELS,
    status: STATUS_LABELS,
    sale_type: SALE_TYPE_LABELS,
    sale_mode: SALE_MODE_LABELS,
  }),
)('every API value of %s, and its label in each language, reads as that value', (field, { other, ...labels }) => {
  for (const [value, label] of Object.entries(labels)) {
    for (const text of [value, label.it, label.en]) expect(readListing({ [field]: text })[field], text).toBe(value);
  }
});

test('every town is found at the end of an address', () => {
  const misreadTowns = listTowns().filter(({ name, province, code }) => {
    return normalizeFields({ city: '', address: `Via Roma 1, ${name} (${province})` }).listing?.lot.town_code !== code;
  });
  expect(misreadTowns).toEqual([]);
});

test('any cell gives a result that PostgreSQL can store', async () => {
  const cells = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constantFrom('a\0b', '\ud800', '&#0;'));
  await fc.assert(
    fc.property(fc.constantFrom(...IMPORT_FIELDS), cells, (field, cell) => {
      expect(JSON.stringify(normalizeFields({ [field]: cell }))).not.toMatch(/(?<!\\)\\u(0000|d[89a-f])/);
    }),
    { numRuns: 2000 },
  );
});
