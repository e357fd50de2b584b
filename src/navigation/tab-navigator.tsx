import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NowScreen } from '../features/now/now-screen';
import { t } from '../i18n/i18n';
import type { TabParamList } from '../routes';
import { Icon } from '../ui/icon';
import { useTheme } from '../ui/theme';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = { Now: Clock };

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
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
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 15 },
});
