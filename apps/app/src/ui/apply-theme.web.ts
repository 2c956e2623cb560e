import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import './page.css';
import type { Theme, ThemePreference } from './theme';

// Metro does not follow `url()` in a style sheet, so the typeface is declared here. A browser
// fetches the second file only for a name that needs it.
const SUBSETS = [
  [latin, 'U+0-FF, U+152-153, U+2000-206F, U+20AC, U+2212'],
  [latinExtended, 'U+100-151, U+154-2AF, U+1E00-1EFF'],
];
for (const [url, unicodeRange] of SUBSETS) {
  document.fonts.add(
    new FontFace('Inter Variable', `url("${url}")`, {
      weight: '100 900',
      display: 'swap',
      unicodeRange,
    }),
  );
}

/** Makes what the browser draws (scroll bars, date pickers, focus rings) follow the theme. */
export function applyTheme(_preference: ThemePreference, { scheme, color }: Theme): void {
  const { style, dataset } = document.documentElement;
  dataset.scheme = scheme;
  style.colorScheme = scheme;
  style.backgroundColor = color.surface.canvas;
  style.setProperty('--focus', color.border.focus);
}
