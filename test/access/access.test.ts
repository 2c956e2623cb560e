import { ROUTES } from '@timesheet/core/api/table';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { CALLERS, NEW_ID, type AccessCase, type Cases, type Input } from './case';
import { idsIn, withId, withoutEffect } from './requests';
import { createWorld, type Caller, type World } from './world';

const server = await startTestServer();

const inputOf = ({ input = {} }: AccessCase, me: Caller) =>
  typeof input === 'function' ? input(me) : input;

/** Each route's case, built once in "our" company and once in "theirs". */
const known = new Map<string, Record<'ours' | 'theirs', AccessCase & { world: World }>>();
for (const build of Object.values(
  import.meta.glob<Cases>('./cases/*.ts', { eager: true, import: 'default' }),
)) {
  const [ours, theirs] = await Promise.all(
    [1, 2].map(async () => {
      const world = await createWorld(server);
      return { world, cases: await build(world) };
    }),
  );
  for (const name of Object.keys(ours.cases)) {
    known.set(name, {
      ours: { ...ours.cases[name], world: ours.world },
      theirs: { ...theirs.cases[name], world: theirs.world },
    });
  }
}

const ask = withoutEffect(server);

const HIDDEN_FIELDS = {
  employee: /"\w*([cC]ost|[bB]illRate|[rR]ebill)\w*":/g,
  client: /"(\w*[cC]ost\w*|margin\w*|(in|out)L(at|ng))":/g,
  kiosk: /"(\w*([cC]ost|[bB]illRate|[rR]ebill)\w*|email|phone)":/g,
};

/** The ids and names that would show that someone has seen past their own scope. */
function secretsFrom(
  stranger: string,
  { entry, shift, mission, site, client, segment, callers, firm, hourlyCost }: World,
) {
  const fromEmployee = [entry.id, shift.id, mission.id, mission.title, client.name];
  const fromManager = [
    ...fromEmployee,
    site.id,
    site.name,
    client.id,
    callers.client.name,
    hourlyCost,
  ];
  const fromClient = [...fromManager, segment.name, callers.employee.id, callers.employee.name];
  const everything = [
    ...fromClient,
    firm.id,
    ...Object.values(callers).flatMap(({ id, name }) => [id, name]),
  ];
  return (
    { employee: fromEmployee, manager: fromManager, client: fromClient }[stranger] ?? everything
  );
}

const leaked = (secrets: string[], text: string, input: Input) =>
  secrets.filter((secret) => text.includes(secret) && !idsIn(input).includes(secret));

/** An id in a query is a filter, which may match nothing. One in a path or a body is refused. */
const namedIds = ({ params, body }: Input) => idsIn({ params, body }).filter((id) => id !== NEW_ID);

const isRefused = ({ outcome, text }, { skipped }: AccessCase, id: string) =>
  outcome === 'served'
    ? (skipped?.(JSON.parse(text), id) ?? false)
    : ['not_found', 'forbidden'].includes(outcome);

const nameOf = ({ method, path }) => `${method} ${path}`;

test('every route has a case, and every case a route', () => {
  const names = ROUTES.map(nameOf);
  expect(names.filter((name) => !known.has(name))).toEqual([]);
  expect([...known.keys()].filter((name) => !names.includes(name))).toEqual([]);
});

for (const route of ROUTES.filter((each) => known.has(nameOf(each)))) {
  const { ours, theirs } = known.get(nameOf(route));
  const { roles, world } = ours;

  if (roles === 'anyone') {
    test(`${nameOf(route)} serves someone who is signed out`, async () => {
      expect((await ask(route, inputOf(ours, world.employee))).outcome).toBe('served');
    });
    continue;
  }
  const served = CALLERS.filter((role) => roles.includes(role));

  describe(nameOf(route), () => {
    test('serves its roles, without the fields hidden from them, and nobody else', async () => {
      for (const role of CALLERS) {
        const me = world.callers[role];
        const { outcome, text } = await ask(route, inputOf(ours, me), me);
        expect
          .soft(outcome, role)
          .toBe(roles.includes(role) ? (ours.refusals?.[role] ?? 'served') : 'forbidden');
        expect
          .soft(role in HIDDEN_FIELDS ? text.match(HIDDEN_FIELDS[role]) : null, role)
          .toBeNull();
      }
      const input = inputOf(ours, world.leaver);
      expect((await ask(route, input)).outcome).toBe('unauthenticated');
      expect((await ask(route, input, world.leaver)).outcome).toBe(
        ours.servesDeactivated ? 'served' : 'deactivated',
      );
    });

    test('gives another company nothing of ours, whichever of our ids it names', async () => {
      for (const role of served) {
        const stranger = theirs.world.callers[role];
        const [own, foreign] = [inputOf(theirs, stranger), inputOf(ours, world.callers[role])];
        const ourIds = idsIn(foreign);
        for (const input of [
          own,
          foreign,
          ...ourIds.map((id, position) => withId(own, position, id)),
        ]) {
          const answer = await ask(route, input, stranger);
          const label = `${role} ${JSON.stringify(input)}: ${answer.outcome}`;
          const taken = namedIds(input).filter(
            (id) => ourIds.includes(id) && !isRefused(answer, ours, id),
          );
          expect.soft(taken, label).toEqual([]);
          expect.soft(leaked(secretsFrom('company', world), answer.text, input), label).toEqual([]);
        }
      }
    });

    const outsiders = served.filter(
      (role) => role in world.outsiders && !ours.sharedWith?.includes(role),
    );
    test.each(outsiders)('keeps one site’s records from another site’s %s', async (role) => {
      const input = inputOf(ours, world.callers[role]);
      const answer = await ask(route, input, world.outsiders[role]);
      expect(
        namedIds(input).filter((id) => !isRefused(answer, ours, id)),
        answer.outcome,
      ).toEqual([]);
      expect(leaked(secretsFrom(role, world), answer.text, input)).toEqual([]);

      // Nor may one reach into the other site from a record of one's own.
      const { site, otherSite } = world;
      if (role !== 'employee' && namedIds(input).includes(site.id)) {
        const reaching = withId(input, idsIn(input).indexOf(site.id), otherSite.id);
        expect(isRefused(await ask(route, reaching, world.callers[role]), ours, otherSite.id)).toBe(
          true,
        );
      }
    });
  });
}
