import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Now: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  OnboardingBirthDetails: undefined;
  OnboardingLocation: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
