import { defineText } from '../../i18n/define-text';

export const useCrewText = defineText('crew', {
  en: {
    title: 'Crew clock',
    site: 'Site',
    others: 'Others',
    everyone: 'Everyone',
    atWork: '{{at}} of {{of}} clocked in',
    you: '{{name}} (you)',
    onlyFor: 'Punch for {{name}} alone',
    add: 'Add someone',
    people_one: '{{count}} person',
    people_other: '{{count}} people',
    nobody: 'Tick the people to punch for.',
  },
  fr: {
    title: 'Pointage d’équipe',
    site: 'Site',
    others: 'Autres',
    everyone: 'Tout le monde',
    atWork: '{{at}} sur {{of}} en poste',
    you: '{{name}} (vous)',
    onlyFor: 'Pointer pour {{name}} uniquement',
    add: 'Ajouter quelqu’un',
    people_one: '{{count}} personne',
    people_other: '{{count}} personnes',
    nobody: 'Cochez les personnes à pointer.',
  },
});
