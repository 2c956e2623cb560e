import type { LabourWarning } from '@timesheet/core/labour/warning';
import { defineText } from '../../i18n/define-text';
import { useFormat } from '../../i18n/format';

const useText = defineText('labourWarnings', {
  en: {
    break: 'Break too short',
    break_why: 'A break of {{actualMin}}, where {{limitMin}} is due.',
    no_break: 'No break',
    no_break_why: 'No full break in a day that needs one.',
    continuous_work: 'Long stretch',
    continuous_work_why: '{{actual}} without a break; the limit is {{limit}}.',
    daily_max: 'Day too long',
    daily_max_why: '{{actual}} of work in one day; the limit is {{limit}}.',
    daily_rest: 'Short rest',
    daily_rest_why: 'Only {{actual}} of rest since the previous day’s work; {{limit}} is due.',
    weekly_rest: 'Short weekly rest',
    weekly_rest_why: 'The longest rest in the week of {{date}} is {{actual}}; {{limit}} is due.',
    weekly_max: 'Week too long',
    weekly_max_why: '{{actual}} in the week of {{date}}; the limit is {{limit}}.',
    avg_weekly_max: 'High weekly average',
    avg_weekly_max_why: '{{actual}} a week on average since {{date}}; the limit is {{limit}}.',
    meal_1: 'Meal missed',
    meal_1_why: 'No full meal break within the first {{limit}} of work.',
    meal_2: 'Second meal missed',
    meal_2_why: 'No second meal break within the first {{limit}} of work.',
  },
  fr: {
    break: 'Pause trop courte',
    break_why: 'Une pause de {{actualMin}}, au lieu de {{limitMin}}.',
    no_break: 'Sans pause',
    no_break_why: 'Aucune pause complète dans une journée qui en exige une.',
    continuous_work: 'Travail continu',
    continuous_work_why: '{{actual}} sans pause ; la limite est de {{limit}}.',
    daily_max: 'Journée trop longue',
    daily_max_why: '{{actual}} de travail en un jour ; la limite est de {{limit}}.',
    daily_rest: 'Repos trop court',
    daily_rest_why:
      'Seulement {{actual}} de repos depuis la journée précédente, au lieu de {{limit}}.',
    weekly_rest: 'Repos hebdo. trop court',
    weekly_rest_why:
      'Le plus long repos de la semaine du {{date}} dure {{actual}}, au lieu de {{limit}}.',
    weekly_max: 'Semaine trop longue',
    weekly_max_why: '{{actual}} la semaine du {{date}} ; la limite est de {{limit}}.',
    avg_weekly_max: 'Moyenne trop élevée',
    avg_weekly_max_why:
      '{{actual}} par semaine en moyenne depuis le {{date}} ; la limite est de {{limit}}.',
    meal_1: 'Repas manqué',
    meal_1_why: 'Aucune pause repas complète avant {{limit}} de travail.',
    meal_2: 'Second repas manqué',
    meal_2_why: 'Aucune seconde pause repas avant {{limit}} de travail.',
  },
});

/** Words a warning: `label` fits a chip, and `sentence` gives the figures. */
export function useWarningText(): (warning: LabourWarning) => { label: string; sentence: string } {
  const t = useText();
  const format = useFormat();
  // Limits are whole hours, and "10 h 01" shows a minute over one better than "10.02 h".
  const length = (minutes: number): string =>
    format.duration(minutes).replace(':00', '\u00a0h').replace(':', '\u00a0h\u00a0');

  return ({ code, date, actualMin, limitMin }) => {
    const key = code === 'break' && actualMin === 0 ? 'no_break' : code;
    const sentence = t(`${key}_why`, {
      date: format.date(date, 'short'),
      actual: length(actualMin),
      limit: length(limitMin),
      actualMin: format.minutes(actualMin),
      limitMin: format.minutes(limitMin),
    });
    return { label: t(key), sentence };
  };
}
