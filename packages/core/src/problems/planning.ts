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
  shift_overlaps_published: {
    status: 409,
    en: 'This person still sees another shift at that time. Publish the change to that shift first.',
    fr: 'Cette personne voit encore un autre créneau à ce moment-là. Publiez d’abord la modification de celui-ci.',
  },
  shift_person_inactive: {
    status: 400,
    en: 'This person is deactivated.',
    fr: 'Cette personne est désactivée.',
  },
  shift_site_inactive: {
    status: 400,
    en: 'This site is deactivated.',
    fr: 'Ce site est désactivé.',
  },
  shift_mission_inactive: {
    status: 400,
    en: 'This mission is closed.',
    fr: 'Cette mission est terminée.',
  },
  shift_moving_away: {
    status: 409,
    en: 'Another planner is moving this shift to a site that is not yours.',
    fr: 'Un autre planificateur déplace ce créneau vers un site qui n’est pas le vôtre.',
  },
  shift_on_leave: {
    status: 409,
    en: 'This person is away that day.',
    fr: 'Cette personne est absente ce jour-là.',
  },
  shift_already_planned: {
    status: 409,
    en: 'This shift is already in the plan.',
    fr: 'Ce créneau est déjà au planning.',
  },
  shift_has_change: {
    status: 409,
    en: 'This shift has an unpublished change. Publish or discard it first.',
    fr: 'Ce créneau a une modification non publiée. Publiez-la ou abandonnez-la d’abord.',
  },
  shift_taken: {
    status: 409,
    en: 'This shift is no longer available.',
    fr: 'Ce créneau n’est plus disponible.',
  },
  shift_started: {
    status: 409,
    en: 'This shift has already started.',
    fr: 'Ce créneau a déjà commencé.',
  },
  shift_not_eligible: {
    status: 409,
    en: 'Taking this shift needs someone who is free, available, qualified and within working-time limits.',
    fr: 'Pour prendre ce créneau, il faut être libre, disponible, qualifié et dans les limites de temps de travail.',
  },
  too_many_shifts: {
    status: 400,
    en: 'That is more than 100,000 shifts at once. Choose fewer people, sites or dates.',
    fr: 'Cela fait plus de 100 000 créneaux à la fois. Choisissez moins de personnes, de sites ou de dates.',
  },
  rota_too_large: {
    status: 400,
    en: 'A rota holds 5,000 shifts at most. Print one site or one week at a time.',
    fr: 'Un planning imprimé contient 5 000 créneaux au plus. Imprimez un site ou une semaine à la fois.',
  },
  absence_overlap: {
    status: 409,
    en: 'There is already an absence or a request on one of these dates.',
    fr: 'Il existe déjà une absence ou une demande à l’une de ces dates.',
  },
  absence_day_too_long: {
    status: 400,
    en: 'A day counts 24 hours at most.',
    fr: 'Une journée compte 24 heures au plus.',
  },
  absence_own: {
    status: 403,
    en: 'Another manager or an admin decides on your own leave.',
    fr: 'Un autre responsable ou un administrateur décide de vos propres congés.',
  },
} as const satisfies Wordings;
