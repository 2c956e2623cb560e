import type { Language } from '@timesheet/core/languages';
import { i18n, useLanguage } from './language';

/** `days_one` and `days_other` are asked for as `days`, with a `count`. */
type WithoutPlural<Key> = Key extends `${infer Base}_${'zero' | 'one' | 'other'}` ? Base : Key;

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

/**
 * Declares a feature's words and returns the hook that reads them. They load with the feature's
 * code, and a key that French lacks does not compile. `{{name}}` stands for a value.
 */
export function defineText<Key extends string>(
  namespace: string,
  words: { en: Record<Key, string>; fr: Record<NoInfer<Key>, string> },
): () => Translate<WithoutPlural<Key>> {
  function translator(language: Language): Translate<string> {
    i18n.addResourceBundle(language, namespace, words[language]);
    return (key, values) => {
      const count = typeof values?.count === 'number' ? values.count : undefined;
      return i18n.t(key, { lng: language, ns: namespace, count, replace: values });
    };
  }
  const translators = { en: translator('en'), fr: translator('fr') };

  return function useText() {
    return translators[useLanguage()];
  };
}
