import { formatEuro } from '@aste/domain/numbers';
import { formatRomeDateTime } from '@aste/domain/rome-time';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addTime, parseDate } from '../../src/import/normalize/parse-date.ts';
import { parseLinks } from '../../src/import/normalize/parse-links.ts';
import { parseArea, parseMoney } from '../../src/import/normalize/parse-numbers.ts';

describe('amounts', () => {
  test.each([
    ['312.400,00 €', 312_400],
    ['€ 7.250', 7250],
    ['Euro 1.480.000', 1_480_000],
    ['EUR 1,480,000.50', 1_480_000.5],
    ['64000.0', 64_000],
    ['64 000,5', 64_000.5],
    ['€. 98.000,00=', 98_000],
    ['98.000,-', 98_000],
    ['7.250*', 7250],
    ['7.250 € (2)', 7250],
    ['7.250²', 7250],
    ['51230.109999999', 51_230.11],
    ['1.480000E+06', 1_480_000],
    ['Prezzo base: € 85.000', 85_000],
    ['85.000,00 oltre IVA', 85_000],
    ['€&nbsp;85.000', 85_000],
  ])('%s is %d euros', (text, expected) => expect(parseMoney(text)).toBe(expected));

  test.each(['1,48E+06', '120 mila', '-5000', '$ 5000', '80.000 - 90.000', '1.23.456', '99999999999999'])(
    '%s is unreadable',
    (text) => expect(parseMoney(text)).toBeNull(),
  );

  test('any amount that the app displays is read back exactly', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 1, max: 2e9 }), fc.constantFrom('it', 'en'), (cents, language) => {
        expect(parseMoney(formatEuro(cents / 100, language))).toBe(cents / 100);
      }),
    );
  });
});

describe('areas', () => {
  test.each([
    ['mq. 74,5', 74.5],
    ['m² 118', 118],
    ['118 m²', 118],
    ['118 m2', 118],
    ['circa 2.150 mq', 2150],
    ['90 mq (1)', 90],
    ['ha 2.05.30', 20_530],
    ['1,5 ettari', 15_000],
    ['1,250 ha', 12_500],
    ['2 ha 05 a 30 ca', 20_530],
    ['1 ha, 20 are e 50 ca', 12_050],
    ['ha 2 are 05 ca 30', 20_530],
    ['are 12.40', 1240],
    ['85 mq commerciali', 85],
    ['80 + 15', null],
    ['900 sq ft', null],
  ])('%s is %s m²', (text, expected) => expect(parseArea(text)).toBe(expected));

  test('a numeric cell with three decimals is not read as thousands', () => {
    expect(parseArea('74.125', 74.125)).toBe(74.13);
  });
});

describe('dates', () => {
  test.each([
    '14/07/2028 10:30',
    '14.7.28, 10.30',
    '2028-07-14T10:30',
    '2028/07/14 10:30:00',
    '2028-07-14T08:30:00.000Z',
    '2028-07-14T10:30:00+02:00',
    '2028-07-14 04:30:00-04:00',
    'Venerdì 14 luglio 2028 alle ore 10,30',
    '14-lug-28 h 10:30',
    'July 14th, 2028 10:30 AM',
    '14/07/2028 - 10:30',
    '14/07/2028 dalle 10:30 alle 12:00',
    '14/07/2028 10:30-12:00',
    '14/07/2028 10:30:00-12:00',
    '14/07/2028 ore 10:30 e seguenti.',
    'ore 10:30 del 14/07/2028',
    '46948.4375',
  ])('%s is 10:30 in Rome', (text) => {
    expect(parseDate(text)).toEqual({ day: '2028-07-14', instant: '2028-07-14T08:30:00.000Z', hasTime: true });
  });

  test.each([
    '07/03/2028',
    'mar 7 marzo 2028',
    'Mar 7, 2028',
    '20280307',
    '2028-03-07 00:00:00',
    '2028-03-07T00:00:00Z',
    '2028-03-06T23:00:00Z',
  ])('%s is 7 March with no time', (text) => {
    expect(parseDate(text)).toEqual({ day: '2028-03-07', instant: '2028-03-06T23:00:00.000Z', hasTime: false });
  });

  test.each(['31/02/2028', '07/14/2028', '14/07/2028 25:00', '14/07', 'luglio 2028', '14 boh 2028', '14/07/202'])(
    '%s is unreadable',
    (text) => expect(parseDate(text)).toBeNull(),
  );

  test.each(['15:00', 'ore 15', '15.00', '3 PM', '0,625'])('%s in a cell of its own is 15:00', (text) => {
    expect(addTime(parseDate('07/03/2028'), text).instant).toBe('2028-03-07T14:00:00.000Z');
  });

  test('any office-hours instant that the app displays is read back exactly', async () => {
    const instants = fc
      .tuple(fc.nat(3650), fc.nat(600))
      .map(([day, minute]) => new Date(Date.UTC(2024, 0, day, 7, minute)).toISOString());
    await fc.assert(
      fc.property(
        instants,
        fc.constantFrom('it', 'en'),
        fc.constantFrom('short', 'long'),
        (instant, language, style) => {
          expect(parseDate(formatRomeDateTime(instant, { language, style, hasTime: true }))?.instant).toBe(instant);
        },
      ),
    );
  });
});

describe('links', () => {
  test.each([
    'https://a.example/w_1,h_2/1.jpg | /photos/2.webp',
    'https://a.example/w_1,h_2/1.jpg; /photos/2.webp',
    '["https://a.example/w_1,h_2/1.jpg","/photos/2.webp"]',
    "['https://a.example/w_1,h_2/1.jpg', '/photos/2.webp']",
  ])('%s is two links', (cell) => {
    expect(parseLinks(cell).links.map((link) => link.url)).toEqual([
      'https://a.example/w_1,h_2/1.jpg',
      '/photos/2.webp',
    ]);
  });

  test('a label gives the kind of a document', () => {
    const { links } = parseLinks('Avviso di vendita: https://a.example/1.pdf, floor_plan: /2.pdf');
    expect(links.map((link) => link.kind)).toEqual(['notice', 'floor_plan']);
  });

  test.each([
    'javascript:alert(1)',
    'data:image/png;base64,AA',
    '//a.example/1.jpg',
    '/\\a.example',
    'file:///1.jpg',
    'C:/foto/1.jpg',
    '1.jpg',
  ])('%s is dropped', (cell) => expect(parseLinks(cell)).toEqual({ links: [], hasInvalidLink: true }));
});
