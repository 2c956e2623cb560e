import { billingRoutes } from '@timesheet/core/api/billing';
import { missionRoutes } from '@timesheet/core/api/missions';
import { peopleRoutes } from '@timesheet/core/api/people';
import { addClient, THIS_WEEK } from '../../support/billing';
import { planShift } from '../../support/planning';
import { expect, test } from '../support/fixtures';
import { navigateInApp, SCREENS } from '../support/screens';

const MONEY_FIELD = /"\w*(cost|rate|rebill|margin|amount)\w*":/i;
const MONEY_FIGURE = /"-?\d+\.\d{2,4}"/;

/** Amira is placed with both clients. Farid, and everything named Norda, is the other client's alone. */
async function createAgency(firm) {
  const { api } = firm.admin;
  const amira = await firm.addPerson('employee', {
    name: 'Amira Haddad',
    phone: '+33 6 39 98 00 11',
  });
  const farid = await firm.addPerson('employee', { name: 'Farid Benali' });
  for (const params of [amira, farid])
    await api(peopleRoutes.update, { params, body: { hourlyCost: '19.37' } });

  async function place(name, hours, temps) {
    const client = await addClient(firm, name, '48.63');
    const at = { siteId: client.site.id };
    const mission = await api(missionRoutes.create, {
      body: { ...at, title: `${name} job`, tasks: [{ label: 'Sweep' }] },
    });
    const rate = {
      subject: 'mission',
      subjectId: mission.id,
      amount: '51.29',
      effectiveFrom: '2027-01-01',
    };
    await api(billingRoutes.setSpecialRate, { params: client, body: rate });
    const entries = [];
    for (const temp of temps) {
      const job = { ...at, missionId: mission.id };
      await firm.validate(await client.punchAsPlanned(temp, `2027-01-12 ${hours}`, job));
      entries.push(await client.punchAsPlanned(temp, `2027-01-13 ${hours}`, job));
      await planShift(firm, temp, `2027-01-14 ${hours}`, job);
    }
    const user = await client.addUser({ name: `${name} supervisor` });
    return { ...client, mission, entries, user, statement: await client.issue(THIS_WEEK) };
  }
  return {
    amira,
    farid,
    ours: await place('Kestrel', '08:00 12:00', [amira]),
    rival: await place('Norda', '13:00 16:00', [amira, farid]),
  };
}

/** Every screen of the registry, on each record that it could be asked for, theirs or not. */
function addressesOf({ amira, farid, ours, rival }) {
  const both = (pick) => [ours, rival].map(pick);
  const records = {
    clients: both(({ id }) => id),
    missions: both(({ mission }) => mission.id),
    people: [amira.id, farid.id],
    statements: both(({ statement }) => statement.id),
  };
  const screens = SCREENS.flatMap(({ path }) => {
    const [, kind] = /(\w+)\/:id$/.exec(path) ?? [];
    return kind ? records[kind].map((id) => path.replace(':id', id)) : path.replace(/\/:\w+\?/, '');
  });
  const panels = [...ours.entries, ...rival.entries].flatMap(({ id }) => [
    `attendance?entry=${id}`,
    `hours?entry=${id}`,
  ]);
  return [...screens, ...panels, 'attendance?status=all'];
}

async function tour(page, addresses, meanwhile) {
  const answers = [];
  const frames = [];
  let waiting = 0;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  await page.route('**', async (route) => {
    if (route.request().resourceType() !== 'fetch') return route.continue();
    waiting++;
    const response = await route.fetch();
    answers.push({ path: new URL(response.url()).pathname, text: await response.text() });
    await route.fulfill({ response });
    return waiting--;
  });

  await page.goto('/app');
  await expect.poll(() => frames.join()).toContain('ready');
  await meanwhile();
  await expect.poll(() => frames.join()).toContain('entries');
  for (const address of addresses) {
    await navigateInApp(page, address);
    // Polled together: a response can mount a component that starts another request.
    const spinners = page.getByRole('progressbar', { name: 'Loading' });
    await expect.poll(async () => (await spinners.count()) + waiting, { intervals: [20] }).toBe(0);
    await expect(page.getByText('This screen could not be shown')).toHaveCount(0);
  }
  await page.unrouteAll({ behavior: 'wait' });
  return [...answers, ...frames.map((text) => ({ path: '/live', text }))];
}

const leaks = (received, secrets) =>
  received.flatMap(({ path, text }) =>
    secrets.flatMap((secret) => {
      const found =
        typeof secret === 'string' ? text.includes(secret) && secret : secret.exec(text)?.[0];
      return found ? `${path}: ${found}` : [];
    }),
  );
const pathsOf = (received) => received.map(({ path }) => path);

test('a client user is sent no rate, cost, contact, coordinate or other client on any screen', async ({
  firm,
  open,
}) => {
  test.slow();
  const agency = await createAgency(firm);
  const { amira, farid, ours, rival } = agency;
  const received = await tour(
    await open(ours.user, 'about:blank'),
    addressesOf(agency),
    async () => {
      await rival.punch(farid, '2027-01-11 08:00 09:00');
      await ours.punch(amira, '2027-01-11 08:00 09:00');
    },
  );
  const ownStatements = ['/statements', `/statements/${ours.statement.id}`];
  expect(pathsOf(received)).toEqual(
    expect.arrayContaining([
      ...ownStatements,
      '/approvals/week',
      `/time-entries/${ours.entries[0].id}/history`,
    ]),
  );

  const theirs = [
    rival,
    rival.site,
    rival.mission,
    rival.user,
    rival.statement,
    farid,
    ...rival.entries,
  ];
  const personal = [amira.email, '39 98 00 11', /"(in|out)(Lat|Lng)"/];
  expect(
    leaks(received, [
      'Norda',
      'Farid',
      /cost/i,
      '19.37',
      ...theirs.map(({ id }) => id),
      ...personal,
    ]),
  ).toEqual([]);
  const elsewhere = received.filter(({ path }) => !ownStatements.includes(path));
  expect(leaks(elsewhere, [MONEY_FIELD, MONEY_FIGURE])).toEqual([]);
});

test('an employee is sent no rate, cost, client or colleague’s hours on any screen', async ({
  firm,
  open,
}) => {
  test.slow();
  const agency = await createAgency(firm);
  const { amira, ours, rival } = agency;
  const received = await tour(await open(amira, 'about:blank'), addressesOf(agency), () =>
    firm.validate(ours.entries[0]),
  );
  expect(pathsOf(received)).toEqual(
    expect.arrayContaining([
      '/shifts',
      `/missions/${ours.mission.id}`,
      `/time-entries/${ours.entries[0].id}/history`,
    ]),
  );

  const notHers = [ours, rival, ours.statement, rival.statement, rival.entries[1]];
  expect(leaks(received, [MONEY_FIELD, MONEY_FIGURE, ...notHers.map(({ id }) => id)])).toEqual([]);
});
