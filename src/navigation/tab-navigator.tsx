import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Feather from 'lucide-react-native/icons/feather';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChaptersScreen } from '../features/chapters/chapters-screen';
import { DayScreen } from '../features/day/day-screen';
import { JournalScreen } from '../features/journal/journal-screen';
import { NowScreen } from '../features/now/now-screen';
import { PlanScreen } from '../features/plan/plan-screen';
import { ScreenErrorBoundary } from '../features/recovery/screen-error-boundary';
import { t } from '../i18n/i18n';
import type { TabParamList } from '../routes';
import { Icon } from '../ui/icon';
import { useTheme } from '../ui/theme';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Now: Clock,
  Day: Sun,
  Chapters: BookOpen,
  Plan: CalendarCheck,
  Journal: Feather,
};

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`navigation.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`navigation.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            source={TAB_ICONS[route.name]}
            size={23}
            color={focused ? 'accent' : 'textSecondary'}
          />
        ),
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
      })}
    >
      <Tab.Screen name="Now" component={NowScreen} />
      <Tab.Screen name="Day" component={DayScreen} />
      <Tab.Screen name="Chapters" component={ChaptersScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 15 },
});
