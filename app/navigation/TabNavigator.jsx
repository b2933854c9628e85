import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FloatingTabBar } from '../../components/FloatingTabBar.jsx';
import { getRouteLayout } from './MemberGuard.jsx';
import { ROUTES } from './routes/index.js';

const Tabs = createBottomTabNavigator();

const TAB_ICONS = { Home: 'home', Rankings: 'podium', Book: 'calendar', Play: 'tennisball', Guide: 'book' };

const TAB_ROUTES = Object.keys(TAB_ICONS).flatMap((name) => ROUTES.filter((route) => route.name === name));

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} icons={TAB_ICONS} badgeCounts={{}} />}
    >
      {TAB_ROUTES.map((route) => (
        <Tabs.Screen
          key={route.name}
          name={route.name}
          component={route.component}
          layout={getRouteLayout(route)}
        />
      ))}
    </Tabs.Navigator>
  );
}
