import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Locator } from '../location';

export const location: Locator = {
  async locate() {
    try {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) return null;
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
      return { lat: coords.latitude, lng: coords.longitude };
    } catch {
      // Location services are off, or there is no signal: the punch stands without a position.
      return null;
    }
  },
};
