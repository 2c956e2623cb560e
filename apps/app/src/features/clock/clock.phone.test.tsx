import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { entryRoutes } from '@timesheet/core/api/entries';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import { addMinutes } from '@timesheet/core/time/instants';
import { createCompany } from '../../../../../test/phone/company';
import { createPhone } from '../../../../../test/phone/phone';

const METRES_PER_DEGREE = 111_195;

/** Waits out the double-tap guard, as a person would. */
const tap = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

/** Everyone's shift starts this minute. The phone is the employee's, or the first of the crew's. */
async function setUp({ awayM = 0, crew = [] } = {}) {
  const { admin, site, employee, addPerson } = await createCompany();
  const firm = {
    site,
    addPerson,
    entries: async () => (await admin(entryRoutes.list, { query: {} })).items,
  };
  const people = [...(await Promise.all(crew.map((person) => addPerson(...person)))), employee];
  const start = `${new Date().toISOString().slice(0, 16)}:00.000Z`;
  const shift = { siteId: site.id, start, end: addMinutes(start, 240), breakMin: 0 };
  for (const { id } of people) await admin(shiftRoutes.create, { body: { ...shift, userId: id } });

  const [{ token }] = people;
  const position =
    awayM === null ? null : { lat: firm.site.lat + awayM / METRES_PER_DEGREE, lng: firm.site.lng };
  const signal = jest.fn();
  const phone = createPhone({
    token,
    haptics: { signal },
    location: { locate: async () => position },
  });
  await phone.open();

  async function loseSignal(...reads) {
    for (const read of ['/clock/plan', '/clock/entries', ...reads]) {
      await waitFor(async () =>
        expect((await phone.platform.store.kv.list('')).join()).toContain(read),
      );
    }
    phone.setOnline(false);
  }
  const restart = () => phone.close().then(phone.open);
  const serverHas = (entries) =>
    waitFor(async () => expect(await firm.entries()).toMatchObject(entries));
  return { firm, phone, signal, loseSignal, restart, serverHas };
}

test('4. punches made offline outlive a restart, show as pending, and reach the manager on reconnecting', async () => {
  const { firm, phone, loseSignal, restart, serverHas } = await setUp();
  await loseSignal();
  await tap('Clock in');
  await screen.findByText(/You are on site/);
  await restart();
  await tap('Clock out');
  await screen.findByText(/Clocked out at/);
  await restart();

  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: '1 pending sync' })).toBeOnTheScreen();
  expect(await firm.entries()).toHaveLength(0);
  phone.setOnline(true);
  await screen.findByText('Waiting');
  await serverHas([{ status: 'submitted', distanceM: 0 }]);
  await phone.close();

  await createPhone({ token: (await firm.addPerson('Paul', 'manager')).token }).open();
  await fireEvent.press(await screen.findByRole('link', { name: /Attendance|Hours/ }));
  await screen.findByRole('button', { name: /^Reject/ });
  expect(screen.getByText('Amira Haddad')).toBeOnTheScreen();
});

test('5. a clock-in 500 m from the site is flagged off-site', async () => {
  const { serverHas } = await setUp({ awayM: 500 });
  await tap('Clock in');
  expect(await screen.findByText(/Off-site · 500\sm from Depot/)).toBeOnTheScreen();
  await serverHas([{ distanceM: 500, flags: ['off_site'] }]);
});

test('6. with location denied, a clock-in is saved with the "no location" flag', async () => {
  const { serverHas } = await setUp({ awayM: null });
  await tap('Clock in');
  expect(await screen.findByText('Saved with no location')).toBeOnTheScreen();
  await serverHas([{ inLat: null, flags: ['no_location'] }]);
});

test('7. with an entry open, Clock in is blocked with a message, and the hand feels it', async () => {
  const { signal, serverHas } = await setUp();
  await tap('Clock in');
  await tap(/^Clock in, /);
  expect(await screen.findByText(/Already clocked in/)).toBeOnTheScreen();
  expect(signal.mock.calls).toEqual([['success'], ['failure']]);
  await serverHas([{ status: 'open' }]);
});

test('a break taken offline still runs after a restart, and the summary takes a note', async () => {
  const { phone, loseSignal, restart, serverHas } = await setUp();
  await loseSignal();
  await tap('Clock in');
  await tap('Break');
  await screen.findByText(/On break since/);
  await restart();
  await tap('End break');
  await tap('Clock out');
  await tap('Correct break or add note');
  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Sent home: no stock');
  await tap('Save');
  expect(await screen.findByText('Sent home: no stock')).toBeOnTheScreen();

  phone.setOnline(true);
  await serverHas([
    { breakSource: 'punched', breaks: [{ end: expect.any(String) }], note: 'Sent home: no stock' },
  ]);
});

test('a leader clocks the crew in, on break and out offline, leaving out who is absent', async () => {
  const { firm, phone, loseSignal, restart, serverHas } = await setUp({
    crew: [['Paul', 'manager'], ['Bastien'], ['Diego']],
  });
  await loseSignal('/sites/:id/crew');
  await tap('Crew clock');
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Diego/ }));
  await tap('Clock in, 3 people');
  await tap('Break, 3 people');
  await screen.findAllByText(/On break since/);
  await restart();
  await tap('Crew clock');
  await tap('End break, 3 people');
  await tap('Clock out, 3 people');

  phone.setOnline(true);
  await serverHas([1, 2, 3].map(() => ({ status: 'submitted', breakSource: 'punched' })));
  const who = (await firm.entries()).map(
    ({ userName, punchedByName }) => `${userName} by ${punchedByName}`,
  );
  expect([...who].sort()).toEqual(['Amira Haddad by Paul', 'Bastien by Paul', 'Paul by null']);
});
