import type { Point } from '@aste/domain/geometry';
import type { LocationAdapter, LocationPermission } from '@aste/mobile/src/features/map/location-adapter.ts';

const POSITION_OPTIONS = { maximumAge: 60_000, timeout: 10_000 };

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

/** A browser prompts only when asked for a position. Safari still reports "prompt" after a one-time grant. */
function requestPermission(): Promise<LocationPermission> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      POSITION_OPTIONS,
    );
  });
}

function getPosition(): Promise<Point> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve([coords.longitude, coords.latitude]),
      (error) => reject(new Error(`Geolocation failed with code ${error.code}: ${error.message}`)),
      POSITION_OPTIONS,
    );
  });
}

export const browserLocation: LocationAdapter = {
  getPermission,
  requestPermission,
  getPosition,
};
