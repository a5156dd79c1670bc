export const PLACE_LEVELS = ['region', 'province', 'city'] as const;
export type PlaceLevel = (typeof PLACE_LEVELS)[number];

interface PlaceBase {
  name: string;
  /** Name of the region that contains the place. */
  region: string;
  /** Two-digit ISTAT code of that region. */
  region_code: string;
  lat: number;
  lng: number;
  population: number;
}

export interface Region extends PlaceBase {
  level: 'region';
  /** Two-digit ISTAT code. */
  code: string;
  province: null;
}

export interface Province extends PlaceBase {
  level: 'province';
  /** Two-letter code, such as "MI". */
  code: string;
  province: string;
}

export interface Town extends PlaceBase {
  level: 'city';
  /** Six-digit ISTAT code. */
  code: string;
  province: string;
}

export type Place = Region | Province | Town;
