import { hueNumberOf } from '@timesheet/core/missions/hue-number';
import { createContext, use } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { DENSITIES, type Density } from './density';
import { PALETTES, type Palette } from './palette';

export type Scheme = keyof typeof PALETTES;
export type ThemePreference = Scheme | 'system';

/** Amber needs attention, green is done or clocked in, red is refused, grey waits. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'neutral';
export type Hue = Palette['mission']['blue'];

const SHARED = {
  space: { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  layout: { sidebar: 208, panelInset: 8, header: 56, toolbar: 48, detailPanel: 328, form: 720 },
  shadow: {
    control: { boxShadow: '0 1px 2px rgba(20, 25, 39, 0.06)' },
    popover: { boxShadow: '0 8px 24px rgba(20, 25, 39, 0.22)' },
  },
  // Phones keep their system typeface, which follows the owner's text settings.
  fontFamily: Platform.select({ web: '"Inter Variable", system-ui, sans-serif' }),
};

export type Space = keyof typeof SHARED.space;
export type Theme = typeof SHARED & Density & { scheme: Scheme; isPhone: boolean; color: Palette };

function bothDensities(scheme: Scheme): Record<keyof typeof DENSITIES, Theme> {
  const base = { ...SHARED, scheme, color: PALETTES[scheme] };
  return {
    phone: { ...base, ...DENSITIES.phone, isPhone: true },
    desktop: { ...base, ...DENSITIES.desktop, isPhone: false },
  };
}

export const THEMES = { light: bothDensities('light'), dark: bothDensities('dark') };
export const ThemeContext = createContext(THEMES.light.phone);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}

/** The same mission, or site, has the same hue on every screen and device. */
export function hueOf(theme: Theme, id: string): Hue {
  const hues = Object.values(theme.color.mission);
  return hues[hueNumberOf(id) % hues.length] ?? theme.color.mission.blue;
}
