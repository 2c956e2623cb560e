import type { Break } from '../entries/punch';
import type { Money } from '../money/amounts';
import type { LocalDate } from '../time/dates';
import type { Span } from '../time/instants';
import type { AbsenceCategory } from './categories';
import type { RuleSet } from './rule-set';

/** A closed entry, or a planned shift. */
export interface Work extends Span {
  id: string;
  /** The site's: it says where the days, nights and weeks of this work begin. */
  timeZone: string;
  workedMin: number;
  breakMin: number;
  /** Punched breaks. Break minutes beyond them are taken to fall mid-way. */
  breaks?: readonly Break[];
  travel?: boolean;
  /** The hourly amount that premiums are a percentage of. */
  rate?: Money | null;
}

export interface AbsenceDay {
  date: LocalDate;
  category: AbsenceCategory;
  minutes: number;
}

/** What a person has agreed to in writing, and when they started. */
export interface PersonalTerms {
  employedSince?: LocalDate | null;
  optedOutOfAverage?: boolean;
  firstMealWaived?: boolean;
  secondMealWaived?: boolean;
}

/** Everything that governs one person's week. */
export interface Terms extends PersonalTerms {
  rules: RuleSet;
  weekStartsOn: number;
  currency: string;
  isHoliday: (date: LocalDate) => boolean;
}
