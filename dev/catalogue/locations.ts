import { COURT_SEATS, normalizeCourtName } from '@aste/domain/court';
import type { Point } from '@aste/domain/geometry';
import type { Town } from '@aste/domain/places/place';
import { listTowns } from '@aste/domain/places/place-list';
import { findTowns } from '@aste/domain/places/resolve-place';
import { isInsideItaly } from '../base-map/italy-outline.ts';
import { offsetPoint } from '../offset-point.ts';
import type { Random, Weighted } from '../random.ts';

interface Court {
  name: string;
  town: Town;
}

export interface Location {
  town: Town;
  court: Court;
  /** Local prices relative to the national median. */
  priceFactor: number;
}

const REGIONS: [name: string, marketShare: number, priceFactor: number][] = [
  ['Lombardia', 12, 1.2],
  ['Sicilia', 10, 0.75],
  ['Lazio', 8.1, 1.1],
  ['Calabria', 7.5, 0.7],
  ['Veneto', 7.2, 1.15],
  ['Campania', 6.7, 1],
  ['Puglia', 6.7, 0.8],
  ['Marche', 6.6, 1],
  ['Toscana', 6.6, 1.3],
  ['Piemonte', 6.5, 0.9],
  ['Emilia-Romagna', 4.6, 1.15],
  ['Umbria', 3.7, 0.9],
  ['Abruzzo', 3.2, 0.85],
  ['Sardegna', 3.2, 1.1],
  ['Liguria', 1.9, 1.3],
  ['Basilicata', 1.5, 0.7],
  ['Friuli-Venezia Giulia', 0.95, 1],
  ['Molise', 0.8, 0.7],
  ['Trentino-Alto Adige', 0.7, 1.8],
  ["Valle d'Aosta", 0.25, 1.6],
];

/** The error of the outline: a point at least this far inside it is on real land. */
const COAST_MARGIN_KM = 1.2;
const MARGIN_DIRECTIONS = [0, 1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6];
const MAX_POINT_ATTEMPTS = 8;

const COURTS: Court[] = COURT_SEATS.flatMap((seat) =>
  findTowns({ name: seat === 'Napoli Nord' ? 'Aversa' : seat }).map((town) => ({
    name: normalizeCourtName(seat),
    town,
  })),
);

/** Approximates the court's district with the nearest seat in the province, or else in the region. */
function findCourt({ province, region, lat, lng }: Town): Court {
  const provinceCourts = COURTS.filter(({ town }) => town.province === province);
  const courts = provinceCourts.length > 0 ? provinceCourts : COURTS.filter(({ town }) => town.region === region);
  const getDistance = (town: Town): number => Math.hypot(town.lat - lat, town.lng - lng);
  return courts.reduce((nearest, court) => (getDistance(court.town) < getDistance(nearest.town) ? court : nearest));
}

const LOCATIONS_BY_REGION: Weighted<Weighted<Location>> = REGIONS.map(([name, marketShare, regionFactor]) => [
  listTowns()
    .filter((town) => town.region === name)
    .map((town) => {
      const priceFactor = regionFactor * (town.population / 40_000) ** 0.13;
      // Small towns have more auctions per inhabitant than cities.
      return [{ town, court: findCourt(town), priceFactor }, town.population ** 0.9];
    }),
  marketShare,
]);

export function pickLocation(random: Random): Location {
  return random.pickWeighted(random.pickWeighted(LOCATIONS_BY_REGION));
}

function isInland(point: Point): boolean {
  return (
    isInsideItaly(point) &&
    MARGIN_DIRECTIONS.every((turns) => isInsideItaly(offsetPoint(point, COAST_MARGIN_KM, turns)))
  );
}

/** Returns a point on land near the centre of `town`, or null if none is found, as on a small island. */
export function pickPoint(random: Random, town: Town): Point | null {
  const radiusKm = 0.6 + Math.sqrt(town.population) / 190;
  for (let attempt = 0; attempt < MAX_POINT_ATTEMPTS; attempt++) {
    const point = offsetPoint([town.lng, town.lat], radiusKm * random.nextFloat() ** 0.7, random.nextFloat());
    if (isInland(point)) return point;
  }
  return null;
}
