import { Random } from '../random.ts';
import { createAuction, pickSaleRules, type AuctionColumns } from './create-auction.ts';
import { createLot, type LotColumns } from './create-lot.ts';
import { getDay, isSaleDay, splitDay, type Day } from './days.ts';
import { pickLocation, pickPoint, type Location } from './locations.ts';
import {
  MAX_LOT_LIFETIME_DAYS,
  MAX_NOTICE_DAYS,
  MEAN_NOTICE_DAYS,
  planRoundDates,
  planRounds,
  type Round,
} from './schedule.ts';

export interface CatalogueOptions {
  seed: number;
  now: Date;
  /** Approximate. Together with `seed` it decides which lots exist. */
  upcomingLotCount: number;
  /** Approximate, and never fewer than the earlier rounds of the upcoming lots (0.85 for each). */
  pastAuctionCount: number;
  /** Leaves out the lots that have had no new round or outcome after this day. */
  changedSince?: Date;
}

interface CaseColumns {
  province: string;
  address: string;
  lat: number | null;
  lng: number | null;
  court: string;
  case_code: string;
}

/** One round of one lot, under the API's field names. */
export type Listing = { id: string; lot_number: string } & CaseColumns & LotColumns & AuctionColumns;

interface CourtCase {
  id: string;
  seeds: number[];
  code: string;
  location: Location;
  roundsByLot: Round[][];
}

// Means that follow from LOT_COUNTS and from schedule.ts. They turn the requested sizes into daily rates.
const LOTS_PER_CASE = 1.37;
const ROUNDS_PER_LOT = 1.94;
/** Past rounds of the lots that are on sale or between two rounds, for each upcoming lot. */
const OPEN_HISTORY_RATIO = 1.15;
const SALE_DAYS_PER_DAY = 4 / 7;

const LOT_COUNTS = [
  [1, 77],
  [2, 13],
  [3, 6],
  [4, 4],
] as const;
const STREETS = [
  'dei Tigli',
  'del Mulino',
  'della Stazione',
  'delle Rose',
  'dei Mille',
  'della Libertà',
  'del Castello',
  'degli Orti',
  'della Fontana',
  'Europa',
];

/** Returns a code that no other case of the court has. `courtSequence` counts its cases first sold on that day. */
function createCaseCode({ court }: Location, firstSaleDay: Day, courtSequence: number): string {
  const { year, dayOfYear } = splitDay(firstSaleDay);
  // The seat's code rotates the numbers, so that the sales of one day do not all show the same one.
  const caseNumber = 1 + ((dayOfYear + Number(court.town.code)) % 366) + 366 * courtSequence;
  return `RGE ${caseNumber}/${year - 2 - (caseNumber % 4)}`;
}

/** Plans the cases that are first sold on `day`. They do not depend on the current date. */
function* planCases(seed: number, day: Day, meanCaseCount: number): Generator<CourtCase> {
  const caseCount = Math.floor(meanCaseCount + new Random(seed, day).nextFloat());
  const caseCountsByCourt = new Map<string, number>();
  for (let index = 0; index < caseCount; index++) {
    const seeds = [seed, day, index];
    const random = new Random(...seeds);
    const location = pickLocation(random);
    const courtSequence = caseCountsByCourt.get(location.court.name) ?? 0;
    caseCountsByCourt.set(location.court.name, courtSequence + 1);
    const roundDates = planRoundDates(random, day);
    const roundsByLot = Array.from({ length: random.pickWeighted(LOT_COUNTS) }, () => planRounds(random, roundDates));
    yield { id: `${day}-${index}`, seeds, code: createCaseCode(location, day, courtSequence), location, roundsByLot };
  }
}

function createCaseColumns(random: Random, { code, location: { town, court } }: CourtCase): CaseColumns {
  const point = random.nextBoolean(0.63) ? pickPoint(random, town) : null;
  const [lng = null, lat = null] = point?.map((degrees) => Number(degrees.toFixed(5))) ?? [];
  const address = `Via ${random.pickItem(STREETS)} ${random.nextInteger(1, 120)}`;
  return { province: town.province, address, lat, lng, court: court.name, case_code: code };
}

function* generateCaseListings(
  courtCase: CourtCase,
  today: Day,
  isIncluded: (rounds: Round[]) => boolean,
): Generator<Listing> {
  const roundsByLot = courtCase.roundsByLot.map((rounds) => rounds.filter((round) => round.publicationDay <= today));
  if (!roundsByLot.some(isIncluded)) return;
  const caseRandom = new Random(...courtCase.seeds, 0);
  const caseColumns = createCaseColumns(caseRandom, courtCase);
  const rules = pickSaleRules(caseRandom);

  for (const [lotIndex, rounds] of roundsByLot.entries()) {
    if (!isIncluded(rounds)) continue;
    const lotNumber = lotIndex + 1;
    // A sequence for each lot keeps it the same whichever other lots are included.
    const random = new Random(...courtCase.seeds, lotNumber);
    const { columns, appraisal } = createLot(random, courtCase.location);
    const bidFactor = random.nextLogNormal(1, 0.22);
    for (const [roundIndex, round] of rounds.entries()) {
      yield {
        id: `${courtCase.id}-${lotNumber}-${roundIndex + 1}`,
        lot_number: roundsByLot.length === 1 ? 'unico' : String(lotNumber),
        ...caseColumns,
        ...columns,
        ...createAuction({ rules, round, roundIndex, appraisal, bidFactor, today }),
      };
    }
  }
}

/**
 * Streams an invented market as it is known at `now`, with the rounds of each lot together and oldest first.
 * A later `now` continues the same market: listings keep their ids and facts, and gain outcomes and new rounds.
 */
export function* generateListings(options: CatalogueOptions): Generator<Listing> {
  const { seed, now, upcomingLotCount, pastAuctionCount, changedSince } = options;
  if (!(upcomingLotCount > 0)) throw new RangeError(`upcomingLotCount must be positive, got ${upcomingLotCount}`);
  const today = getDay(now);
  const loadedDay = changedSince ? getDay(changedSince) : -Infinity;
  const auctionsPerDay = upcomingLotCount / MEAN_NOTICE_DAYS;
  const casesPerSaleDay = auctionsPerDay / ROUNDS_PER_LOT / LOTS_PER_CASE / SALE_DAYS_PER_DAY;
  const closedAuctionCount = Math.max(0, pastAuctionCount - OPEN_HISTORY_RATIO * upcomingLotCount);
  const historyStartDay = today - Math.round(closedAuctionCount / auctionsPerDay);

  function isIncluded(publishedRounds: Round[]): boolean {
    const latest = publishedRounds.at(-1);
    if (!latest || latest.saleDay < historyStartDay) return false;
    return (latest.outcomeDay <= today ? latest.outcomeDay : latest.publicationDay) > loadedDay;
  }

  for (let day = historyStartDay - MAX_LOT_LIFETIME_DAYS; day <= today + MAX_NOTICE_DAYS; day++) {
    if (!isSaleDay(day)) continue;
    for (const courtCase of planCases(seed, day, casesPerSaleDay))
      yield* generateCaseListings(courtCase, today, isIncluded);
  }
}
