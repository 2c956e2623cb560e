import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { messageRoutes } from '@timesheet/core/api/messages';
import { FIELD_PHONE, goOffline } from '../support/field';
import { expect, PHONE, test } from '../support/fixtures';

async function write(page, body) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send' }).click();
}

async function attach(page, choice, file) {
  await page.getByRole('button', { name: 'Attach' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: choice }).click();
  await (await chooser).setFiles(file);
}

test('messages, a photo and a PDF written offline arrive once and in order', async ({
  firm,
  open,
}) => {
  const worker = await firm.addPerson('employee');
  const desk = await open(firm.admin, `/app/messages/${worker.id}`, { deviceScaleFactor: 2 });
  const phone = await open(worker, `/app/messages/${firm.admin.id}`, PHONE);
  await expect(phone.getByText('Write the first message below.')).toBeVisible();
  const unsent = phone.getByRole('log').getByText('Saved on this device');
  const pdf = Buffer.from('%PDF-1.4 delivery note');

  await phone.context().setOffline(true);
  await write(phone, '<b>Dock 3</b> is blocked');
  await attach(phone, 'Choose a photo', {
    name: 'dock.png',
    mimeType: 'image/png',
    buffer: await desk.screenshot(),
  });
  await expect(unsent).toHaveCount(2);
  await attach(phone, 'Choose a PDF', {
    name: 'huge.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(11_000_000),
  });
  await expect(phone.getByText('An attachment can be at most 10 MB.')).toBeVisible();
  await attach(phone, 'Choose a PDF', {
    name: 'note.pdf',
    mimeType: 'application/pdf',
    buffer: pdf,
  });
  await expect(unsent).toHaveCount(3);
  await phone.context().setOffline(false);
  await expect(unsent).toHaveCount(0);

  const { items } = await firm.admin.api(messageRoutes.list, { params: worker, query: {} });
  expect(items.map(({ body }) => body)).toEqual([
    'note.pdf',
    'dock.jpg',
    '<b>Dock 3</b> is blocked',
  ]);
  await expect(desk.getByRole('log').getByText('<b>Dock 3</b> is blocked')).toBeVisible();
  // The 2,880 px original was shrunk on the device.
  await expect(desk.getByRole('log').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  const download = desk.waitForEvent('download');
  await desk.getByRole('button', { name: 'Save note.pdf' }).click();
  expect(await readFile(await (await download).path())).toEqual(pdf);
});

test('a team thread alerts its members, counts as unread until opened, and pages back', async ({
  firm,
  open,
}) => {
  const worker = await firm.addPerson('employee', { name: 'Amira Haddad' });
  const desk = await open(firm.admin, '/app/messages');
  await desk.getByRole('button', { name: 'New team' }).click();
  await desk.getByRole('textbox', { name: 'Name' }).fill('Night crew');
  await desk.getByRole('combobox', { name: 'Members' }).click();
  await desk.getByRole('option', { name: 'Amira Haddad' }).click();
  await desk.keyboard.press('Escape');
  await desk.getByRole('button', { name: 'Create team' }).click();
  await expect(desk.getByRole('heading', { name: 'Night crew' })).toBeVisible();

  const id = desk.url().split('/').at(-1);
  for (let number = 1; number <= 60; number++) {
    await firm.admin.api(messageRoutes.send, {
      params: { id, messageId: randomUUID() },
      body: { body: `Pallet ${number}.` },
    });
  }
  const phone = await open(worker, '/app', PHONE);
  const tab = phone.getByRole('link', { name: /Messages/ });
  await expect(tab).toContainText('60');
  await write(desk, 'Briefing at ten');
  await phone.getByRole('button', { name: 'Open', exact: true }).click();
  await expect(phone.getByRole('log').getByText('Briefing at ten')).toBeInViewport();
  await expect(tab).toHaveText('Messages');

  await phone.getByRole('log').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, -1500);
    await expect(phone.getByText('Pallet 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});

test('the directory finds a colleague, whose profile offers Call and Message', async ({
  firm,
  open,
}) => {
  await firm.addPerson('manager', { name: 'Chloé Marchand', phone: '+33 (0)6 39 98 00 01' });
  const phone = await open(await firm.addPerson('employee'), '/app/directory', PHONE);
  await phone.getByPlaceholder('Search').fill('chloe');
  await expect(phone.getByText(firm.admin.name)).toBeHidden();
  await phone.getByText('Chloé Marchand').click();
  const profile = phone.getByRole('dialog', { name: 'Profile' });
  await expect(profile.getByRole('button', { name: 'Call' })).toBeVisible();
  await profile.getByRole('button', { name: 'Message' }).click();

  const dialled = phone.waitForRequest(/^tel:/);
  await phone.getByRole('button', { name: 'Call Chloé Marchand' }).click();
  expect((await dialled).url()).toBe('tel:+33639980001');
});

test('the conversation list opens offline on its first visit', async ({ firm, open }) => {
  const worker = await firm.addPerson('employee');
  await firm.admin.api(messageRoutes.send, {
    params: { id: worker.id, messageId: randomUUID() },
    body: { body: 'Use gate B today' },
  });
  const phone = await open(worker, '/app', FIELD_PHONE);
  await goOffline(phone, [`${messageRoutes.threads.path}\\"`]);

  await phone.getByRole('link', { name: /Messages/ }).click();
  await expect(phone.getByRole('button', { name: /Use gate B today/ })).toBeVisible();
});
