import { describe, expect, test } from 'vitest';
import { namesPerson } from '../../src/import/normalize/detect-person.ts';
import { extractArea } from '../../src/import/normalize/extract-area.ts';
import { extractRight } from '../../src/import/normalize/extract-right.ts';

describe('area', () => {
  test.each([
    ['Appartamento di 82 mq con cantina di 6 mq.', 'apartment', 82],
    ['Appartamento al piano terreno, della superficie di circa mq. 64,50.', 'apartment', 64.5],
    [
      'Ufficio composto da: ingresso di mq 8, archivio di mq 12, ufficio di mq 40, per complessivi 60 mq.',
      'office',
      60,
    ],
    ['Negozio con retro e magazzino al piano primo; il tutto di mq. 190.', 'shop', 190],
    ['Villa con giardino di 900 mq, per una superficie commerciale di mq 310.', 'villa', 310],
    ['Appartamento con balcone e cantina. Superficie commerciale 96 mq.', 'apartment', 96],
    ['Capannone di complessivi mq 1.800, di cui mq 200 di uffici.', 'factory', 1800],
    ['Appartamento al foglio 3 sub 14 mq 75.', 'apartment', 75],
    ['Terreno agricolo di ha 1.10.40.', 'farmland', 11_040],
    ['Trilocale, al secondo piano di un edificio con ascensore, di circa 90 mq.', 'apartment', 90],
    ['Box auto di 15 m².', 'garage', 15],
  ])('"%s" gives the area of the lot', (text, subtype, expected) => expect(extractArea(text, subtype)).toBe(expected));

  test.each([
    ['Abitazione edificata su un terreno di complessivi mq 520.', 'dwelling'],
    ['Appartamento con cantina di 14 mq.', 'apartment'],
    ['Appartamento con lavanderia di 14 mq.', 'apartment'],
    ['Appartamento con box, al piano interrato, di 15 mq.', 'apartment'],
    ['Villa con 800 mq di giardino.', 'villa'],
    ['Villa su lotto di 800 mq.', 'villa'],
    ['Appartamento con due locali di sgombero di complessivi 30 mq.', 'apartment'],
    ['Appartamento composto da soggiorno di 25 mq e camera di 14 mq.', 'apartment'],
    ['Appartamento di 80 mq e appartamento di 55 mq.', 'apartment'],
    ['Appartamento di 60 mq al primo piano e appartamento di 60 mq al secondo.', 'apartment'],
    ['Due terreni di 900 mq ciascuno.', 'land'],
    ['Terreni: mappale 12 di mq 400, mappale 13 di mq 950.', 'land'],
    ['Casa con giardino, della superficie complessiva di 700 mq.', 'house'],
    ['Appartamento di 90 mq, cantina di 8 mq e box di 14 mq, per complessivi 22 mq.', 'apartment'],
    ['Terreno con fabbricato di 40 mq.', 'land'],
    ['Terreno su cui insiste un rudere di 40 mq.', 'land'],
    ['Capannone della superficie complessiva di mq 1.2...', 'factory'],
  ])('"%s" gives none', (text, subtype) => expect(extractArea(text, subtype)).toBeNull());
});

describe('right sold', () => {
  test.each([
    ["PIENA PROPRIETA' di villetta in Via Verdi 1/3.", 'whole'],
    ['Proprietà per la quota di 1000/1000 di negozio.', 'whole'],
    ['Piena proprietà di alloggio, oltre alla quota di 1/4 della corte.', 'whole'],
    ['Piena proprietà di alloggio e quota di 45/1000 sulle parti comuni.', 'whole'],
    ['Piena proprietà di bar, oltre al diritto di superficie sul piazzale.', 'whole'],
    ['Piena proprietà per la quota di 1/2 di appartamento.', 'share'],
    ['Piena proprietà per ½ di appartamento.', 'share'],
    ['Quota indivisa pari a un terzo di terreno.', 'share'],
    ['50% della piena proprietà di un box.', 'share'],
    ['1/2 piena proprietà di un box.', 'share'],
    ['Piena proprietà, per la quota del debitore pari a 1/2, di casa.', 'share'],
    ['Piena proprietà per 1.000/1.000 di casa; quota delle parti comuni 12,5/1000.', 'whole'],
    ['Appartamento e quota di 1/2 di garage.', null],
    ['Piena proprietà per la quota di 1/2 di negozio su strada.', 'share'],
    ['Nuda proprietà di alloggio gravato da usufrutto.', 'bare_ownership'],
    ['Diritto di usufrutto su villa.', 'usufruct'],
    ['Proprietà superficiaria di alloggio.', 'surface_right'],
    ['Piena proprietà per la quota di 1/2 ciascuno.', null],
    ['Nuda proprietà e usufrutto di appartamento.', null],
    ['Piena proprietà di appartamento al secondo piano con due balconi e quota di 1/2 di garage.', null],
    ['Piena proprietà di casa gravata da diritto di abitazione.', null],
    ['Appartamento, procedura 12/2024, in Via Roma 2/4.', null],
  ])('"%s" is %s', (text, expected) => expect(extractRight(text)).toBe(expected));
});

describe('personal names', () => {
  test.each([
    'Codice fiscale vrdlgu70b02f205x.',
    'Proprietario nato a Lodi.',
    "Abitato dall'esecutato Zampirone.",
    'OCCUPATO DALLA ESECUTATA ZAMPIRONE EVELINA',
    'Locato al sig. Zampirone.',
    'Locato alla Sig.ra De Zampironi.',
    'Beni di proprietà di Evelina Zampirone.',
    'occupato dal debitore zampirone mario',
    'Esecutato: E. Zampirone',
  ])('"%s" names a person', (text) => expect(namesPerson(text)).toBe(true));

  test.each([
    'Occupato dal debitore. Libero al decreto.',
    "Occupato dall'esecutato e dalla famiglia.",
    'OCCUPATO DAL DEBITORE ESECUTATO CON LA FAMIGLIA',
    'Strada di proprietà di terzi.',
    'PIENA PROPRIETÀ DI COMPLESSO RURALE',
    'Diritto di proprietà di Capannone Industriale',
    'QUOTA DI PROPRIETÀ DI VILLETTA BIFAMILIARE',
    'Locale destinato a Negozio.',
    'Edificio nato ad uso agricolo.',
    'In Via Giuseppe Verdi.',
    'IL COMPENDIO ESECUTATO COMPRENDE DUE VANI',
    'Palazzo Signorile Ottocentesco',
    'Piazza dei Signori Padova',
  ])('"%s" names nobody', (text) => expect(namesPerson(text)).toBe(false));
});
