import { FIELD_PHONE, goOffline, restart } from '../support/field';
import { expect, test } from '../support/fixtures';

test('past the end of the cached plan, Home says that the schedule is out of date', async ({
  firm,
  open,
  setTime,
}) => {
  const phone = await open(await firm.addPerson('employee'), '/app', FIELD_PHONE);
  await goOffline(phone);
  await setTime('2027-02-08T08:00:00.000Z');

  const restartedPhone = await restart(phone);
  await expect(restartedPhone.getByText('Your schedule is out of date')).toBeVisible();
});
