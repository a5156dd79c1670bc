import { getBounds, getCircleBounds, ITALY_BOUNDS, type Bounds } from '@aste/domain/geometry';
import type { Search } from '@aste/domain/search';
import { mergeBounds } from './camera.ts';

/** Identifies the parts of `search` that say where to look. Null means all of Italy. */
export function getAreaKey({ filters, polygon }: Search): string | null {
  const parts = polygon ?? [...(filters?.places ?? []), ...(filters?.near ? [filters.near] : [])];
  return parts.length > 0 ? JSON.stringify(parts) : null;
}

/** Returns the bounds of the drawn area, else of the chosen places, else of Italy. */
export async function loadSearchBounds({ filters, polygon }: Search): Promise<Bounds> {
  const { places, near } = filters ?? {};
  if (polygon) return getBounds(polygon);
  if (!places?.length && !near) return ITALY_BOUNDS;

  const { findPlaceByCode, getPlaceBounds } = await import('../search/place-chunk.ts');
  const boundsList = (places ?? []).flatMap(({ level, code }) => {
    const place = findPlaceByCode(level, code ?? '');
    return place ? [getPlaceBounds(place)] : [];
  });
  const town = findPlaceByCode('city', near?.code ?? '');
  if (near && town) boundsList.push(getCircleBounds([town.lng, town.lat], near.radius_km * 1000));
  return boundsList.length > 0 ? mergeBounds(boundsList) : ITALY_BOUNDS;
}
