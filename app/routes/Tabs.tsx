import {BottomTabBar, type BottomTabBarProps, type BottomTabNavigationOptions, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {findFocusedRoute} from '@react-navigation/native';
import type {FC, ReactNode} from 'react';
import {Platform, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {JournalTab} from '@/components/screens/journal/JournalTab/JournalTab';
import {MapTab} from '@/components/screens/map/MapTab/MapTab';
import {FeedTab} from '@/components/screens/people/FeedTab/FeedTab';
import {LiveBar} from '@/components/screens/recording/LiveBar/LiveBar';
import {useAccount} from '@/hooks/useAccount';
import {usePalette} from '@/hooks/usePalette';
import type {TabParams} from '@/types/navigation';
import {IN_COLUMN} from './inColumn';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 56;

/** A browser only stacks the tabs, so those behind would still take the keyboard's focus. */
const OUT_OF_REACH = Platform.select({web: {visibility: 'hidden'} as ViewStyle});

const tabOf = (label: string, icon: IconName): BottomTabNavigationOptions => ({
  title: label,
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({color}) => <Icon name={icon} size={28} color={color} />,
});

const withLiveBar = (props: BottomTabBarProps): ReactNode => (
  <>
    <LiveBar />
    <BottomTabBar {...props} />
  </>
);

export const Tabs: FC = () => {
  const palette = usePalette();
  const {friendsFeed} = useAccount();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={withLiveBar}
      screenOptions={({navigation, route}) => ({
        sceneStyle: findFocusedRoute(navigation.getState())?.name === route.name ? undefined : OUT_OF_REACH,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelStyle: {fontSize: 12},
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom, ...IN_COLUMN?.tabBar},
        ...IN_COLUMN?.header,
      })}
    >
      <Tab.Screen name="Map" component={MapTab} options={{...tabOf('Map', 'map-outline'), headerShown: false}} />
      <Tab.Screen name="Journal" getComponent={() => JournalTab} options={{...tabOf('Journal', 'notebook-outline'), headerShown: false}} />
      {friendsFeed && <Tab.Screen name="Feed" getComponent={() => FeedTab} options={tabOf('Feed', 'account-multiple-outline')} />}
    </Tab.Navigator>
  );
};
