import type { Wordings } from './wording';

export const payrollProblems = {
  period_overlap: {
    status: 409,
    en: 'Another pay period already covers some of these dates.',
    fr: 'Une autre période de paie couvre déjà certaines de ces dates.',
  },
  period_exported: {
    status: 409,
    en: 'This period’s export has been downloaded. Put it right with an adjustment in a later period.',
    fr: 'L’export de cette période a été téléchargé. Corrigez par une régularisation sur une période suivante.',
  },
  period_not_locked: {
    status: 409,
    en: 'Lock the period first.',
    fr: 'Verrouillez d’abord la période.',
  },
  period_has_corrections: {
    status: 409,
    en: 'Remove this period’s adjustments first.',
    fr: 'Retirez d’abord les régularisations de cette période.',
  },
  export_incomplete: {
    status: 409,
    en: 'The file was not written. {gaps}',
    fr: 'Le fichier n’a pas été produit. {gaps}',
  },
  own_adjustment: {
    status: 403,
    en: 'Someone else must adjust your own hours.',
    fr: 'Une autre personne doit régulariser vos propres heures.',
  },
  bad_correction: {
    status: 400,
    en: 'Enter the hours, such as 1.5, up to 1,000.',
    fr: 'Saisissez les heures, comme 1,5, jusqu’à 1 000.',
  },
  after_period: {
    status: 400,
    en: 'Choose a date in this period or before it.',
    fr: 'Choisissez une date de cette période ou antérieure.',
  },
  bad_duration: {
    status: 400,
    en: 'Enter a length of time, of a week at most.',
    fr: 'Saisissez une durée, d’une semaine au plus.',
  },
  bad_percent: {
    status: 400,
    en: 'Enter a whole percentage such as 25, up to 400.',
    fr: 'Saisissez un pourcentage entier comme 25, jusqu’à 400.',
  },
  bad_weeks: { status: 400, en: 'Enter 1 to 52 weeks.', fr: 'Saisissez de 1 à 52 semaines.' },
  bad_region: {
    status: 400,
    en: 'Choose a country or region from the list.',
    fr: 'Choisissez un pays ou une région de la liste.',
  },
  tiers_not_rising: {
    status: 400,
    en: 'Each threshold must be higher than the one above it.',
    fr: 'Chaque seuil doit être plus élevé que le précédent.',
  },
  bad_pay_code: {
    status: 400,
    en: 'Use plain letters, digits and dashes.',
    fr: 'Utilisez des lettres sans accent, des chiffres et des tirets.',
  },
} as const satisfies Wordings;
