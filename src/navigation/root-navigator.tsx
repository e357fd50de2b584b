import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';

import { AlertsScreen } from '../features/alerts/alerts-screen';
import { AnalysisResultScreen } from '../features/analysis/analysis-result-screen';
import { AnalysisScreen } from '../features/analysis/analysis-screen';
import { PeriodsScreen } from '../features/chapters/periods-screen';
import { SadeSatiScreen } from '../features/chapters/sade-sati-screen';
import { ChartScreen } from '../features/chart/chart-screen';
import { MonthPlannerScreen } from '../features/day/month-planner-screen';
import { EditJournalEntryScreen } from '../features/journal/edit-journal-entry-screen';
import { NewJournalEntryScreen } from '../features/journal/new-journal-entry-screen';
import { EditEventScreen } from '../features/plan/edit-event-screen';
import { EventScreen } from '../features/plan/event-screen';
import { NewEventScreen } from '../features/plan/new-event-screen';
import { BirthDetailsScreen } from '../features/profile/birth-details-screen';
import { OnboardingBirthDetailsScreen } from '../features/profile/onboarding-birth-details-screen';
import { OnboardingLocationScreen } from '../features/profile/onboarding-location-screen';
import { WelcomeScreen } from '../features/profile/welcome-screen';
import { ScreenErrorBoundary } from '../features/recovery/screen-error-boundary';
import { BackupScreen } from '../features/settings/backup-screen';
import { GlossaryScreen } from '../features/settings/glossary-screen';
import { MethodScreen } from '../features/settings/method-screen';
import { PrivacyScreen } from '../features/settings/privacy-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { ShareScreen } from '../features/share/share-screen';
import { ValidatorScreen } from '../features/validator/validator-screen';
import { t } from '../i18n/i18n';
import type { RootStackParamList } from '../routes';
import { onboardingStepAtom } from '../state/profile';
import { FONT_FAMILY } from '../ui/typography';
import { TabNavigator } from './tab-navigator';
import { useNavigationTheme } from './use-navigation-theme';
import { useNotifications } from './use-notifications';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16 },
};
const HEADERLESS: NativeStackNavigationOptions = { headerShown: false };

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const onboardingStep = useAtomValue(onboardingStepAtom);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotifications(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        screenOptions={({ route }) => ({
          ...SCREEN_OPTIONS,
          title: t(`navigation.titles.${route.name}`),
          headerTintColor: theme.colors.text,
        })}
      >
        {onboardingStep === 'birthDetails' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} options={HEADERLESS} />
            <Stack.Screen name="OnboardingBirthDetails" component={OnboardingBirthDetailsScreen} />
          </>
        )}
        {onboardingStep === 'location' && (
          <Stack.Screen
            name="OnboardingLocation"
            component={OnboardingLocationScreen}
            options={HEADERLESS}
          />
        )}
        {onboardingStep === 'complete' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={HEADERLESS} />
            <Stack.Screen name="MonthPlanner" component={MonthPlannerScreen} />
            <Stack.Screen name="Analysis" component={AnalysisScreen} />
            <Stack.Screen name="AnalysisResult" component={AnalysisResultScreen} />
            <Stack.Screen name="Event" component={EventScreen} />
            <Stack.Screen name="NewEvent" component={NewEventScreen} />
            <Stack.Screen name="EditEvent" component={EditEventScreen} />
            <Stack.Screen name="Chart" component={ChartScreen} />
            <Stack.Screen name="Periods" component={PeriodsScreen} />
            <Stack.Screen name="SadeSati" component={SadeSatiScreen} />
            <Stack.Screen name="Validator" component={ValidatorScreen} />
            <Stack.Screen name="NewJournalEntry" component={NewJournalEntryScreen} />
            <Stack.Screen name="EditJournalEntry" component={EditJournalEntryScreen} />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="BirthDetails" component={BirthDetailsScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Glossary" component={GlossaryScreen} />
            <Stack.Screen name="Method" component={MethodScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
