import type { Wordings } from './wording';

export const organisationProblems = {
  site_has_history: {
    status: 409,
    en: 'This site has validated hours for its client, so it cannot move to another. Copy the site instead.',
    fr: 'Ce site a des heures validées pour son client : il ne peut pas en changer. Copiez plutôt le site.',
  },
  half_position: {
    status: 400,
    en: 'Give both latitude and longitude, or neither.',
    fr: 'Indiquez la latitude et la longitude, ou aucune des deux.',
  },
  bad_position: {
    status: 400,
    en: 'Enter latitude then longitude, such as 51.5072, -0.1276.',
    fr: 'Saisissez la latitude puis la longitude, comme 45.7640, 4.8357.',
  },
  bad_radius: {
    status: 400,
    en: 'Enter a whole number of metres, from 10 to 100,000.',
    fr: 'Saisissez un nombre entier de mètres, de 10 à 100 000.',
  },
  segment_code_taken: {
    status: 409,
    en: 'Another cost segment has this code.',
    fr: 'Un autre segment de coût porte déjà ce code.',
  },
  geocoder_unavailable: {
    status: 503,
    en: 'Addresses cannot be looked up at the moment. Place the pin by hand.',
    fr: 'La recherche d’adresse est indisponible. Placez le repère à la main.',
  },
} as const satisfies Wordings;
