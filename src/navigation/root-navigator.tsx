import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { TabNavigator } from './tab-navigator';
import { useNavigationTheme } from './use-navigation-theme';
import { OnboardingBirthDetailsScreen } from '../features/profile/onboarding-birth-details-screen';
import { OnboardingLocationScreen } from '../features/profile/onboarding-location-screen';
import { WelcomeScreen } from '../features/profile/welcome-screen';
import { t } from '../i18n/i18n';
import type { RootStackParamList } from '../routes';
import { onboardingStepAtom } from '../state/profile';
import { FONT_FAMILY } from '../ui/typography';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16 },
};
const HEADERLESS: NativeStackNavigationOptions = { headerShown: false, title: t('common.appName') };

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const onboardingStep = useAtomValue(onboardingStepAtom);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, headerTintColor: theme.colors.text }}>
        {onboardingStep === 'birthDetails' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} options={HEADERLESS} />
            <Stack.Screen
              name="OnboardingBirthDetails"
              component={OnboardingBirthDetailsScreen}
              options={{ title: t('navigation.titles.birthDetails') }}
            />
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
          <Stack.Screen name="Tabs" component={TabNavigator} options={HEADERLESS} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
