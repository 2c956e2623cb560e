import { ApiError } from '@timesheet/core/api/error';
import { describeProblem, isProblem } from '@timesheet/core/problems/catalogue';
import { useCallback } from 'react';
import { NetworkError } from '../api/client';
import { StoreError } from '../sync/ledger';
import { defineText } from './define-text';
import { useLanguage } from './language';

const useText = defineText('errors', {
  en: {
    offline: 'You are offline. This needs a connection.',
    unreachable: 'The server cannot be reached. Check your connection, then try again.',
    store: 'Not saved: this device’s storage is full or failing. Free some space, then try again.',
    unexpected: 'Something went wrong. Try again.',
  },
  fr: {
    offline: 'Vous êtes hors ligne. Une connexion est nécessaire.',
    unreachable: 'Le serveur est injoignable. Vérifiez votre connexion, puis réessayez.',
    store:
      'Non enregistré : le stockage de cet appareil est plein ou défaillant. Libérez de l’espace, puis réessayez.',
    unexpected: 'Une erreur est survenue. Réessayez.',
  },
});

/** Words whatever was thrown, or a problem's name such as a form field's message. */
export function useErrorText(): (error: unknown) => string {
  const language = useLanguage();
  const t = useText();
  return useCallback(
    (error) => {
      if (error instanceof ApiError) {
        return describeProblem(error.problem, language, error.details.values);
      }
      if (error instanceof NetworkError) return t(error.reason);
      if (error instanceof StoreError) return t('store');
      if (typeof error !== 'string') return t('unexpected');
      return describeProblem(isProblem(error) ? error : 'invalid', language);
    },
    [language, t],
  );
}
