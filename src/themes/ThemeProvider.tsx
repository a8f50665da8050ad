import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../hooks/useRuntime';
import { useAppSelector } from '../redux/hooks';
import { darkColors, lightColors } from './colors';
import { ThemeContext } from './theme-context';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const preference = useAppSelector(state => state.settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  useEffect(() => services.setNativeTheme(preference), [services, preference]);

  return (
    <ThemeContext value={isDark ? darkColors : lightColors}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
