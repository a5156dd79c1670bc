import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { listTowns } from '../src/places/place-list.ts';
import { searchPlaces } from '../src/places/search-places.ts';

const searchLabels = (query: string, limit?: number) =>
  searchPlaces(query, limit).map(({ place }) => `${place.level} ${place.name}`);

test.each([
  ['MI', 'province Milano'],
  ['mila', 'city Milano'],
  ['l’aquila', "city L'Aquila"],
  ['laquila', "city L'Aquila"],
  ["FORLI'", 'city Forlì'],
  ["Vo'", "city Vo'"],
  ['Meran', 'city Merano'],
  ['Aoste', 'city Aosta'],
  ['Kaltern an der Weinstrasse', 'city Caldaro sulla strada del vino'],
  ['Reggio Emilia', "city Reggio nell'Emilia"],
  ['Reggio Calabria', 'city Reggio di Calabria'],
  ['Monza e Brianza', 'province Monza e della Brianza'],
  ['San Remo', 'city Sanremo'],
  ['S. Teresa Gallura', 'city Santa Teresa Gallura'],
  ['S. Antioco', "city Sant'Antioco"],
  ['sesto s. giov', 'city Sesto San Giovanni'],
  ['bassano grappa', 'city Bassano del Grappa'],
  ['monza mb', 'city Monza'],
  ['Rome', 'city Roma'],
  ['Milan', 'city Milano'],
  ['Naples', 'city Napoli'],
  ['Turin', 'city Torino'],
  ['Florence', 'city Firenze'],
  ['Venice', 'city Venezia'],
  ['Genoa', 'city Genova'],
  ['Tuscany', 'region Toscana'],
  ['Lombardy', 'region Lombardia'],
  ['Sicily', 'region Sicilia'],
  ['Sardinia', 'region Sardegna'],
  ['Apulia', 'region Puglia'],
  ['Rossano', 'city Corigliano-Rossano'],
  ['Porretta Terme', 'city Alto Reno Terme'],
  ['Vermezzo', 'city Vermezzo con Zelo'],
  ['Lido di Ostia', 'city Roma'],
  ['Porto Cervo', 'city Arzachena'],
])('"%s" suggests %s first', (query, expected) => {
  expect(searchLabels(query)[0]).toBe(expected);
});

test('exact names precede prefixes, and prefixes are ordered by population', () => {
  expect(searchLabels('roma', 3)).toEqual(['city Roma', 'province Roma', 'city Romano di Lombardia']);
});

test('a name shared by two levels suggests both', () => {
  expect(searchLabels('molise', 2)).toEqual(['region Molise', 'city Molise']);
});

test('a name shared by two towns suggests both', () => {
  expect(
    searchPlaces('castro', 2)
      .map(({ place }) => place.province)
      .sort(),
  ).toEqual(['BG', 'LE']);
});

test.each(['BG', 'LE'])('the province code %s selects among towns of one name', (province) => {
  expect(searchPlaces(`Castro (${province})`)[0].place).toMatchObject({ name: 'Castro', province });
});

test('a hamlet is reported as the alias of its town', () => {
  expect(searchPlaces('mestre')[0]).toMatchObject({ alias: 'Mestre', place: { name: 'Venezia' } });
});

test('hamlets with a common name do not displace towns', () => {
  expect(searchPlaces('san giovanni', 5).map(({ alias }) => alias)).toEqual([null, null, null, null, null]);
});

test.each(['', '  ', '(*', 'zzzz'])('"%s" suggests nothing', (query) => {
  expect(searchPlaces(query)).toEqual([]);
});

test('any town is suggested for its name and province code', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(...listTowns()), (town) => {
      expect(searchPlaces(`${town.name} (${town.province})`, 3).map(({ place }) => place)).toContain(town);
    }),
  );
});

test('any text gives distinct places within the limit', async () => {
  await fc.assert(
    fc.property(fc.string(), fc.nat(20), (query, limit) => {
      const places = searchPlaces(query, limit).map(({ place }) => place);

      expect(new Set(places).size).toBe(places.length);
      expect(places.length).toBeLessThanOrEqual(limit);
    }),
  );
});
