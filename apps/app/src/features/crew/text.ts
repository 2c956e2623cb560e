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
    forgotten_one: '{{count}} person was never clocked out.',
    forgotten_other: '{{count}} people were never clocked out.',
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
    forgotten_one: '{{count}} départ n’a pas été pointé.',
    forgotten_other: '{{count}} départs n’ont pas été pointés.',
    nobody: 'Cochez les personnes à pointer.',
  },
});
