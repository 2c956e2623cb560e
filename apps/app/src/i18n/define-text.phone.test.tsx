import { renderHook } from '@testing-library/react-native';
import { defineText } from './define-text';
import { setLanguage } from './language';

const useText = defineText('define-text-test', {
  en: {
    shifts_one: '{{count}} shift',
    shifts_other: '{{count}} shifts',
    remove: 'Remove “{{name}}”?',
  },
  fr: {
    shifts_one: '{{count}} créneau',
    shifts_other: '{{count}} créneaux',
    remove: 'Retirer « {{name}} » ?',
  },
});

async function getTranslator(language) {
  setLanguage(language);
  return (await renderHook(useText)).result.current;
}

test('a count has its thousands grouped', async () => {
  const t = await getTranslator('en');
  expect(t('shifts', { count: 2500 })).toBe('2,500 shifts');
});

test('French punctuation is attached with no-break spaces', async () => {
  const t = await getTranslator('fr');
  expect(t('remove', { name: 'Quai' })).toBe('Retirer «\u00a0Quai\u00a0»\u00a0?');
});
