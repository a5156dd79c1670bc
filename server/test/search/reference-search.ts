// An in-memory search that shares no matching code with the server.
import { Temporal } from 'temporal-polyfill';

const toRomeTime = (instant) => Temporal.Instant.from(instant).toZonedDateTimeISO('Europe/Rome');
const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toScreenPoint = ([lng, lat]) => [lng, Math.log(Math.tan(Math.PI / 4 + toRadians(lat) / 2))];

/** Distance on the WGS 84 ellipsoid by Lambert's formula, accurate to a few metres across Italy. */
function getDistanceKm([lng1, lat1], [lng2, lat2]) {
  const flattening = 1 / 298.257223563;
  const [beta1, beta2] = [lat1, lat2].map((lat) => Math.atan((1 - flattening) * Math.tan(toRadians(lat))));
  const [mean, halfDifference] = [(beta1 + beta2) / 2, (beta2 - beta1) / 2];
  const haversine =
    Math.sin(halfDifference) ** 2 + Math.cos(beta1) * Math.cos(beta2) * Math.sin(toRadians(lng2 - lng1) / 2) ** 2;
  const angle = 2 * Math.asin(Math.sqrt(haversine));
  if (angle === 0) return 0;
  const x = ((angle - Math.sin(angle)) * (Math.sin(mean) * Math.cos(halfDifference)) ** 2) / (1 - haversine);
  const y = ((angle + Math.sin(angle)) * (Math.cos(mean) * Math.sin(halfDifference)) ** 2) / haversine;
  return 6378.137 * (angle - (flattening / 2) * (x + y));
}

function isInsidePolygon(point, polygon) {
  const [x, y] = toScreenPoint(point);
  const vertices = polygon.map(toScreenPoint);
  const crossedEdges = vertices.filter(([x1, y1], index) => {
    const [x2, y2] = vertices.at(index - 1);
    return y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1);
  });
  return crossedEdges.length % 2 === 1;
}

function isInRange(value, min, max) {
  return (min == null || (value !== null && value >= min)) && (max == null || (value !== null && value <= max));
}

const isAmong = (value, values) => !values?.length || values.includes(value);

function matchesLocation(record, { places = [], near }) {
  if (places.length === 0 && !near) return true;
  const names = { city: record.town.name, province: record.town.province, region: record.town.region };
  if (places.some((place) => names[place.level] === place.name)) return true;
  return Boolean(near) && getDistanceKm(record.point, [near.lng, near.lat]) <= near.radius_km;
}

/** Adds the derived values that `matchesSearch` reads. */
export function createRecord(lot, town, now) {
  const romeTime = toRomeTime(lot.auction_at);
  const endsAtMs = (lot.auction_has_time ? romeTime : romeTime.add({ days: 1 })).epochMilliseconds;
  return {
    ...lot,
    town,
    point: [lot.lng ?? town.lng, lot.lat ?? town.lat],
    day: romeTime.toPlainDate().toString(),
    isUpcoming: lot.status === 'scheduled' && endsAtMs > now.getTime(),
  };
}

export function matchesSearch(record, { filters, polygon, bbox }) {
  const price = (filters.price_basis === 'minimum_offer' && record.minimum_offer_eur) || record.starting_price_eur;
  return (
    (filters.show_past || record.isUpcoming) &&
    matchesLocation(record, filters) &&
    isAmong(record.category, filters.categories) &&
    isAmong(record.subtype, filters.subtypes) &&
    isAmong(record.court, filters.courts) &&
    isAmong(record.occupancy, filters.occupancies) &&
    (!filters.whole_ownership_only || record.right_sold === 'whole') &&
    isInRange(price, filters.price_min, filters.price_max) &&
    isInRange(record.area_m2, filters.area_min, filters.area_max) &&
    isInRange(record.day, filters.date_from, filters.date_to) &&
    (!filters.text || record.description.split(' ').includes(filters.text)) &&
    (!polygon || isInsidePolygon(record.point, polygon)) &&
    (!bbox || (isInRange(record.point[0], bbox[0], bbox[2]) && isInRange(record.point[1], bbox[1], bbox[3])))
  );
}

export function sortRecords(records, sort) {
  const getSortKey = {
    auction_date: (record) => Date.parse(record.auction_at) * (record.isUpcoming ? 1 : -1),
    price_asc: (record) => record.starting_price_eur,
    price_desc: (record) => -record.starting_price_eur,
    newest: (record) => -Date.parse(record.created_at),
    // Division by null gives Infinity, which sorts last.
    discount_desc: (record) => record.starting_price_eur / record.appraised_value_eur,
    price_per_m2_asc: (record) => record.starting_price_eur / record.area_m2,
  }[sort];
  // Ties are ordered by id, in the direction of the sort key.
  const compareIds = (a, b) => (a.id < b.id ? -1 : 1) * Math.sign(getSortKey(a));
  return records.toSorted((a, b) => b.isUpcoming - a.isUpcoming || getSortKey(a) - getSortKey(b) || compareIds(a, b));
}
