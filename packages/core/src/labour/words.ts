// Words that screens, spreadsheets and PDFs share.
import type { Language } from '../languages';
import { isOvertime, overtimePercent, type NamedCategory, type PayCategory } from './categories';
import type { RuleSetName } from './rule-set-names';

type Words = Record<Language, string>;

export const RULE_SET_LABELS: Record<RuleSetName, Words> = {
  none: { en: 'No rules', fr: 'Aucune règle' },
  france: { en: 'France', fr: 'France' },
  germany: { en: 'Germany', fr: 'Allemagne' },
  uk: { en: 'Great Britain', fr: 'Grande-Bretagne' },
  eu: { en: 'EU minimum', fr: 'Minimum européen' },
  'us-federal': { en: 'United States (federal)', fr: 'États-Unis (fédéral)' },
  'us-california': { en: 'California', fr: 'Californie' },
};

const CATEGORY_LABELS: Record<NamedCategory, Words> = {
  regular: { en: 'Regular', fr: 'Normales' },
  night: { en: 'Night', fr: 'Nuit' },
  sunday: { en: 'Sunday', fr: 'Dimanche' },
  holiday: { en: 'Holiday', fr: 'Férié' },
  travel: { en: 'Travel', fr: 'Trajet' },
  paidBreak: { en: 'Paid breaks', fr: 'Pauses payées' },
  mealPremium: { en: 'Meal premium', fr: 'Repas manqué' },
  paidLeave: { en: 'Paid leave', fr: 'Congé payé' },
  holidayLeave: { en: 'Holiday off', fr: 'Férié chômé' },
  sickLeave: { en: 'Sick leave', fr: 'Maladie' },
  unpaidLeave: { en: 'Unpaid leave', fr: 'Sans solde' },
};

const OVERTIME: Words = { en: 'Overtime', fr: 'Heures sup.' };
const PERCENT: Words = { en: '%', fr: '\u00a0%' };

/** A narrow column's title: overtime is "+25%". */
export function shortCategoryLabel(category: PayCategory, language: Language): string {
  return isOvertime(category)
    ? `+${overtimePercent(category)}${PERCENT[language]}`
    : CATEGORY_LABELS[category][language];
}

export function categoryLabel(category: PayCategory, language: Language): string {
  const label = shortCategoryLabel(category, language);
  return isOvertime(category) ? `${OVERTIME[language]} ${label}` : label;
}
