// Words that screens, spreadsheets and PDFs share.
import type { Language } from '../languages';
import type { ChargeKind } from './surcharges';

const WORDS: Record<Language, Record<ChargeKind | 'percent' | 'added' | 'credited', string>> = {
  en: {
    hours: 'Hours',
    overtime: 'Overtime',
    night: 'Night',
    sunday: 'Sunday',
    holiday: 'Public holiday',
    percent: '%',
    added: 'late or corrected',
    credited: 'credited',
  },
  fr: {
    hours: 'Heures',
    overtime: 'Heures sup.',
    night: 'Nuit',
    sunday: 'Dimanche',
    holiday: 'Jour férié',
    percent: '\u00a0%',
    added: 'régularisation',
    credited: 'en déduction',
  },
};

/** "Hours", "Night +20%", "Overtime +25%, credited". */
export function lineLabel(
  {
    kind,
    percent,
    minutes,
    adjustment,
  }: { kind: ChargeKind; percent: number; minutes: number; adjustment: boolean },
  language: Language,
): string {
  const words = WORDS[language];
  const label = kind === 'hours' ? words.hours : `${words[kind]} +${percent}${words.percent}`;
  return adjustment ? `${label}, ${minutes < 0 ? words.credited : words.added}` : label;
}

export function statementNumber(number: number): string {
  return `ST-${String(number).padStart(5, '0')}`;
}
