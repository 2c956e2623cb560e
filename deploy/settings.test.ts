import { expect, test } from 'vitest';
import { readSettings } from './settings';

const ENOUGH = { DATABASE_URL: 'postgres://db/timesheet', JWT_SECRET: 's'.repeat(32) };

test('a database and a secret are enough, and an empty setting counts as unset', () => {
  expect(
    readSettings({ ...ENOUGH, SMTP_URL: '', PUBLIC_URL: 'https://time.example.com/' }),
  ).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    PUBLIC_URL: 'https://time.example.com',
  });
});

test.each([
  [{ JWT_SECRET: '', DATABASE_URL: '' }, 'DATABASE_URL is required. JWT_SECRET is required.'],
  [{ JWT_SECRET: 's'.repeat(31) }, 'JWT_SECRET must have 32 random characters or more.'],
  [{ SMTP_URL: 'smtp://user:secret@mail' }, 'SMTP_URL needs PUBLIC_URL.'],
  [{ UPDATES_DIR: 'updates' }, 'UPDATES_DIR needs UPDATES_KEY_FILE.'],
  [{ PORT: 'http' }, 'PORT must be a whole number from 1 to 65535.'],
  [{ SIGN_UP: 'off' }, 'SIGN_UP must be open or closed.'],
])('%o is refused by name, with no value quoted', (wrong, message) => {
  expect(() => readSettings({ ...ENOUGH, ...wrong })).toThrow(new Error(message));
});
