import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { entryRoutes } from '@timesheet/core/api/entries';
import { peopleRoutes } from '@timesheet/core/api/people';
import { addMinutes } from '@timesheet/core/time/instants';
import { expect, onTestFinished } from 'vitest';
import { signUp } from './company';
import type { ServerProcess } from './process';

const CREW_SIZE = 12;

/** A crew that clocks in and out without pause and, like the outbox, repeats what got no answer. */
export async function startPunching(servers: ServerProcess[]) {
  const { token, site } = await signUp(servers[0]);
  const acknowledged: { id: string; clockIn: Date; clockOut: Date }[] = [];
  const state = { failures: 0, isEnding: false, isOver: false };
  onTestFinished(() => void Object.assign(state, { isEnding: true, isOver: true }));
  let turn = 0;

  async function upload(id: string, body) {
    while (!state.isOver) {
      try {
        return await servers[turn++ % servers.length].as(token)(entryRoutes.punch, {
          params: { id },
          body,
        });
      } catch (error) {
        if (error.status < 500) throw error;
        state.failures++;
        await setTimeout(50);
      }
    }
  }

  async function punchRepeatedly(person: { id: string }) {
    for (let hour = 0; !state.isEnding; hour++) {
      const id = randomUUID();
      const clockIn = addMinutes('2025-01-01T00:00:00Z', hour * 60);
      const clockOut = addMinutes(clockIn, 30);
      const punch = { userId: person.id, siteId: site.id, clockIn };
      await upload(id, punch);
      await upload(id, { ...punch, clockOut });
      acknowledged.push({ id, clockIn: new Date(clockIn), clockOut: new Date(clockOut) });
    }
  }

  const people = await Promise.all(
    Array.from({ length: CREW_SIZE }, (_, index) =>
      servers[0].as(token)(peopleRoutes.create, {
        body: { name: `Temp ${index}`, role: 'employee' },
      }),
    ),
  );
  const crew = Promise.all(people.map(punchRepeatedly));
  return {
    token,
    state,
    async goesOn() {
      const soFar = acknowledged.length;
      await expect.poll(() => acknowledged.length).toBeGreaterThan(soFar + 100);
    },
    async finish() {
      state.isEnding = true;
      await crew;
      return acknowledged.sort((a, b) => (a.id < b.id ? -1 : 1));
    },
  };
}
