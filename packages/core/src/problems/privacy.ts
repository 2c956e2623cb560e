import type { Wordings } from './wording';

export const privacyProblems = {
  person_still_active: {
    status: 409,
    en: 'Deactivate this person first.',
    fr: 'Désactivez d’abord cette personne.',
  },
  person_has_waiting_hours: {
    status: 409,
    en: 'Some of this person’s hours still wait for a decision. Validate or reject them first.',
    fr: 'Des heures de cette personne attendent encore une décision. Validez-les ou refusez-les d’abord.',
  },
  person_has_unpaid_hours: {
    status: 409,
    en: 'Some of this person’s hours have not gone to payroll yet. Lock and export their pay period first.',
    fr: 'Des heures de cette personne ne sont pas encore passées en paie. Verrouillez et exportez d’abord leur période de paie.',
  },
  person_anonymised: {
    status: 409,
    en: 'An anonymised person cannot be changed.',
    fr: 'Une personne anonymisée ne peut plus être modifiée.',
  },
  wrong_company_name: {
    status: 400,
    en: 'This is not the company’s name.',
    fr: 'Ce n’est pas le nom de l’entreprise.',
  },
} as const satisfies Wordings;
