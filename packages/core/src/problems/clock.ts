import type { Wordings } from './wording';

export const clockProblems = {
  too_many_breaks: {
    status: 400,
    en: 'This entry holds too many breaks. Clock out, then clock in again.',
    fr: 'Ce pointage compte trop de pauses. Pointez le départ, puis une nouvelle arrivée.',
  },
  time_in_future: {
    status: 400,
    en: 'This time has not come yet.',
    fr: 'Cette heure n’est pas encore passée.',
  },
  hours_already_recorded: {
    status: 409,
    en: '{name} already has hours at that time on {date}. Nothing was saved.',
    fr: '{name} a déjà des heures à ce moment-là le {date}. Rien n’a été enregistré.',
  },
  outside_week: {
    status: 400,
    en: 'Choose a day of this week.',
    fr: 'Choisissez un jour de cette semaine.',
  },
  sheet_too_long: {
    status: 400,
    en: 'Save at most 1,000 entries at a time.',
    fr: 'Enregistrez au plus 1 000 pointages à la fois.',
  },
  bad_pin: { status: 400, en: 'Enter 6 digits.', fr: 'Saisissez 6 chiffres.' },
  pin_too_simple: {
    status: 400,
    en: 'This PIN is too easy to guess. Choose another.',
    fr: 'Ce code est trop facile à deviner. Choisissez-en un autre.',
  },
  bad_pairing_code: {
    status: 400,
    en: 'This code is wrong, used or expired. Ask an admin for a new one.',
    fr: 'Ce code est erroné, déjà utilisé ou expiré. Demandez-en un autre à un administrateur.',
  },
  kiosk_revoked: {
    status: 401,
    en: 'An admin has revoked this kiosk.',
    fr: 'Un administrateur a révoqué cette borne.',
  },
  punched_after_revocation: {
    status: 403,
    en: 'This was punched after the kiosk was revoked.',
    fr: 'Ce pointage a été fait après la révocation de la borne.',
  },
} as const satisfies Wordings;
