import { defineText } from '../../i18n/define-text';

export const useRatesText = defineText('rates', {
  en: {
    set: 'Set',
    change: 'Change',
    amount: 'Amount per hour',
    from: 'Applies from',
    fromHint: 'Hours worked before this date keep their rate.',
    firstHint: 'The first rate also covers all the hours already recorded.',
    since: 'From {{date}}',
    always: 'From the start',
    current: 'Current',
    upcoming: 'Upcoming',
  },
  fr: {
    set: 'Définir',
    change: 'Modifier',
    amount: 'Montant horaire',
    from: 'À partir du',
    fromHint: 'Les heures antérieures à cette date gardent leur taux.',
    firstHint: 'Le premier taux couvre aussi toutes les heures déjà enregistrées.',
    since: 'À partir du {{date}}',
    always: 'Depuis le début',
    current: 'En vigueur',
    upcoming: 'À venir',
  },
});
