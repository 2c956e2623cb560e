import type { Wordings } from './wording';

export const generalProblems = {
  invalid: { status: 400, en: 'This value is not valid.', fr: 'Cette valeur n’est pas valide.' },
  malformed: {
    status: 400,
    en: 'The request could not be read: {detail}',
    fr: 'La requête est illisible : {detail}',
  },
  required: { status: 400, en: 'This is required.', fr: 'Ce champ est obligatoire.' },
  text_too_long: { status: 400, en: 'This text is too long.', fr: 'Ce texte est trop long.' },
  bad_characters: {
    status: 400,
    en: 'This text holds characters that cannot be stored.',
    fr: 'Ce texte contient des caractères qui ne peuvent pas être enregistrés.',
  },
  bad_email: {
    status: 400,
    en: 'Enter an e-mail address such as name@example.com.',
    fr: 'Saisissez une adresse e-mail comme nom@exemple.fr.',
  },
  bad_phone: {
    status: 400,
    en: 'Enter a phone number such as +44 20 7946 0000.',
    fr: 'Saisissez un numéro de téléphone comme 06 39 98 00 00.',
  },
  bad_date: {
    status: 400,
    en: 'Enter a real date, such as 2027-01-31.',
    fr: 'Saisissez une date qui existe, comme 2027-01-31.',
  },
  bad_time: {
    status: 400,
    en: 'Enter a time such as 9:30.',
    fr: 'Saisissez une heure comme 9h30.',
  },
  bad_instant: {
    status: 400,
    en: 'Give a date and time with an offset, such as 2027-01-31T09:00:00+01:00.',
    fr: 'Indiquez une date et une heure avec un décalage, comme 2027-01-31T09:00:00+01:00.',
  },
  bad_amount: {
    status: 400,
    en: 'Enter an amount such as 18.50.',
    fr: 'Saisissez un montant comme 18,50.',
  },
  bad_minutes: {
    status: 400,
    en: 'Enter a whole number of minutes, 0 or more.',
    fr: 'Saisissez un nombre entier de minutes, 0 ou plus.',
  },
  bad_time_zone: {
    status: 400,
    en: 'Choose a time zone such as Europe/Paris.',
    fr: 'Choisissez un fuseau horaire comme Europe/Paris.',
  },
  bad_cursor: {
    status: 400,
    en: 'This cursor did not come from this list.',
    fr: 'Ce curseur ne provient pas de cette liste.',
  },
  end_before_start: {
    status: 400,
    en: 'The end must be after the start.',
    fr: 'La fin doit être après le début.',
  },
  range_too_long: {
    status: 400,
    en: 'Choose a shorter range of dates.',
    fr: 'Choisissez une période plus courte.',
  },
  file_expected: {
    status: 400,
    en: 'Send the file’s bytes as application/octet-stream.',
    fr: 'Envoyez le contenu du fichier en application/octet-stream.',
  },
  unauthenticated: {
    status: 401,
    en: 'Sign in to continue.',
    fr: 'Connectez-vous pour continuer.',
  },
  deactivated: {
    status: 401,
    en: 'This account has been deactivated. Ask an admin of your company.',
    fr: 'Ce compte a été désactivé. Adressez-vous à un administrateur de votre entreprise.',
  },
  forbidden: {
    status: 403,
    en: 'Your role does not allow this.',
    fr: 'Votre rôle ne le permet pas.',
  },
  cross_site: {
    status: 403,
    en: 'This request came from another website.',
    fr: 'Cette requête provient d’un autre site web.',
  },
  not_found: {
    status: 404,
    en: 'This record does not exist, or is not yours to see.',
    fr: 'Cet élément n’existe pas ou ne vous est pas accessible.',
  },
  stale_version: {
    status: 409,
    en: 'Someone changed this meanwhile. Look at it again, then retry.',
    fr: 'Quelqu’un l’a modifié entre-temps. Vérifiez-le, puis réessayez.',
  },
  wrong_status: {
    status: 409,
    en: 'This cannot be done in the record’s present status.',
    fr: 'L’état actuel de cet élément ne le permet pas.',
  },
  period_locked: {
    status: 409,
    en: 'This date is in a locked pay period.',
    fr: 'Cette date appartient à une période de paie verrouillée.',
  },
  too_large: {
    status: 413,
    en: 'This is too large to send.',
    fr: 'Cet envoi est trop volumineux.',
  },
  rate_limited: {
    status: 429,
    en: 'Too many attempts. Wait a few minutes, then try again.',
    fr: 'Trop de tentatives. Patientez quelques minutes, puis réessayez.',
  },
  internal: {
    status: 500,
    en: 'Something went wrong on the server. Try again.',
    fr: 'Une erreur est survenue sur le serveur. Réessayez.',
  },
  unavailable: {
    status: 503,
    en: 'The server cannot be reached. Try again in a moment.',
    fr: 'Le serveur est injoignable. Réessayez dans un instant.',
  },
} as const satisfies Wordings;
