import type { Wordings } from './wording';

export const entryProblems = {
  entry_already_open: {
    status: 409,
    en: 'Already clocked in. Clock out before clocking in again.',
    fr: 'Un pointage est déjà en cours. Pointez le départ avant une nouvelle arrivée.',
  },
  entry_overlap: {
    status: 409,
    en: 'These hours overlap a validated entry of the same person. Correct or reject one of them.',
    fr: 'Ces heures chevauchent un pointage validé de la même personne. Corrigez ou refusez l’un des deux.',
  },
  entry_needs_correction: {
    status: 409,
    en: 'This entry ends before it starts. Correct its times first.',
    fr: 'Ce pointage se termine avant de commencer. Corrigez d’abord ses horaires.',
  },
  own_hours: {
    status: 403,
    en: 'Someone else must validate your own hours.',
    fr: 'Vos propres heures doivent être validées par quelqu’un d’autre.',
  },
  break_exceeds_entry: {
    status: 400,
    en: 'The break is longer than the time between clock-in and clock-out.',
    fr: 'La pause dépasse le temps écoulé entre l’arrivée et le départ.',
  },
} as const satisfies Wordings;
