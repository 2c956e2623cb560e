import { defineText } from '../../i18n/define-text';

export const useKioskText = defineText('kiosk', {
  en: {
    setUp: 'Set up a kiosk',
    openKiosk: 'Open the kiosk',
    pairHint:
      'Staff will punch on this device with their PIN. An admin gets the code under Settings, Kiosks.',
    code: 'Pairing code',
    pair: 'Pair this device',
    signsOut: 'Pairing signs you out, since other people will use this device.',
    expired: 'This kiosk must be paired again. Ask an admin for a new code for “{{name}}”.',
    sendFirst:
      'This device still holds punches. Connect it to the network so that they are sent before it is paired again.',
    whoAreYou: 'Tap your name',
    search: 'Find your name',
    noMatch: 'No name matches. Ask an admin for a PIN for this site.',
    more_one: 'Search to find {{count}} more person.',
    more_other: 'Search to find {{count}} more people.',
    enterPin: 'Enter your PIN',
    erase: 'Erase the last digit',
    wrongPin: 'Wrong PIN. Try again.',
    locked: 'Too many wrong PINs. Try again at {{time}}, or ask your team leader to clock you in.',
    cancel: 'Cancel',
    done: 'Done',
    clock_in: 'Clocked in at {{time}}',
    arrive: 'Arrived at {{time}}',
    start_break: 'Break started at {{time}}',
    end_break: 'Break ended at {{time}}',
    clock_out: 'Clocked out at {{time}}',
  },
  fr: {
    setUp: 'Installer une borne',
    openKiosk: 'Ouvrir la borne',
    pairHint:
      'Le personnel pointera sur cet appareil avec son code PIN. Un administrateur obtient le code dans Paramètres, Bornes.',
    code: 'Code d’association',
    pair: 'Associer cet appareil',
    signsOut: 'L’association vous déconnecte, car d’autres personnes utiliseront cet appareil.',
    expired:
      'Cette borne doit être associée de nouveau. Demandez un nouveau code pour « {{name}} ».',
    sendFirst:
      'Cet appareil détient encore des pointages. Connectez-le au réseau pour les envoyer avant de l’associer de nouveau.',
    whoAreYou: 'Touchez votre nom',
    search: 'Cherchez votre nom',
    noMatch: 'Aucun nom ne correspond. Demandez un code PIN pour ce site à un administrateur.',
    more_one: 'Cherchez pour trouver {{count}} autre personne.',
    more_other: 'Cherchez pour trouver {{count}} autres personnes.',
    enterPin: 'Saisissez votre code PIN',
    erase: 'Effacer le dernier chiffre',
    wrongPin: 'Code erroné. Réessayez.',
    locked:
      'Trop de codes erronés. Réessayez à {{time}}, ou demandez à votre responsable de pointer pour vous.',
    cancel: 'Annuler',
    done: 'Terminé',
    clock_in: 'Arrivée pointée à {{time}}',
    arrive: 'Arrivée à {{time}}',
    start_break: 'Pause commencée à {{time}}',
    end_break: 'Pause terminée à {{time}}',
    clock_out: 'Départ pointé à {{time}}',
  },
});
