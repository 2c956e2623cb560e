import type { Wordings } from './wording';

export const missionProblems = {
  too_many_tasks: {
    status: 400,
    en: 'A mission can have 200 tasks at most.',
    fr: 'Une mission peut compter 200 tâches au plus.',
  },
  mission_in_use: {
    status: 409,
    en: 'This mission already has shifts or hours at its site. Create a new one for the other site.',
    fr: 'Cette mission a déjà des créneaux ou des heures sur son site. Créez-en une autre pour le nouveau site.',
  },
} as const satisfies Wordings;
