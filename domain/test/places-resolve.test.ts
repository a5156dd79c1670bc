import { expect, test } from 'vitest';
import { listTowns } from '../src/places/place-list.ts';
import { findPlacesByName, findTowns } from '../src/places/resolve-place.ts';

const findLabels = (name: string, province?: string | null) =>
  findTowns({ name, province })
    .map((town) => `${town.name} ${town.province}`)
    .sort();

test.each([
  ['Avegno (GE)', null, 'Avegno GE'],
  ['Castro, LE', null, 'Castro LE'],
  ['Castro (Bergamo)', '', 'Castro BG'],
  ['Castro', 'Provincia di Lecce', 'Castro LE'],
  ['Castro', 'Lecce (LE)', 'Castro LE'],
  ["FORLI'", "FORLI'-CESENA", 'Forlì FC'],
  ['Forlì', 'FO', 'Forlì FC'],
  ['Bolzano/Bozen', 'Provincia autonoma di Bolzano/Bozen', 'Bolzano BZ'],
  ['Meran - Merano', null, 'Merano BZ'],
  ['S. Remo', null, 'Sanremo IM'],
  ['Comune di None', 'Città metropolitana di Torino', 'None TO'],
  ['Lido di Ostia', 'Città metropolitana di Roma Capitale', 'Roma RM'],
  ['Sulmona', "Provincia dell'Aquila", 'Sulmona AQ'],
  ['Lerici', 'Provincia della Spezia', 'Lerici SP'],
  ['Mestre', null, 'Venezia VE'],
  ['Cadrezzate', 'VA', 'Cadrezzate con Osmate VA'],
  ['Lirio', 'PV', 'Montalto Pavese PV'],
  ['Monza (MI)', null, 'Monza MB'],
  ['San Teodoro', 'SS', 'San Teodoro OT'],
  ['San Teodoro', 'OT', 'San Teodoro OT'],
  ['Carbonia', 'SU', 'Carbonia CI'],
  ['Sanluri', 'Provincia del Sud Sardegna', 'Sanluri VS'],
  ['Paternò', null, 'Paternò CT'],
  ["PATERNO'", null, 'Paternò CT'],
])('"%s" in province "%s" is %s', (name, province, expected) => {
  expect(findLabels(name, province)).toEqual([expected]);
});

test.each([
  ['Castro', ['Castro BG', 'Castro LE']],
  ['Livo', ['Livo CO', 'Livo TN']],
  ['Peglio', ['Peglio CO', 'Peglio PU']],
  ['Samone', ['Samone TN', 'Samone TO']],
  ['San Teodoro', ['San Teodoro ME', 'San Teodoro OT']],
  ['Paterno', ['Paterno PZ', 'Paternò CT']],
])('"%s" without a province is ambiguous', (name, expected) => {
  expect(findLabels(name)).toEqual(expected);
});

test.each([
  ['Monza', 'RM'],
  ['Milano', 'MB'],
  ['Monza', 'Atlantide'],
  ['Castro (BG)', 'LE'],
  ['Bolzano/Meran', null],
  ['Milan0', null],
  ['', 'MI'],
])('"%s" in province "%s" is no town', (name, province) => {
  expect(findLabels(name, province)).toEqual([]);
});

test('every town resolves from its upper-case name and province code', () => {
  const unresolved = listTowns().filter(
    ({ name, province }) => findLabels(name.toUpperCase(), province).join() !== `${name} ${province}`,
  );

  expect(unresolved).toEqual([]);
});

test.each([
  ['province', 'mi', ['MI']],
  ['province', 'Milano', ['MI']],
  ['province', 'Monza e Brianza', ['MB']],
  ['province', 'SU', []],
  ['province', 'Sud Sardegna', []],
  ['region', 'emilia romagna', ['08']],
  ['region', "Valle d'Aosta/Vallée d'Aoste", ['02']],
  ['region', 'Trentino-Alto Adige/Südtirol', ['04']],
  ['region', 'Tuscany', ['09']],
  ['region', 'Lombard', []],
  ['city', 'Reggio Emilia', ['035033']],
] as const)('the %s named "%s" has the codes %j', (level, name, expected) => {
  expect(findPlacesByName(level, name).map((place) => place.code)).toEqual(expected);
});
