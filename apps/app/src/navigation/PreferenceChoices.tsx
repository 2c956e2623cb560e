import { LANGUAGES } from '@timesheet/core/languages';
import type { ReactNode } from 'react';
import { LANGUAGE_NAMES, useLanguage } from '../i18n/language';
import { usePreferences } from '../preferences/preferences';
import { Stack } from '../ui/Layout';
import { Segmented } from '../ui/Tabs';
import { Text } from '../ui/Text';
import { useNavigationText } from './text';

const THEMES = ['system', 'light', 'dark'] as const;

export function LanguageChoice(): ReactNode {
  const [, choose] = usePreferences();
  return (
    <Segmented
      label={useNavigationText()('language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={useLanguage()}
      onChange={(language) => choose({ language })}
    />
  );
}

export function PreferenceChoices(): ReactNode {
  const t = useNavigationText();
  const [{ theme }, choose] = usePreferences();
  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="label" tone="muted">
          {t('language')}
        </Text>
        <LanguageChoice />
      </Stack>
      <Stack gap="xs">
        <Text variant="label" tone="muted">
          {t('theme')}
        </Text>
        <Segmented
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(value) }))}
          value={theme}
          onChange={(choice) => choose({ theme: choice })}
        />
      </Stack>
    </Stack>
  );
}
