import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { Services } from '../services';
import { subscribeToAppState } from './app-state';
import { deleteCachedFiles } from './cached-files';
import { openCalendarEditor } from './calendar-editor';
import { openCityDatabase } from './city-database';
import { clock } from './clock';
import { showConfirmation } from './confirmation';
import { pickFile } from './file-picker';
import { playHaptic } from './haptics';
import { locationProvider } from './location-provider';
import { notificationScheduler } from './notification-scheduler';
import { DatePicker, TimePicker } from './pickers';
import { sharer } from './sharer';
import { showToast } from './toast';
import { archiveDatabase, deleteArchivedDatabases, openDatabase } from './user-database';

export const deviceServices: Services = {
  clock,
  locationProvider,
  notificationScheduler,
  sharer,
  DatePicker,
  TimePicker,
  openDatabase,
  archiveDatabase,
  deleteArchivedDatabases,
  openCityDatabase,
  generateId: randomUUID,
  subscribeToAppState,
  pickFile,
  deleteCachedFiles,
  openCalendarEditor,
  openSystemSettings: () => Linking.openSettings(),
  showToast,
  showConfirmation,
  playHaptic,
  hideSplashScreen: SplashScreen.hide,
  logError: (error) => console.error(error),
};
