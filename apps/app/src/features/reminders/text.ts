import { defineText } from '../../i18n/define-text';

export const useRemindersText = defineText('reminders', {
  en: {
    open: 'Open',
    dismiss: 'Dismiss',
    offer: 'Get a reminder of your tasks, and if you forget to clock out.',
    accept: 'Turn on reminders',
    decline: 'Not now',
    granted: 'Reminders are on.',
    refused: 'Reminders will show inside the app only.',
  },
  fr: {
    open: 'Ouvrir',
    dismiss: 'Fermer',
    offer: 'Recevez un rappel de vos tâches, et si vous oubliez de pointer le départ.',
    accept: 'Activer les rappels',
    decline: 'Plus tard',
    granted: 'Les rappels sont activés.',
    refused: 'Les rappels s’afficheront seulement dans l’application.',
  },
});
