import type { Point } from '@aste/domain/geometry';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationAdapter {
  /** Never shows a prompt. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects when no position is available. With `canPrompt`, Android first offers to turn location services on. */
  getPosition: (options: { canPrompt: boolean }) => Promise<Point>;
}
