import { expect, test } from 'vitest';
import { createImportContext } from './import-context.ts';

const DESCRIPTION = 'Piena proprietà di appartamento di 90 mq al terzo piano, con ascensore e autorimessa.';

const SEARCH_ROW = {
  id: 9002,
  tipoLotto: 'IMMOBILI',
  categoriaLotto: 'IMMOBILE_RESIDENZIALE',
  categoriaBene: ['GARAGE_AUTORIMESSA', 'APPARTAMENTO'],
  indirizzo: { via: 'Via dei Tigli', numeroCivico: '8', citta: 'Crema', provincia: 'Cremona', coordinate: null },
  numeroLotto: 'LOTTO UNICO',
  procedura: '61',
  prezzoBaseAsta: 90_000,
  dataOraVendita: '2027-04-20T10:00',
  offertaMinima: 67_500,
  disponibilita: ['LIBER', 'OCCUP'],
  descLotto: `${DESCRIPTION.slice(0, 52)}...`,
  tribunale: 'Tribunale di CREMONA',
  esito: null,
};
const EARLIER_ROW = {
  ...SEARCH_ROW,
  id: 9001,
  prezzoBaseAsta: 120_000,
  dataOraVendita: '2026-10-06T10:00',
  esito: 'ASDES',
};

const DETAIL = JSON.stringify({
  body: {
    idVendita: 9002,
    codTipoVendita: 'SENIN',
    codModVendita: 'VENDMIS',
    dataVendita: '20/04/2027',
    oraVendita: '10:00',
    dataTermPresOff: '19/04/2027',
    oraTermPresOff: '12:00',
    impoBaseAsta: 90_000,
    impoStima: 140_000,
    indirizzo: { descComune: 'Cremona', codComune: '19036' },
    lotto: {
      codLotto: 'LOTTO UNICO',
      descLotto: DESCRIPTION,
      codTipoLotto: 'IMMOBILI',
      codTipoCategLotto: 'IMMOBILE_RESIDENZIALE',
      indirizzo: { via: 'Via dei Tigli 8', codComune: '19035', coordinate: { latitudine: 45.36, longitudine: 9.69 } },
    },
    beni: [
      { codTipologiaBene: 'GARAGE_AUTORIMESSA', superficie: '14 mq' },
      {
        codTipologiaBene: 'APPARTAMENTO',
        superficie: '97 mq',
        allegati: [{ linkAllegato: '/immagini-beni/9002/vista sud.jpg?v=1' }],
      },
    ],
    procedura: {
      numeRg: '61',
      numeAnnoRg: 2025,
      descUfficio: 'Tribunale di CREMONA',
      descTipoRito: 'Espropriazione Immobiliare',
    },
    soggetti: [{ cognome: 'Zampirone', cf: 'ZMPVRS70B02F205X' }],
    codFiscaleCustode: 'ZMPVRS70B02F205X',
    allegati: [{ nomeFile: 'Zampirone.pdf', linkAllegato: '/allegati/9002/stima 1.pdf', codiceTipoAllegato: 'PERIZ' }],
  },
});

function formatSearchReply(content, page = {}) {
  return JSON.stringify({ messaggio: 'Ok', body: { content, number: 0, totalPages: 1, ...page }, error: null });
}

const SEARCH = formatSearchReply([SEARCH_ROW, EARLIER_ROW]);

test.each([
  ['the search first', [{ 's.json': SEARCH }, { 'd.json': DETAIL }]],
  ['the detail first', [{ 'd.json': DETAIL }, { 's.json': SEARCH }]],
  ['both in one load', [{ 'd.json': DETAIL, 's.json': SEARCH }]],
])('a search and a detail give one full lot, with %s', async (_order, loads) => {
  const { importContents, getLot } = await createImportContext();

  for (const files of loads) await importContents(files);

  expect(await getLot(9001)).toMatchObject({
    title: 'Appartamento a Crema',
    description: DESCRIPTION,
    position: 'exact',
    area_m2: 97,
    occupancy: 'occupied',
    right_sold: 'whole',
    appraised_value_eur: 140_000,
    case_code: 'RGE 61/2025',
    minimum_offer_eur: 67_500,
    offer_deadline_at: '2027-04-19T10:00:00.000Z',
    sale_mode: 'mixed',
    official_url: 'https://pvp.giustizia.it/pvp/it/detail_annuncio.page?idAnnuncio=9002',
    photos: ['https://resource-pvp.giustizia.it/immagini-beni/9002/vista%20sud.jpg?v=1'],
    documents: [{ kind: 'appraisal', url: 'https://resource-pvp.giustizia.it/allegati/9002/stima%201.pdf' }],
    auctions: [
      { starting_price_eur: 120_000, status: 'deserted' },
      { starting_price_eur: 90_000, status: 'scheduled', round_number: null },
    ],
  });
});

test.each(['2025-01-01', '2035-01-01'])('the rounds are linked when today is %s', async (today) => {
  const { importContents, getLot, setTime } = await createImportContext();
  setTime(today);

  await importContents({ 's.json': SEARCH });

  expect((await getLot(9001)).auctions).toHaveLength(2);
});

test("a detail's people are not stored", async () => {
  const { importContents, listTable } = await createImportContext();

  await importContents({ 'd.json': DETAIL });

  const tables = await Promise.all(['property', 'auction', 'import_run', 'held_listing'].map(listTable));
  expect(JSON.stringify(tables)).not.toMatch(/Zampirone|ZMPVRS/);
});

test('sales of other goods are skipped and counted', async () => {
  const { importContents } = await createImportContext();

  const report = await importContents({ 's.json': formatSearchReply([SEARCH_ROW, { id: 9003, tipoLotto: 'MOBILI' }]) });

  expect(report).toMatchObject({ created: 1, skipped: 1, rejected: [] });
});

test('a complete load needs every page of the reply', async () => {
  const { importContents } = await createImportContext();
  const firstPage = { '0.json': formatSearchReply([SEARCH_ROW], { number: 0, totalPages: 2 }) };
  const secondPage = { '1.json': formatSearchReply([EARLIER_ROW], { number: 1, totalPages: 2 }) };

  await expect(importContents(firstPage, { isComplete: true })).rejects.toThrow('1 of the 2 pages');
  await expect(importContents({ ...firstPage, ...secondPage }, { isComplete: true })).resolves.toMatchObject({
    created: 2,
  });
});
