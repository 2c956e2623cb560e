import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useLanguage } from '../i18n/language';
import { usePlatform } from '../platform/platform';
import { SessionScope } from '../session/SessionScope';
import { useTheme } from '../ui/theme';
import { createStack } from './create-stack';
import { ErrorBoundary } from './ErrorBoundary';
import { Frame } from './Frame';
import type { Params } from './hooks';
import { isInMenu } from './menu';
import { ScreenGate } from './ScreenGate';
import { SCREEN_NAMES, SCREENS, type ScreenName } from './screens';
import { PRODUCT_NAME } from './text';

type ParamList = Record<ScreenName, Params | undefined>;

const Stack = createStack<ParamList>();

const ADDRESSES: LinkingOptions<ParamList>['config'] = {
  screens: {
    ...Object.fromEntries(SCREEN_NAMES.map((name) => [name, `app/${SCREENS[name].path}`])),
    home: { path: 'app', alias: [''] },
  },
};

export function Navigation(): ReactNode {
  const { scheme, color } = useTheme();
  const language = useLanguage();
  const { server } = usePlatform();
  const linking = useMemo(
    () => ({ prefixes: ['timesheet://', server.url], config: ADDRESSES }),
    [server],
  );
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: color.surface.canvas } };
  }, [color, scheme]);

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: (options) => [options?.title, PRODUCT_NAME].filter(Boolean).join(' · '),
      }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: SCREENS[route.name].title[language],
          animation: isInMenu(route.name) ? 'none' : 'default',
        })}
        layout={({ state, children }) => (
          <ErrorBoundary>
            <SessionScope>
              <Frame current={state.routes[state.index]?.name ?? 'home'}>{children}</Frame>
            </SessionScope>
          </ErrorBoundary>
        )}
      >
        {SCREEN_NAMES.map((name) => (
          <Stack.Screen key={name} name={name} component={ScreenGate} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
