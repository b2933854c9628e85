import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ToastProvider } from '../../components/ToastProvider.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { getRouteLayout } from './MemberGuard.jsx';
import { ROUTES } from './routes/index.js';
import { TabNavigator } from './TabNavigator.jsx';

const Stack = createNativeStackNavigator();

const STACK_ROUTES = [
  { name: 'Tabs', component: TabNavigator, access: 'user' },
  ...ROUTES.filter((route) => !route.isTab),
];

/** Registers only the routes of `accessLevels`, so that losing a role closes that role's open screens. */
export function RootNavigator({ accessLevels, initialState, children }) {
  const { navigationProps } = useServices();
  return (
    <NavigationContainer initialState={initialState} {...navigationProps}>
      <ToastProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {STACK_ROUTES.filter((route) => accessLevels.includes(route.access)).map((route) => (
            <Stack.Screen
              key={route.name}
              name={route.name}
              component={route.component}
              layout={getRouteLayout(route)}
            />
          ))}
        </Stack.Navigator>
        {children}
      </ToastProvider>
    </NavigationContainer>
  );
}
