import { defineText } from '../../i18n/define-text';

export const useWeekSheetText = defineText('week-sheet', {
  en: {
    title: 'Fill from the plan',
    person: 'Person',
    toAdd: 'To add',
    recorded: '{{hours}} recorded',
    empty: 'Nothing to fill',
    emptyHint:
      'This lists the shifts that have ended with no hours, such as those of staff with no phone.',
    tickFirst: 'Tick the people to fill',
    save: 'Save',
    saveAndValidate: 'Save and validate',
    saved_one: '{{count}} entry added.',
    saved_other: '{{count}} entries added.',
    reason: 'Filled from the plan',
    add: 'Add hours for {{name}} on {{date}}',
    addDay: 'Add a day',
    apply: 'Apply',
    absent: 'Did not work',
  },
  fr: {
    title: 'Remplir d’après le planning',
    person: 'Personne',
    toAdd: 'À ajouter',
    recorded: '{{hours}} pointées',
    empty: 'Rien à remplir',
    emptyHint:
      'Vous trouverez ici les créneaux terminés sans heures, comme ceux du personnel sans téléphone.',
    tickFirst: 'Cochez les personnes à remplir',
    save: 'Enregistrer',
    saveAndValidate: 'Enregistrer et valider',
    saved_one: '{{count}} pointage ajouté.',
    saved_other: '{{count}} pointages ajoutés.',
    reason: 'Rempli d’après le planning',
    add: 'Ajouter des heures pour {{name}} le {{date}}',
    addDay: 'Ajouter un jour',
    apply: 'Appliquer',
    absent: 'N’a pas travaillé',
  },
});
