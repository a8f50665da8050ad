import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppSelector } from '../redux/hooks';
import { useColors } from '../themes/theme-context';
import { getHomeRouteName, listAudiences } from './route';
import type { RouteParams } from './route-params';
import { routes } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** Registers only the screens that the caller may open, and starts over when that set changes. */
export function RootNavigator(): ReactElement {
  const { current: session, hasExpired } = useAppSelector(state => state.session);
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const audiences = listAudiences(session?.caller);
  const allowedRoutes = routes.filter(route =>
    route.audiences.some(audience => audiences.includes(audience)),
  );
  const homeRoute = { name: getHomeRouteName(session?.caller) };
  const baseTheme = colors.isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      key={audiences.join()}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      initialState={{ routes: hasExpired ? [homeRoute, { name: 'CompanyLogin' }] : [homeRoute] }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
      >
        {allowedRoutes.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
