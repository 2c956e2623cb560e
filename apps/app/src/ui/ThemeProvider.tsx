import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { applyTheme } from './apply-theme';
import { Overlays } from './Overlays';
import { ThemeContext, THEMES, type ThemePreference } from './theme';

const DESKTOP_MIN_WIDTH = 900;

interface ThemeProviderProps {
  preference?: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference = 'system', children }: ThemeProviderProps): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const density = useWindowDimensions().width < DESKTOP_MIN_WIDTH ? 'phone' : 'desktop';
  const theme = THEMES[preference === 'system' ? system : preference][density];
  useLayoutEffect(() => applyTheme(preference, theme), [preference, theme]);
  return (
    <ThemeContext value={theme}>
      {children}
      <Overlays />
    </ThemeContext>
  );
}
