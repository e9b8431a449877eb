import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQueueCount } from '~/hooks/moderation';
import { usePulseCount } from '~/hooks/pulse';
import type { TabRoutes } from '~/lib/nav/routes';
import { fontSizes, useTheme } from '~/lib/theme';
import { Icon } from '~/views/components/icon';
import { ArchiveScene } from '~/views/scenes/archive';
import { HomeScene } from '~/views/scenes/home';
import { useHomeHeader } from '~/views/scenes/home/header';
import { ProfileScene } from '~/views/scenes/profile';
import { PulseScene } from '~/views/scenes/pulse';
import { useHeaderOptions } from './header-options';

const Tab = createBottomTabNavigator<TabRoutes>();

const icons = { Home: 'home', Pulse: 'flash', Archive: 'albums', Profile: 'person' } as const;
const tabBarHeight = 56;
const largestCount = 99;

function badge(count: number, tabBarAccessibilityLabel: string): BottomTabNavigationOptions {
  const tabBarBadge = count > largestCount ? `${largestCount}+` : count;
  return count > 0 ? { tabBarBadge, tabBarAccessibilityLabel } : {};
}

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const headerOptions = useHeaderOptions();
  const homeHeader = useHomeHeader();
  const { bottom } = useSafeAreaInsets();
  const { colors } = useTheme();
  const waiting = usePulseCount();
  const queued = useQueueCount();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        ...headerOptions,
        tabBarActiveTintColor: colors.onChrome,
        tabBarInactiveTintColor: colors.onChromeMuted,
        tabBarStyle: {
          backgroundColor: colors.chrome,
          borderTopWidth: 0,
          height: tabBarHeight + bottom,
        },
        // Beside the icon, as on a wide screen by default, the label would lie under Pulse's badge.
        tabBarLabelPosition: 'below-icon',
        // A long label may take the tab's padding too.
        tabBarLabelStyle: {
          fontSize: fontSizes.meta,
          lineHeight: 16,
          marginHorizontal: -5,
          maxWidth: '130%',
        },
        tabBarBadgeStyle: {
          end: -12,
          backgroundColor: colors.onChrome,
          color: colors.chrome,
          fontWeight: '700',
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? icons[route.name] : `${icons[route.name]}-outline`}
            color={focused ? 'onChrome' : 'onChromeMuted'}
            size={22}
          />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScene} options={homeHeader} />
      <Tab.Screen
        name="Pulse"
        component={PulseScene}
        options={{
          title: t('Pulse'),
          ...badge(waiting, t('Pulse, {{count, number}} waiting', { count: waiting })),
        }}
      />
      <Tab.Screen name="Archive" component={ArchiveScene} options={{ title: t('Archive') }} />
      <Tab.Screen
        name="Profile"
        component={ProfileScene}
        options={{
          title: t('Profile'),
          ...badge(queued, t('Profile, {{count, number}} to moderate', { count: queued })),
        }}
      />
    </Tab.Navigator>
  );
}
