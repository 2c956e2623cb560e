import type { WaitingWeek } from '@timesheet/core/api/approvals';
import { createFormat } from '@timesheet/core/format';
import type { Language } from '@timesheet/core/languages';
import type { CompanyContext } from '../../http/context';
import type { Mail } from '../../ports/mailer';

const WORDS = {
  en: {
    subject: (company: string): string => `Hours to validate for ${company}`,
    opening: (name: string): string =>
      `Hello ${name},\n\nThese hours at your sites are waiting for your validation.`,
    week: (dates: string, count: number, hours: string): string =>
      `${dates}: ${count} ${count === 1 ? 'entry' : 'entries'}, ${hours}`,
  },
  fr: {
    subject: (company: string): string => `Heures à valider pour ${company}`,
    opening: (name: string): string =>
      `Bonjour ${name},\n\nCes heures effectuées sur vos sites attendent votre validation.`,
    week: (dates: string, count: number, hours: string): string =>
      `${dates} : ${count} ${count === 1 ? 'pointage' : 'pointages'}, ${hours}`,
  },
};

export function reminderMail(
  { company, services }: CompanyContext,
  user: { name: string; email: string; language: Language },
  weeks: WaitingWeek[],
): Mail {
  const words = WORDS[user.language];
  const format = createFormat(user.language, company, company.timeZone);
  const links = weeks.map((week) => {
    const summary = words.week(
      format.range(week, 'year'),
      week.count,
      format.hours(week.workedMin),
    );
    return `${summary}\n${services.settings.publicUrl}/app/week?date=${week.from}`;
  });
  return {
    to: user.email,
    subject: words.subject(company.name),
    text: [words.opening(user.name), ...links, company.name].join('\n\n'),
  };
}
