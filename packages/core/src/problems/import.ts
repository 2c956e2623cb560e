import type { Wordings } from './wording';

export const importProblems = {
  import_empty: {
    status: 400,
    en: 'There are no rows to import in this file.',
    fr: 'Ce fichier ne contient aucune ligne à importer.',
  },
  import_unreadable: {
    status: 400,
    en: 'This file is not CSV, text or .xlsx, or it is damaged or has a password. Save it as .xlsx or CSV.',
    fr: 'Ce fichier n’est ni CSV, ni texte, ni .xlsx, ou il est endommagé ou protégé. Enregistrez-le en .xlsx ou en CSV.',
  },
  import_open_quote: {
    status: 400,
    en: 'A quotation mark in row {row} is never closed.',
    fr: 'Un guillemet de la ligne {row} n’est jamais refermé.',
  },
  import_too_large: {
    status: 413,
    en: 'A file can hold {rows} rows, {columns} columns and {megabytes} MB at most. Split it, or copy out the part to import.',
    fr: 'Un fichier est limité à {rows} lignes, {columns} colonnes et {megabytes} Mo. Scindez-le, ou copiez la partie à importer.',
  },
  import_unpacks_too_large: {
    status: 413,
    en: 'This workbook is too large once unpacked. Copy the sheet to import into a new one, or save it as CSV.',
    fr: 'Ce classeur est trop volumineux une fois décompressé. Copiez la feuille dans un nouveau classeur, ou enregistrez-la en CSV.',
  },
  import_bad_rows: {
    status: 400,
    en: 'Nothing was imported. Row {row}: {cause}',
    fr: 'Rien n’a été importé. Ligne {row} : {cause}',
  },
  import_missing_column: {
    status: 400,
    en: 'No column is headed “{title}”.',
    fr: 'Aucune colonne ne s’intitule « {title} ».',
  },
  import_too_many_cells: {
    status: 400,
    en: 'This row has more cells than there are headings. Put quotes round a value that holds the separator.',
    fr: 'Cette ligne a plus de cellules qu’il n’y a d’en-têtes. Mettez entre guillemets une valeur qui contient le séparateur.',
  },
  import_bad_date: {
    status: 400,
    en: 'This is not a real date, or not on that weekday. Write it like 2027-01-31.',
    fr: 'Cette date n’existe pas, ou ne tombe pas ce jour-là. Écrivez-la comme 31/01/2027.',
  },
  import_no_name: {
    status: 400,
    en: 'This row is a new person, and has no name.',
    fr: 'Cette ligne est une nouvelle personne, et n’a pas de nom.',
  },
  import_bad_times: {
    status: 400,
    en: 'Write a start and an end, such as 06:00-14:00.',
    fr: 'Écrivez un début et une fin, comme 6h-14h.',
  },
  import_no_date: { status: 400, en: 'This shift has no date.', fr: 'Ce créneau n’a pas de date.' },
  import_wrong_day: {
    status: 400,
    en: '{date} is not this day.',
    fr: 'Le {date} ne correspond pas à ce jour.',
  },
  import_bad_number: {
    status: 400,
    en: 'Write a number such as 45.76.',
    fr: 'Écrivez un nombre comme 45,76.',
  },
  import_bad_hours: {
    status: 400,
    en: 'Write hours such as 35 or 37:30.',
    fr: 'Écrivez des heures comme 35 ou 37h30.',
  },
  import_bad_break: {
    status: 400,
    en: 'Write a break such as 30 or 0:30.',
    fr: 'Écrivez une pause comme 30 ou 0:30.',
  },
  import_bad_language: { status: 400, en: 'Write “en” or “fr”.', fr: 'Écrivez « fr » ou « en ».' },
  import_rounded_number: {
    status: 400,
    en: 'The spreadsheet has rounded this number. Format the column as text and type it again.',
    fr: 'Le tableur a arrondi ce numéro. Mettez la colonne au format texte et ressaisissez-le.',
  },
  import_formula_error: {
    status: 400,
    en: 'This cell holds a spreadsheet error. Correct it or empty it.',
    fr: 'Cette cellule contient une erreur du tableur. Corrigez-la ou videz-la.',
  },
  import_same_email: {
    status: 400,
    en: 'Same e-mail address as row {row}.',
    fr: 'Même adresse e-mail qu’à la ligne {row}.',
  },
  import_same_number: {
    status: 400,
    en: 'Same payroll number as row {row}.',
    fr: 'Même matricule qu’à la ligne {row}.',
  },
  import_same_name: {
    status: 400,
    en: 'Same name as row {row}.',
    fr: 'Même nom qu’à la ligne {row}.',
  },
  import_same_person: {
    status: 400,
    en: 'Same person as row {row}. If they are two, give each a payroll number or an e-mail address.',
    fr: 'Même personne qu’à la ligne {row}. S’il s’agit d’homonymes, donnez à chacun un matricule ou un e-mail.',
  },
  import_number_of_another: {
    status: 400,
    en: 'This payroll number belongs to {name}.',
    fr: 'Ce matricule appartient à {name}.',
  },
  import_email_of_another: {
    status: 400,
    en: 'This e-mail address belongs to {name}.',
    fr: 'Cette adresse e-mail appartient à {name}.',
  },
  import_own_access: {
    status: 400,
    en: 'This is you, and an import cannot take away your own access. Empty this cell.',
    fr: 'Il s’agit de vous, et un import ne peut pas vous retirer votre accès. Videz cette cellule.',
  },
} as const satisfies Wordings;
