import type { Wordings } from './wording';

export const accountProblems = {
  password_too_short: {
    status: 400,
    en: 'Use at least 8 characters. A few words make a good password.',
    fr: 'Utilisez au moins 8 caractères. Quelques mots font un bon mot de passe.',
  },
  password_too_common: {
    status: 400,
    en: 'This password is too easy to guess. Try a few unrelated words.',
    fr: 'Ce mot de passe est trop facile à deviner. Essayez quelques mots sans rapport.',
  },
  wrong_password: {
    status: 400,
    en: 'This is not your current password.',
    fr: 'Ce n’est pas votre mot de passe actuel.',
  },
  own_email_needs_password: {
    status: 400,
    en: 'To change your own e-mail address, give your password on your page under People.',
    fr: 'Pour modifier votre propre adresse e-mail, saisissez votre mot de passe sur votre fiche, dans Personnes.',
  },
  bad_code: {
    status: 400,
    en: 'This code is wrong, already used or expired. Ask for a new one.',
    fr: 'Ce code est incorrect, déjà utilisé ou expiré. Demandez-en un nouveau.',
  },
  bad_currency: {
    status: 400,
    en: 'Choose a currency such as EUR.',
    fr: 'Choisissez une devise comme EUR.',
  },
  bad_contract_hours: {
    status: 400,
    en: 'Enter the hours of one week, such as 35 or 37.5.',
    fr: 'Saisissez les heures d’une semaine, comme 35 ou 37,5.',
  },
  client_required: {
    status: 400,
    en: 'Choose the client that this person works for.',
    fr: 'Choisissez le client pour lequel cette personne travaille.',
  },
  staff_cannot_become_client: {
    status: 400,
    en: 'A member of staff cannot become a client user. Add them again as a new person.',
    fr: 'Un membre du personnel ne peut pas devenir utilisateur client. Ajoutez-le comme nouvelle personne.',
  },
  wrong_second_factor: {
    status: 400,
    en: 'This code is wrong or already used. Wait for the next one and try again.',
    fr: 'Ce code est incorrect ou déjà utilisé. Attendez le suivant et réessayez.',
  },
  wrong_credentials: {
    status: 401,
    en: 'The e-mail address, sign-in name or password is wrong.',
    fr: 'L’adresse e-mail, l’identifiant ou le mot de passe est incorrect.',
  },
  client_access_off: {
    status: 401,
    en: 'Your agency has closed client access. Contact them to have it reopened.',
    fr: 'Votre agence a fermé l’accès client. Contactez-la pour le rouvrir.',
  },
  two_step_required: {
    status: 403,
    en: 'Your company requires two-step sign-in for your role.',
    fr: 'Votre entreprise exige la connexion en deux étapes pour votre rôle.',
  },
  sign_up_closed: {
    status: 403,
    en: 'This server does not take new companies. Ask for an invite.',
    fr: 'Ce serveur n’accepte pas de nouvelles entreprises. Demandez une invitation.',
  },
  choose_company: {
    status: 409,
    en: 'You have an account with several companies. Choose one.',
    fr: 'Vous avez un compte dans plusieurs entreprises. Choisissez-en une.',
  },
  second_factor_required: {
    status: 409,
    en: 'Enter the code from your authenticator app.',
    fr: 'Saisissez le code de votre application d’authentification.',
  },
  own_two_step_first: {
    status: 409,
    en: 'Turn on two-step sign-in for your own account first.',
    fr: 'Activez d’abord la connexion en deux étapes pour votre propre compte.',
  },
  confirm_email_first: {
    status: 409,
    en: 'Confirm your e-mail address before inviting this many people. The link is in your inbox.',
    fr: 'Confirmez votre adresse e-mail avant d’inviter autant de personnes. Le lien est dans votre boîte de réception.',
  },
  email_taken: {
    status: 409,
    en: 'Someone in this company already has this e-mail address.',
    fr: 'Une personne de cette entreprise a déjà cette adresse e-mail.',
  },
  payroll_number_taken: {
    status: 409,
    en: 'Someone else has this payroll number.',
    fr: 'Une autre personne a déjà ce matricule.',
  },
  last_admin: {
    status: 409,
    en: 'The company needs one active admin who has joined. Make someone else an admin first.',
    fr: 'L’entreprise doit garder un administrateur actif et inscrit. Nommez d’abord quelqu’un d’autre.',
  },
  agency_mode_required: {
    status: 400,
    en: 'Client users need agency mode. Switch it on in the settings.',
    fr: 'Les utilisateurs clients nécessitent le mode agence. Activez-le dans les paramètres.',
  },
  already_joined: {
    status: 409,
    en: 'This person has already joined. They can reset their password from the sign-in screen.',
    fr: 'Cette personne est déjà inscrite. Elle peut réinitialiser son mot de passe depuis l’écran de connexion.',
  },
  reactivate_first: {
    status: 409,
    en: 'This person is deactivated. Reactivate them first.',
    fr: 'Cette personne est désactivée. Réactivez-la d’abord.',
  },
  currency_in_use: {
    status: 409,
    en: 'Hours have already been validated in this currency, so it cannot change.',
    fr: 'Des heures ont déjà été validées dans cette devise : elle ne peut plus changer.',
  },
} as const satisfies Wordings;
