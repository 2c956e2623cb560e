import type { Effect, ShiftLine } from '@timesheet/core/api/plan-notices';
import type { Language } from '@timesheet/core/languages';
import { getOrAdd } from '@timesheet/core/lists';
import { wallTimes } from '@timesheet/core/shifts/placing';
import type { LocalDate } from '@timesheet/core/time/dates';
import type { CompanyContext } from '../../http/context';
import type { Mail } from '../../ports/mailer';

const LONG_DATE = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;

/** Caches by date: formatting is slow, and one publication repeats the same few dates. */
function createDateFormatter(locale: string): (date: LocalDate) => string {
  const format = new Intl.DateTimeFormat(locale, LONG_DATE);
  const cache = new Map<LocalDate, string>();
  return (date) => getOrAdd(cache, date, () => format.format(Date.parse(date)));
}

const WORDS = {
  en: {
    subject: (company: string) => `Your schedule at ${company}`,
    opening: (name: string) => `Hello ${name},\n\nYour schedule has changed:`,
    effects: { added: 'New:', changed: 'Changed to:', removed: 'Cancelled:' },
    link: 'See your schedule:',
    formatDate: createDateFormatter('en-GB'),
  },
  fr: {
    subject: (company: string) => `Votre planning chez ${company}`,
    opening: (name: string) => `Bonjour ${name},\n\nVotre planning a changé :`,
    effects: { added: 'Nouveau :', changed: 'Modifié :', removed: 'Annulé :' },
    link: 'Voir votre planning :',
    formatDate: createDateFormatter('fr'),
  },
};

export function buildScheduleMail(
  { company, services }: CompanyContext,
  person: { name: string; email: string; language: Language },
  shifts: (ShiftLine & { effect: Effect })[],
  firstDate: LocalDate,
): Mail {
  const words = WORDS[person.language];
  const lines = shifts.map((shift) => {
    const { date, startTime, endTime } = wallTimes(shift, shift.timeZone);
    const day = words.formatDate(date);
    return `- ${words.effects[shift.effect]} ${day}, ${startTime}–${endTime}, ${shift.siteName}`;
  });
  const link = `${words.link} ${services.settings.publicUrl}/app/schedule?date=${firstDate}`;
  return {
    to: person.email,
    subject: words.subject(company.name),
    text: [words.opening(person.name), lines.join('\n'), link].join('\n\n'),
  };
}
