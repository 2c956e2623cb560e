import './page.css';
import type { Theme, ThemePreference } from './theme';

/** Makes what the browser draws (scroll bars, date pickers, focus rings) follow the theme. */
export function applyTheme(_preference: ThemePreference, { scheme, color }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = color.surface.canvas;
  style.setProperty('--focus', color.border.focus);
}
