import { peopleRoutes } from '@timesheet/core/api/people';
import { addMinutes } from '@timesheet/core/time/instants';
import type { Deed, Demo } from './demo';

const DAY_MIN = 24 * 60;

/** People at each stage before joining: invited, with no e-mail, expired, and not yet invited. */
export async function seedNewcomers({ people, now, play }: Demo): Promise<void> {
  const { api } = people.claire;
  const invited = (daysAgo: number, name: string, email?: string): Deed => ({
    at: addMinutes(now, -daysAgo * DAY_MIN),
    run: () =>
      api(peopleRoutes.invite, { body: { name, email, role: 'employee', hourlyCost: '18.60' } }),
  });
  await play([
    invited(9, 'Quentin Aubry', 'quentin@tessier.example'),
    invited(2, 'Inès Carvalho', 'ines@tessier.example'),
    invited(1, 'Boubacar Sow'),
  ]);
  await api(peopleRoutes.create, {
    body: { name: 'Daria Kowalczyk', role: 'employee', hourlyCost: '19.00' },
  });
}
