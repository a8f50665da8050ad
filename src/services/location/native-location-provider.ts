import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { check, PERMISSIONS, RESULTS, type Permission } from 'react-native-permissions';
import { LOCATION_TIMEOUT_MS, type LocationProvider, type Position } from './location-provider';

type PositionListener = (position: Position | undefined) => void;

const UPDATE_INTERVAL_MS = 1000;

function isGranted(permission: Permission): Promise<boolean> {
  return check(permission).then(
    status => status === RESULTS.GRANTED,
    () => false,
  );
}

function convertResponse(response: GeolocationResponse): Position {
  return {
    lat: response.coords.latitude,
    lon: response.coords.longitude,
    accuracyM: response.coords.accuracy,
    // Android sends `mocked`, which the library's types omit.
    isMocked: 'mocked' in response && response.mocked === true,
  };
}

/** Uses a watch because getCurrentPosition cannot be cancelled and crashes when calls overlap. */
function startWatch(enableHighAccuracy: boolean, listener: PositionListener): number {
  return Geolocation.watchPosition(
    response => listener(convertResponse(response)),
    error => {
      // POSITION_UNAVAILABLE is not final: Play services also send it before a first fix.
      if (error.code === error.PERMISSION_DENIED) {
        listener(undefined);
      }
    },
    { enableHighAccuracy, maximumAge: 0, distanceFilter: 0, interval: UPDATE_INTERVAL_MS },
  );
}

export function createNativeLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    locationProvider: 'playServices',
    skipPermissionRequests: true,
  });

  // Requests share one watch, because the library gives overlapping watches colliding ids.
  const listeners = new Set<PositionListener>();
  let watchId: number | undefined;

  function removeListener(listener: PositionListener): void {
    listeners.delete(listener);
    if (listeners.size === 0 && watchId !== undefined) {
      Geolocation.clearWatch(watchId);
      watchId = undefined;
    }
  }

  function waitForFix(isPrecise: boolean, signal: AbortSignal): Promise<Position | undefined> {
    return new Promise(resolve => {
      const cancelRequest = (): void => finishRequest(undefined);
      // The library's timeout option has no effect with the playServices provider.
      const timer = setTimeout(cancelRequest, LOCATION_TIMEOUT_MS);

      function finishRequest(position: Position | undefined): void {
        clearTimeout(timer);
        signal.removeEventListener('abort', cancelRequest);
        removeListener(finishRequest);
        resolve(position);
      }

      signal.addEventListener('abort', cancelRequest);
      listeners.add(finishRequest);
      watchId ??= startWatch(isPrecise, position =>
        listeners.forEach(listener => listener(position)),
      );
    });
  }

  return {
    getPosition: async signal => {
      const isPrecise = await isGranted(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION);
      const isAllowed = isPrecise || (await isGranted(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION));
      return isAllowed && !signal.aborted ? waitForFix(isPrecise, signal) : undefined;
    },
  };
}
