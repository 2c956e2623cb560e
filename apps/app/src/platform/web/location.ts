import { FIX_DEADLINE_MS, type Locator } from '../location';

export const location: Locator = {
  locate: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_DEADLINE_MS },
      );
    }),
};
