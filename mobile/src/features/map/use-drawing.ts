import type { Point } from '@aste/domain/geometry';
import { findPolygonError, MAX_POLYGON_POINTS, type PolygonError } from '@aste/domain/polygon';
import { useState } from 'react';
import { useSearch } from '../search/use-search.ts';
import { roundTo } from './camera.ts';

export interface Drawing {
  points: Point[];
  isValid: boolean;
  /** The error to show. A shape that only needs more points has none until it is submitted. */
  error: PolygonError | null;
  addPoint: (point: Point) => void;
  undoPoint: () => void;
  clear: () => void;
  cancel: () => void;
  /** Applies a valid shape to the search. An invalid one stays on the map, to be corrected. */
  submit: () => void;
}

interface Draft {
  points: Point[];
  /** The reason why the last action was refused. */
  rejection: PolygonError | null;
}

/** About one metre, which keeps the URL of an area short. */
const POINT_DECIMALS = 5;
const EMPTY_DRAFT: Draft = { points: [], rejection: null };

function appendPoint({ points }: Draft, pressedPoint: Point): Draft {
  if (points.length === MAX_POLYGON_POINTS) return { points, rejection: 'polygon_too_many_points' };
  const point: Point = [roundTo(pressedPoint[0], POINT_DECIMALS), roundTo(pressedPoint[1], POINT_DECIMALS)];
  const isRepeated = points.some(([lng, lat]) => lng === point[0] && lat === point[1]);
  return { points: isRepeated ? points : [...points, point], rejection: null };
}

/** Returns the shape that the user is drawing, or null outside drawing mode. */
export function useDrawing(): Drawing | null {
  const { isDrawing, setIsDrawing, setPolygon } = useSearch();
  const [{ points, rejection }, setDraft] = useState(EMPTY_DRAFT);
  if (!isDrawing) return null;

  function stopDrawing() {
    setDraft(EMPTY_DRAFT);
    setIsDrawing(false);
  }

  const error = findPolygonError(points);
  return {
    points,
    isValid: error === null,
    error: rejection ?? (error === 'polygon_too_few_points' ? null : error),
    addPoint: (point) => setDraft((draft) => appendPoint(draft, point)),
    undoPoint: () => setDraft({ points: points.slice(0, -1), rejection: null }),
    clear: () => setDraft(EMPTY_DRAFT),
    cancel: stopDrawing,
    submit() {
      if (error) return setDraft({ points, rejection: error });
      setPolygon(points);
      stopDrawing();
    },
  };
}
