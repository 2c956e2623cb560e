import type { Language } from '@timesheet/core/languages';
import { i18n, useLanguage } from './language';

/** `days_one` and `days_other` are asked for as `days`, with a `count`. */
type WithoutPlural<Key> = Key extends `${infer Base}_${'zero' | 'one' | 'other'}` ? Base : Key;

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

/** French has a space before `?!:;»` and after `«`, where a line must not break. */
function insertNoBreakSpaces(templates: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(templates).map(([key, template]) => [
      key,
      template.replace(/ ([?!:;»])/g, '\u00a0$1').replaceAll('« ', '«\u00a0'),
    ]),
  );
}

/** Groups thousands. Smaller counts skip `Intl`, whose first use is slow. */
function formatCount(count: number, language: Language): string {
  return count < 1000 ? String(count) : count.toLocaleString(language);
}

/**
 * Declares a feature's words and returns the hook that reads them. They load with the feature's
 * code, and a key that French lacks does not compile. `{{name}}` stands for a value.
 */
export function defineText<Key extends string>(
  namespace: string,
  words: { en: Record<Key, string>; fr: Record<NoInfer<Key>, string> },
): () => Translate<WithoutPlural<Key>> {
  function translator(language: Language): Translate<string> {
    const templates = language === 'fr' ? insertNoBreakSpaces(words.fr) : words[language];
    i18n.addResourceBundle(language, namespace, templates);
    return (key, values) => {
      const count = typeof values?.count === 'number' ? values.count : undefined;
      const replace =
        count === undefined ? values : { ...values, count: formatCount(count, language) };
      return i18n.t(key, { lng: language, ns: namespace, count, replace });
    };
  }
  const translators = { en: translator('en'), fr: translator('fr') };

  return function useText() {
    return translators[useLanguage()];
  };
}
