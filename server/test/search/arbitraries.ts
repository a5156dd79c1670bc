import { findTowns } from '@aste/domain/places/resolve-place';
import { CATEGORIES, OCCUPANCIES } from '@aste/domain/property';
import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';

/** 10:30 in Rome, two days before the clocks go forward. */
export const NOW = new Date('2027-03-26T09:30:00Z');

export const TOWNS = ['Milano', 'Rho', 'Monza', 'Bergamo', 'Novara', 'Roma', 'Tivoli', 'Napoli', 'Olbia'].map(
  (name) => findTowns({ name })[0],
);

const town = fc.constantFrom(...TOWNS);
const subtype = fc.constantFrom('apartment', 'villa', 'shop');
const court = fc.constantFrom('Tribunale di Milano', 'Tribunale di Roma');
const word = fc.constantFrom('terrazzo', 'giardino', 'ascensore');
const day = fc
  .integer({ min: -3, max: 12 })
  .map((days) => Temporal.PlainDate.from('2027-03-26').add({ days }).toString());
// Few distinct values, so that sort keys tie and limits fall exactly on values.
const price = fc.constantFrom(139.21, 34_527.83, 46_037.11, 49_999.99, 90_000, 90_000.01, 135_000, 1e6, 1_250_000);
const area = fc.constantFrom(14, 82.5, 104, 1242);
const offsetDegrees = fc.integer({ min: -20_000, max: 20_000 }).map((steps) => steps / 100_000);

export const lotArbitrary = fc
  .record({
    id: fc.uuid(),
    town,
    offset: fc.option(fc.tuple(offsetDegrees, offsetDegrees), { freq: 3 }),
    day,
    time: fc.constantFrom(null, '00:00', '10:30', '15:00', '23:30'),
    status: fc.oneof(
      { arbitrary: fc.constant('scheduled'), weight: 9 },
      fc.constantFrom('deserted', 'sold', 'withdrawn', 'suspended'),
    ),
    category: fc.option(fc.constantFrom(...CATEGORIES)),
    subtype: fc.option(subtype),
    court: fc.option(court),
    occupancy: fc.option(fc.constantFrom(...OCCUPANCIES)),
    right_sold: fc.constantFrom(null, 'whole', 'share'),
    starting_price_eur: price,
    minimum_offer_eur: fc.option(price),
    appraised_value_eur: fc.option(fc.constantFrom(50_000, 180_000, 2_000_000)),
    area_m2: fc.option(area),
    description: fc.array(word, { maxLength: 3 }).map((words) => words.join(' ')),
    created_at: fc.constantFrom('2027-03-01T06:00:00.001Z', '2027-03-01T06:00:00.002Z', '2027-03-20T06:00:00Z'),
  })
  .map(({ town, offset, day, time, ...fields }) => ({
    ...fields,
    city: town.name,
    lng: offset && town.lng + offset[0],
    lat: offset && town.lat + offset[1],
    auction_at: Temporal.ZonedDateTime.from(`${day}T${time ?? '00:00'}[Europe/Rome]`)
      .toInstant()
      .toString(),
    auction_has_time: time !== null,
  }));

function createRangeArbitrary(minField, maxField, value) {
  return fc.tuple(fc.option(value), fc.option(value)).map(([first, second]) => {
    const isInverted = first !== null && second !== null && first > second;
    return { [minField]: isInverted ? second : first, [maxField]: isInverted ? first : second };
  });
}

export const placeArbitrary = town.chain(({ name, province, region }) =>
  fc.constantFrom({ level: 'city', name }, { level: 'province', name: province }, { level: 'region', name: region }),
);
const near = fc
  .tuple(town, fc.constantFrom(5, 20, 60, 200))
  .map(([{ name, lng, lat }, radius_km]) => ({ name, lng, lat, radius_km }));

const filterGroup = fc.oneof(
  fc.record({ places: fc.array(placeArbitrary, { maxLength: 3 }), near }, { requiredKeys: [] }),
  fc.record({ categories: fc.subarray([...CATEGORIES]) }),
  fc.record({ subtypes: fc.array(subtype, { maxLength: 2 }) }),
  fc.record({ courts: fc.array(court, { maxLength: 2 }) }),
  fc.record({ occupancies: fc.subarray([...OCCUPANCIES]) }),
  fc.record({ whole_ownership_only: fc.boolean() }),
  fc.record({ text: word }),
  createRangeArbitrary('price_min', 'price_max', price),
  createRangeArbitrary('area_min', 'area_max', area),
  createRangeArbitrary('date_from', 'date_to', day),
);

const filters = fc
  .tuple(
    fc.record({ show_past: fc.boolean(), price_basis: fc.constantFrom(null, 'starting_price', 'minimum_offer') }),
    fc.array(filterGroup, { maxLength: 3 }),
  )
  .map(([options, groups]) => Object.assign({}, options, ...groups));

/** A star-shaped polygon around a town: often concave, never self-intersecting. */
const polygon = fc
  .tuple(town, fc.array(fc.integer({ min: 3, max: 60 }), { minLength: 3, maxLength: 50, size: 'max' }))
  .map(([{ lng, lat }, radii]) =>
    radii.map((radius, index) => {
      const angle = 0.1 + (2 * Math.PI * index) / radii.length;
      return [lng + (radius / 100) * Math.cos(angle), lat + (radius / 100) * Math.sin(angle)];
    }),
  );

export const searchArbitrary = fc.record({ filters, polygon: fc.oneof(fc.constant(null), fc.constant(null), polygon) });

export const bboxArbitrary = fc
  .tuple(town, fc.constantFrom(0, 0.1, 1, 10, 40))
  .map(([{ lng, lat }, span]) => [lng - span, lat - span, lng + span, lat + span]);
