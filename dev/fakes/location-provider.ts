import type { Coordinates } from '../../src/domain/location';
import type { LocationProvider } from '../../src/services';
import { createInjectedFailure } from './injected-failure';
import type { FakePermission } from './permission';

/** The outcome of getCoordinates: 'failing' rejects and 'hanging' never settles. */
export type PositionResult = Coordinates | 'failing' | 'hanging';

export interface FakeLocationProvider extends LocationProvider, FakePermission {
  setPosition(position: PositionResult): void;
}

export function createFakeLocationProvider(
  permission: FakePermission,
  initialPosition: PositionResult,
): FakeLocationProvider {
  let currentPosition = initialPosition;
  return {
    ...permission,
    async getCoordinates() {
      const status = await permission.getPermission();
      if (status !== 'granted') {
        throw new Error(`getCoordinates requires permission 'granted', received '${status}'`);
      }
      if (currentPosition === 'failing') {
        throw createInjectedFailure('getCoordinates');
      }
      if (currentPosition === 'hanging') {
        return new Promise<never>(() => {});
      }
      return { latitude: currentPosition.latitude, longitude: currentPosition.longitude };
    },
    setPosition(position) {
      currentPosition = position;
    },
  };
}
