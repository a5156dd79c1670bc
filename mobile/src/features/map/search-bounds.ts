import type { ResponseOf } from '@aste/domain/api/contract';
import { getMapPoints } from '@aste/domain/api/search';
import { getBounds, getCircleBounds, ITALY_BOUNDS, type Bounds } from '@aste/domain/geometry';
import type { Search } from '@aste/domain/search';
import { api, buildRequest } from '../../api/api.ts';
import { mergeBounds } from './camera.ts';

/** Keeps some streets in view around a single lot. */
const LOT_MARGIN_METRES = 500;

const { useLazyResultBoundsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    resultBounds: build.query<Bounds | null, Search>({
      query: (search) => buildRequest(getMapPoints, { body: { ...search, bbox: ITALY_BOUNDS } }),
      transformResponse({ points }: ResponseOf<typeof getMapPoints>) {
        if (points.length === 0) return null;
        return mergeBounds(points.map(({ bbox, lng, lat }) => bbox ?? getCircleBounds([lng, lat], LOT_MARGIN_METRES)));
      },
    }),
  }),
});

/** Identifies the parts of `search` that say where to look. Null means all of Italy. */
export function getAreaKey({ filters, polygon }: Search): string | null {
  const parts = polygon ?? [...(filters?.places ?? []), ...(filters?.near ? [filters.near] : [])];
  return parts.length > 0 ? JSON.stringify(parts) : null;
}

async function loadPlaceBounds({ filters }: Search): Promise<Bounds> {
  const { places, near } = filters ?? {};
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

/** Returns a function that loads the bounds of the drawn area, else of the matching lots, else of the chosen places. */
export function useSearchBoundsLoader(): (search: Search) => Promise<Bounds> {
  const [fetchResultBounds] = useLazyResultBoundsQuery();
  return async function loadSearchBounds(search) {
    if (search.polygon) return getBounds(search.polygon);
    const { data: resultBounds } = await fetchResultBounds(search);
    return resultBounds ?? loadPlaceBounds(search);
  };
}
