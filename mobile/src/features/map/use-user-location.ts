import type { Point } from '@aste/domain/geometry';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../device/use-device.ts';
import { useTexts } from '../../i18n/texts.ts';
import { useToast } from '../../ui/toast.tsx';
import type { LocationAdapter, LocationPermission } from './location-adapter.ts';
import { mapTexts } from './texts.ts';

export interface UserLocation {
  permission: LocationPermission | undefined;
  position: Point | undefined;
  locate: () => Promise<void>;
}

interface UserLocationOptions {
  canPrompt: boolean;
  /** Called with the position that was found, unasked, when the map opened. */
  onInitialPosition: (position: Point) => void;
  onLocate: (position: Point) => void;
}

async function getInitialPermission(location: LocationAdapter, canPrompt: boolean): Promise<LocationPermission> {
  const permission = await location.getPermission();
  return permission === 'undetermined' && canPrompt ? location.requestPermission() : permission;
}

/** The map works without a position, so only a failure of the user's own request gets a message. */
function ignoreError() {}

export function useUserLocation({ canPrompt, onInitialPosition, onLocate }: UserLocationOptions): UserLocation {
  const { location } = useDevice();
  const { t } = useTexts(mapTexts);
  const showToast = useToast();
  const [permission, setPermission] = useState<LocationPermission>();
  const [position, setPosition] = useState<Point>();

  const reportInitialPosition = useEffectEvent(onInitialPosition);
  useEffect(() => {
    async function findInitialPosition() {
      const initialPermission = await getInitialPermission(location, canPrompt);
      setPermission(initialPermission);
      if (initialPermission !== 'granted') return;
      const initialPosition = await location.getPosition({ canPrompt: false });
      setPosition(initialPosition);
      reportInitialPosition(initialPosition);
    }
    findInitialPosition().catch(ignoreError);

    // The user can change the permission in the system settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') location.getPermission().then(setPermission, ignoreError);
    });
    return () => subscription.remove();
  }, [location, canPrompt]);

  async function locate() {
    try {
      const newPosition = await location.getPosition({ canPrompt: true });
      setPosition(newPosition);
      onLocate(newPosition);
    } catch {
      showToast(t('locationFailed'));
    }
  }

  return { permission, position, locate };
}
