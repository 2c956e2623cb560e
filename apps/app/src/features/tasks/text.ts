import { defineText } from '../../i18n/define-text';

export const useTasksText = defineText('tasks', {
  en: {
    tasks: 'Tasks',
    doneOf: '{{count}} of {{total}} done',
    open_one: '{{count}} task to do',
    open_other: '{{count}} tasks to do',
    allDone: 'All tasks done',
    next: 'Next: {{label}}',
    instructions: 'Instructions',
    unsent: 'Saved on this device',
    reminder: '{{title}}: {{open}}',
  },
  fr: {
    tasks: 'Tâches',
    doneOf: '{{count}} sur {{total}}',
    open_one: '{{count}} tâche à faire',
    open_other: '{{count}} tâches à faire',
    allDone: 'Toutes les tâches sont faites',
    next: 'À suivre : {{label}}',
    instructions: 'Consignes',
    unsent: 'Enregistré sur cet appareil',
    reminder: '{{title}} : {{open}}',
  },
});
