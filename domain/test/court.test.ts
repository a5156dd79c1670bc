import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { COURT_SEATS, normalizeCourtName } from '../src/court.ts';
import { findTowns } from '../src/places/resolve-place.ts';

test.each([
  ["Tribunale di FORLI'", 'Tribunale di Forlì'],
  ['forlì', 'Tribunale di Forlì'],
  ['TRIB. FORLI', 'Tribunale di Forlì'],
  ['  Tribunale  Ordinario di Roma ', 'Tribunale di Roma'],
  ['NAPOLI NORD', 'Tribunale di Napoli Nord'],
  ['Tribunale di S. Maria Capua Vetere', 'Tribunale di Santa Maria Capua Vetere'],
  ["Tribunale di REGGIO NELL'EMILIA", 'Tribunale di Reggio Emilia'],
  ['Tribunale dell’Aquila', "Tribunale di L'Aquila"],
  ['Tribunale della Spezia', 'Tribunale di La Spezia'],
  ['BASSANO DEL GRAPPA', 'Tribunale di Bassano del Grappa'],
  ['Tribunale di PAVIA ex VIGEVANO', 'Tribunale di Pavia ex Vigevano'],
  ["CORTE D'APPELLO DI MILANO", "Corte d'Appello di Milano"],
  ['Tribunale di', ''],
  [' - ', ''],
])('"%s" becomes "%s"', (text, expected) => {
  expect(normalizeCourtName(text)).toBe(expected);
});

test('every seat but Napoli Nord is the name of one town', () => {
  expect(COURT_SEATS.filter((name) => findTowns({ name }).length !== 1)).toEqual(['Napoli Nord']);
});

test('normalizing twice gives the same name as normalizing once', async () => {
  const word = fc.oneof(
    fc.constantFrom('Tribunale', 'TRIB.', 'di', 'ordinario', "dell'"),
    fc.constantFrom(...COURT_SEATS),
    fc.string(),
  );
  await fc.assert(
    fc.property(fc.array(word, { maxLength: 5 }), (words) => {
      const name = normalizeCourtName(words.join(' '));

      expect(normalizeCourtName(name)).toBe(name);
    }),
    { numRuns: 2000 },
  );
});
