import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { City } from './domain/location';
import type { CivilDate } from './domain/time/civil-date';
import type { Instant, Interval } from './domain/time/instant';
import type { Category } from './domain/timing/category';

export type TabParamList = {
  Now: undefined;
  /** Without a date, Day follows the current Vedic day. */
  Day: { date?: CivilDate } | undefined;
  Chapters: undefined;
  Plan: undefined;
  Journal: undefined;
};

export interface EventPrefill {
  title?: string;
  category?: Category;
  /** The event starts on the first whole minute of window that is not in the past. */
  window: Interval;
}

export type RootStackParamList = {
  Welcome: undefined;
  OnboardingBirthDetails: undefined;
  OnboardingLocation: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MonthPlanner: { date: CivilDate };
  Analysis: undefined;
  AnalysisResult: { analysisId: string };
  Event: { eventId: string };
  NewEvent: EventPrefill | undefined;
  EditEvent: { eventId: string };
  Chart: undefined;
  Periods: undefined;
  SadeSati: undefined;
  Validator: undefined;
  /** Without pastEvent, the entry is tagged with the current moment. */
  NewJournalEntry:
    { pastEvent: { instant: Instant; city: City; eventId: string | null } } | undefined;
  EditJournalEntry: { entryId: string };
  Share: { card: 'hora' | 'archetype' | 'chapter' };
  Settings: undefined;
  BirthDetails: undefined;
  Alerts: undefined;
  Backup: undefined;
  Glossary: undefined;
  Method: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
