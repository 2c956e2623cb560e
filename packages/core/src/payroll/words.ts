import type { ExportGap, Identifier } from '../api/pay-exports';
import { categoryLabel } from '../labour/words';
import type { Language } from '../languages';
import type { PayLine } from './pay-sheet';

/** How screens and files mark each kind of line. */
export const LINE_KIND_LABELS: Record<PayLine['kind'], Record<Language, string>> = {
  entry: { en: 'Hours', fr: 'Heures' },
  absence: { en: 'Absence', fr: 'Absence' },
  carried: { en: 'Adjustment: carried hours', fr: 'Régularisation : heures reportées' },
  recount: { en: 'Adjustment: week recounted', fr: 'Régularisation : semaine recalculée' },
  correction: { en: 'Adjustment: correction', fr: 'Régularisation : correction' },
};

export const IDENTIFIER_LABELS: Record<Identifier, Record<Language, string>> = {
  adviserNumber: { en: 'Adviser number (Beraternummer)', fr: 'N° de conseiller (Beraternummer)' },
  clientNumber: { en: 'Client number (Mandantennummer)', fr: 'N° de dossier (Mandantennummer)' },
  companyCode: { en: 'Company code', fr: 'Code société' },
};

const GAPS: Record<ExportGap['kind'], Record<Language, string>> = {
  identifier: { en: ': missing, or not in the expected form.', fr: ' : manquant ou mal formé.' },
  code: { en: ': no usable pay code.', fr: ' : aucun code de paie utilisable.' },
  column: {
    en: ': this file has no column for these hours.',
    fr: ' : ce fichier n’a pas de colonne pour ces heures.',
  },
  payroll_number: { en: ': no usable payroll number.', fr: ' : aucun matricule utilisable.' },
  shared_number: {
    en: ': someone else has the same payroll number.',
    fr: ' : une autre personne a le même matricule.',
  },
  full_name: { en: ': needs a first and a last name.', fr: ' : il faut un prénom et un nom.' },
  negative_hours: {
    en: ': has negative hours, which this file cannot hold.',
    fr: ' : heures négatives, que ce fichier n’accepte pas.',
  },
};

export function describeGap(gap: ExportGap, language: Language): string {
  const fault = GAPS[gap.kind][language];
  if ('name' in gap) return gap.name + fault;
  return (
    ('category' in gap
      ? categoryLabel(gap.category, language)
      : IDENTIFIER_LABELS[gap.identifier][language]) + fault
  );
}
