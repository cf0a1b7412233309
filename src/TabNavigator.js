import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './components/ui/Icon';
import { Text } from './components/ui/Text';
import { BuildsScreen } from './features/builds/screens/BuildsScreen';
import { CompareScreen } from './features/compare/screens/CompareScreen';
import { PartsScreen } from './features/parts/screens/PartsScreen';
import { SettingsScreen } from './features/settings/screens/SettingsScreen';
import { ROUTES } from './infrastructure/routes';
import { colors, MAX_COMPACT_FONT_SCALE } from './infrastructure/theme';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: ROUTES.parts, component: PartsScreen, icon: 'expansion-card' },
  { name: ROUTES.builds, component: BuildsScreen, icon: 'desktop-tower' },
  { name: ROUTES.compare, component: CompareScreen, icon: 'chart-bar' },
  { name: ROUTES.settings, component: SettingsScreen, icon: 'cog' },
];

function createTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
    tabBarLabel: ({ color }) => (
      <Text variant="caption" weight="semibold" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </Text>
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={createTabOptions(t(`common.tabs.${name}`), icon)}
        />
      ))}
    </Tab.Navigator>
  );
}
