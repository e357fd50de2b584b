import * as Location from 'expo-location';

import type { LocationProvider } from '../services';

export const locationProvider: LocationProvider = {
  async getPermission() {
    const { status } = await Location.getForegroundPermissionsAsync();
    return status;
  },

  async requestPermission() {
    const { status } = await Location.requestForegroundPermissionsAsync();
    return status;
  },

  async getCoordinates() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      // With location turned off, Android would otherwise open a dialog on every refresh.
      mayShowUserSettingsDialog: false,
    });
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
};
