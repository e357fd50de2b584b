import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { SqliteClient } from './database/sqlite-client';
import type { Coordinates } from './domain/location';
import type { CivilDate, ClockTime } from './domain/time/civil-date';
import type { Instant, Interval } from './domain/time/instant';

export type Unsubscribe = () => void;

/** 'undetermined' means that the system has not asked the user yet. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Clock {
  getCurrentInstant(): Instant;
  /** Returns the device's IANA time zone identifier. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when no position is available. May never settle, so callers apply a timeout. */
  getCoordinates(): Promise<Coordinates>;
}

/** The screen that opens when a notification is tapped. */
export type NotificationTarget =
  { screen: 'event'; eventId: string } | { screen: 'now' | 'day' | 'chapters' };

export interface LocalNotification {
  id: string;
  deliveryInstant: Instant;
  title: string;
  body: string;
  /** The Android notification channel. */
  channel: 'reminders' | 'alerts';
  target: NotificationTarget;
}

export interface NotificationScheduler {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listPendingNotifications(): Promise<LocalNotification[]>;
  /** Replaces any pending notification that has the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Removes this app's delivered notifications from the notification centre. */
  dismissDeliveredNotifications(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface Sharer {
  /** Captures view as a PNG of the given size and returns its URI. */
  captureImage(view: RefObject<View | null>, size: PixelSize): Promise<string>;
  shareImage(uri: string): Promise<void>;
  shareJsonFile(fileName: string, content: string): Promise<void>;
  /** Shares a copy of the SQLite file, for when the app cannot open or migrate it. */
  shareDatabaseFile(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8, without a byte order mark. */
  readText(): Promise<string>;
}

export interface CalendarEvent extends Interval {
  title: string;
  notes: string;
  timeZone: string;
}

export interface Toast {
  kind: 'success' | 'error';
  /** iOS shows one line of about 27 characters. */
  title: string;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

interface PickerProps<Value> {
  title: string;
  initialValue: Value;
  onConfirm(value: Value): void;
  onCancel(): void;
}

export interface DatePickerProps extends PickerProps<CivilDate> {
  minimumDate: CivilDate;
  maximumDate: CivilDate;
  startsOnYearSelection: boolean;
}

export interface TimePickerProps extends PickerProps<ClockTime> {
  uses24HourClock: boolean;
}

/** Everything that touches the device. An entry point builds it and passes it to App. */
export interface Services {
  clock: Clock;
  locationProvider: LocationProvider;
  notificationScheduler: NotificationScheduler;
  sharer: Sharer;
  /** Opens when it mounts; the caller unmounts it after onConfirm or onCancel. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Opens when it mounts; the caller unmounts it after onConfirm or onCancel. */
  TimePicker: ComponentType<TimePickerProps>;
  openDatabase(): Promise<SqliteClient>;
  /** Closes the database and renames its file, so that openDatabase creates an empty one. */
  archiveDatabase(): Promise<void>;
  /** Deletes every file that archiveDatabase has renamed. */
  deleteArchivedDatabases(): Promise<void>;
  openCityDatabase(): Promise<SqliteClient>;
  generateId(): string;
  subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes exported files, picked files and card images from the cache. */
  deleteCachedFiles(): Promise<void>;
  openCalendarEditor(event: CalendarEvent): Promise<'opened' | 'permissionDenied'>;
  openSystemSettings(): Promise<void>;
  showToast(toast: Toast): void;
  /** Resolves with false when the user cancels or dismisses the dialog. */
  showConfirmation(confirmation: Confirmation): Promise<boolean>;
  playHaptic(): void;
  hideSplashScreen(): void;
  /** Writes a handled error to the device's local log. */
  logError(error: unknown): void;
}
