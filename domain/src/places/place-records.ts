import type { Place, Province, Region, Town } from './place.ts';
import regions from './places.json' with { type: 'json' };

export interface PlaceRecord<P extends Place = Place> {
  place: P;
  /** Other names of the place itself: second language, everyday, English, or before a renaming. */
  aliases: string[];
  /** Hamlets and former towns inside a town. */
  hamlets: string[];
  /** Superseded ISTAT codes of a town. */
  formerCodes: string[];
}

function splitList(text = ''): string[] {
  return text === '' ? [] : text.split(';');
}

/** Parses "code|names|lat|lng|population|hamlets|former codes", where ";" separates the items of a list. */
function parseTown(line: string, parent: Pick<Town, 'province' | 'region' | 'region_code'>): PlaceRecord<Town> {
  const [code = '', names, lat, lng, population, hamlets, formerCodes] = line.split('|');
  const [name = '', ...aliases] = splitList(names);
  return {
    place: { level: 'city', code, name, ...parent, lat: Number(lat), lng: Number(lng), population: Number(population) },
    aliases,
    hamlets: splitList(hamlets),
    formerCodes: splitList(formerCodes),
  };
}

function aggregateTowns(towns: PlaceRecord[]): Pick<Place, 'lat' | 'lng' | 'population'> {
  const sumField = (field: 'lat' | 'lng' | 'population'): number =>
    towns.reduce((sum, { place }) => sum + place[field], 0);
  return {
    lat: Number((sumField('lat') / towns.length).toFixed(3)),
    lng: Number((sumField('lng') / towns.length).toFixed(3)),
    population: sumField('population'),
  };
}

function createAreaRecord(place: Region | Province, names: string[]): PlaceRecord {
  return { place, aliases: names.slice(1), hamlets: [], formerCodes: [] };
}

function parseRegion(region: (typeof regions)[number]): PlaceRecord[] {
  const parent = { region: region.names[0] ?? '', region_code: region.code };
  const descendants = region.provinces.flatMap(({ code, names, towns: lines }) => {
    const towns = lines.map((line) => parseTown(line, { ...parent, province: code }));
    const name = names[0] ?? '';
    return [
      createAreaRecord({ level: 'province', code, name, ...parent, province: code, ...aggregateTowns(towns) }, names),
      ...towns,
    ];
  });
  const totals = aggregateTowns(descendants.filter(({ place }) => place.level === 'city'));
  const place: Region = {
    level: 'region',
    code: region.code,
    name: parent.region,
    ...parent,
    province: null,
    ...totals,
  };
  return [createAreaRecord(place, region.names), ...descendants];
}

let records: PlaceRecord[] | undefined;

/** Parses the bundled list on first use, which keeps that work out of the app's start-up. */
export function listPlaceRecords(): readonly PlaceRecord[] {
  records ??= regions.flatMap(parseRegion);
  return records;
}
