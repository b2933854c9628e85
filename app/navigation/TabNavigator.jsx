import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FloatingTabBar } from '../../components/FloatingTabBar.jsx';
import { useMember } from '../../context/AccountContext.js';
import { useAgenda } from '../../hooks/home/useAgenda.js';
import { requiresAction } from '../../utils/agenda.js';
import { getRouteLayout } from './MemberGuard.jsx';
import { ROUTES } from './routes/index.js';

const Tabs = createBottomTabNavigator();

const TAB_ICONS = { Home: 'home', Rankings: 'podium', Book: 'calendar', Play: 'tennisball', Guide: 'book' };

const TAB_ROUTES = Object.keys(TAB_ICONS).flatMap((name) => ROUTES.filter((route) => route.name === name));

function MemberTabBar(tabBarProps) {
  const actionCount = useAgenda().items.filter(requiresAction).length;
  return <FloatingTabBar {...tabBarProps} badgeCounts={{ Play: actionCount }} />;
}

export function TabNavigator() {
  const TabBar = useMember() ? MemberTabBar : FloatingTabBar;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} icons={TAB_ICONS} />}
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
