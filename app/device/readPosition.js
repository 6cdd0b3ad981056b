import { deviceError } from './deviceError';

const PERMISSION_DENIED = 1;
// The nearest radius is 10 km, so a rough or recent fix will do.
const ROUGH = {
  enableHighAccuracy: false,
  timeout: 15_000,
  maximumAge: 300_000,
};

/** One fix from anything with the W3C geolocation interface. */
export const readPosition = (geolocation, options) =>
  new Promise((resolve, reject) =>
    geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      error =>
        reject(
          deviceError(
            error.code === PERMISSION_DENIED ? 'denied' : 'unavailable',
            error,
          ),
        ),
      { ...ROUGH, ...options },
    ),
  );
