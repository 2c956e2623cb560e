import { messageRoutes } from '@timesheet/core/api/messages';
import { addMinutes } from '@timesheet/core/time/instants';
import type { PersonKey } from './cast';
import type { Demo } from './demo';

const MESSAGES: [minutesAgo: number, from: PersonKey, to: PersonKey | 'team', body: string][] = [
  [
    1600,
    'paul',
    'team',
    'From tomorrow we use gate B. Gate A is closed for roadworks until the end of the month.',
  ],
  [1580, 'tomasz', 'team', 'Is the car park still open?'],
  [1575, 'paul', 'team', 'Yes, come in from the roundabout side.'],
  [
    1400,
    'sophie',
    'claire',
    'A few entries from last week still wait. Can you chase them before I lock?',
  ],
  [1380, 'claire', 'sophie', 'On it. You will have them by midday tomorrow.'],
  [300, 'amira', 'paul', 'Could I start at 6 next Friday? I have an appointment in the afternoon.'],
  [240, 'paul', 'amira', 'That should work. I will check with the site and move the shift.'],
  [130, 'marc', 'claire', 'Volumes are up next week. Could you send two more pickers on Tuesday?'],
  [55, 'hana', 'nadia', 'Line 2 is running again.'],
  [25, 'tomasz', 'team', 'The pallet truck at dock 3 has a flat battery. I have put it on charge.'],
];

export async function seedMessages({ people, now, play }: Demo): Promise<void> {
  const memberIds = [people.claire, people.amira, people.bastien, people.tomasz].map(
    ({ id }) => id,
  );
  const team = await people.paul.api(messageRoutes.createTeam, {
    body: { title: 'Corbas crew', memberIds },
  });
  await play(
    MESSAGES.map(([minutesAgo, from, to, body]) => {
      const params = { id: (to === 'team' ? team : people[to]).id, messageId: crypto.randomUUID() };
      return {
        at: addMinutes(now, -minutesAgo),
        run: () => people[from].api(messageRoutes.send, { params, body: { body } }),
      };
    }),
  );
}
