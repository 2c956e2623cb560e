import { Appearance } from 'react-native';
import type { Theme, ThemePreference } from './theme';

/** Makes what the system draws (keyboard, pickers, status bar) follow the user's choice. */
export function applyTheme(preference: ThemePreference, _theme: Theme): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
