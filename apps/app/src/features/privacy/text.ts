import { defineText } from '../../i18n/define-text';

export const usePrivacyText = defineText('privacy', {
  en: {
    title: 'Company data',
    import: 'Bring data in',
    importHint: 'People, sites, shifts and more, from a spreadsheet.',
    importAction: 'Import',
    archive: 'Take everything with you',
    archiveHint:
      'One archive of CSV files: people, plans, hours with their history, pay periods and statements. Passwords and other people’s conversations are left out.',
    archiveAction: 'Download everything',
    leavers: 'Former staff',
    leaversHint:
      'Open a deactivated person to anonymise them. Their hours and costs stay in every total.',
    leaversAction: 'Open People',

    close: 'Close the company',
    closeHint:
      'Signs everyone out and erases every record, hours and pay periods included. This cannot be undone.',
    closeWarning:
      'The law may oblige you to keep records of working time for years. Download everything first.',
    closeName: 'Type “{{name}}” to confirm',
    closeAction: 'Erase everything',
    closed: 'The company is closed, and its data is being erased.',
    password: 'Your password',

    own: 'Your data',
    ownHint:
      'Your details, shifts, hours, time off and messages, as an archive of spreadsheet files.',
    ownAction: 'Download my data',

    anonymise: 'Anonymise',
    anonymiseTitle: 'Anonymise {{name}}?',
    anonymiseHint:
      'Erases their name, contact details, payroll number, positions, notes and messages, also from past exports and statements. Hours and amounts stay.',
    anonymiseWarning:
      'This cannot be undone. Wait until their last hours are sent from their phone and paid.',
    anonymised: 'Anonymised. Only their hours and amounts remain.',
  },
  fr: {
    title: 'Données de l’entreprise',
    import: 'Reprendre des données',
    importHint: 'Personnes, sites, créneaux et plus encore, depuis un tableur.',
    importAction: 'Importer',
    archive: 'Tout emporter',
    archiveHint:
      'Une archive de fichiers CSV : personnes, plannings, heures avec leur historique, périodes de paie et relevés. Les mots de passe et les conversations des autres n’y figurent pas.',
    archiveAction: 'Tout télécharger',
    leavers: 'Anciens salariés',
    leaversHint:
      'Ouvrez une personne désactivée pour l’anonymiser. Ses heures et ses coûts restent dans tous les totaux.',
    leaversAction: 'Ouvrir Personnes',

    close: 'Fermer l’entreprise',
    closeHint:
      'Déconnecte tout le monde et efface toutes les données, heures et périodes de paie comprises. C’est irréversible.',
    closeWarning:
      'La loi peut vous obliger à conserver les relevés d’heures pendant des années. Téléchargez d’abord l’archive.',
    closeName: 'Saisissez « {{name}} » pour confirmer',
    closeAction: 'Tout effacer',
    closed: 'L’entreprise est fermée, et ses données sont en cours d’effacement.',
    password: 'Votre mot de passe',

    own: 'Vos données',
    ownHint:
      'Vos coordonnées, créneaux, heures, absences et messages, dans une archive de fichiers pour tableur.',
    ownAction: 'Télécharger mes données',

    anonymise: 'Anonymiser',
    anonymiseTitle: 'Anonymiser {{name}} ?',
    anonymiseHint:
      'Efface son nom, ses coordonnées, son matricule, ses positions, ses notes et ses messages, y compris des exports et relevés passés. Les heures et les montants restent.',
    anonymiseWarning:
      'C’est irréversible. Attendez que ses dernières heures soient envoyées par son téléphone et payées.',
    anonymised: 'Personne anonymisée. Seuls ses heures et ses montants restent.',
  },
});
