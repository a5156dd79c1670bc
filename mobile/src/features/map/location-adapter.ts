import type { Point } from '@aste/domain/geometry';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationAdapter {
  /** True where the platform's convention is to ask for permission when a map first opens. */
  requestsOnOpen: boolean;
  /** Never shows a prompt. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects when no position is available. */
  getPosition: () => Promise<Point>;
}
