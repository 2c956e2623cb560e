import type { Wordings } from './wording';

export const planningProblems = {
  shift_too_long: {
    status: 400,
    en: 'A shift lasts 16 hours at most.',
    fr: 'Un créneau dure 16 heures au plus.',
  },
  shift_break_too_long: {
    status: 400,
    en: 'The break cannot be longer than the shift.',
    fr: 'La pause ne peut pas dépasser la durée du créneau.',
  },
  shift_overlap: {
    status: 409,
    en: 'This person already has a shift at that time.',
    fr: 'Cette personne a déjà un créneau à ce moment-là.',
  },
} as const satisfies Wordings;
