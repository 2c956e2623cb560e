import { randomUUID } from 'node:crypto';
import { accountRoutes, type SignedIn } from '@timesheet/core/api/accounts';
import { peopleRoutes } from '@timesheet/core/api/people';
import { securityRoutes } from '@timesheet/core/api/security';
import { hashNewPassword } from '@timesheet/server/features/accounts/passwords';
import { URI } from 'otpauth';
import { vi } from 'vitest';
import { localApi } from '../../dev/local-api';
import type { Firm, Member } from './firm';
import type { TestServer } from './server';

export const PASSWORD = 'plum kettle harbour';

export const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

/** What a call was refused with, or `'accepted'`. */
export const problemOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'accepted',
    (error) => error.problem ?? Promise.reject(error),
  );

/** Gives `PASSWORD` to everyone in a firm. */
export async function givePasswords(firm: Firm) {
  const passwordHash = await hashNewPassword(PASSWORD, []);
  await firm.inDatabase((db) => db.updateTable('users').set({ passwordHash }).execute());
}

/** Starts the set-up of two-step sign-in, and returns what the app would show at an instant. */
export async function authenticatorOf({ api }: Pick<Member, 'api'>) {
  const { uri } = await api(securityRoutes.startTwoStep, { body: { currentPassword: PASSWORD } });
  return (instant: string) => URI.parse(uri).generate({ timestamp: Date.parse(instant) });
}

/** Accounts made the way people make them, with real passwords. */
export function realAccounts(server: TestServer) {
  const enter = (answer: SignedIn) => ({ ...answer, api: localApi(server.app, answer.token) });

  const signUp = async (fields = {}) => {
    const body = {
      companyName: 'Harbour Cleaning',
      name: 'Ada Moss',
      email: newAddress(),
      password: PASSWORD,
    };
    return enter(await server.api(accountRoutes.signUp, { body: { ...body, ...fields } }));
  };
  const signIn = async (email: string, fields = {}) =>
    enter(
      await server.api(accountRoutes.signIn, { body: { email, password: PASSWORD, ...fields } }),
    );
  const invite = (admin, fields = {}) =>
    admin.api(peopleRoutes.invite, {
      body: { name: 'Ben Okoro', role: 'employee', email: newAddress(), ...fields },
    });
  const accept = async (code: string, fields = {}) =>
    enter(
      await server.api(accountRoutes.acceptInvite, {
        body: { code, password: PASSWORD, ...fields },
      }),
    );

  /** Waits for the mail, and takes it out of the mailbox. */
  const takeMail = (to: string, subject: RegExp) =>
    vi.waitFor(() => {
      const { messages } = server.mailbox;
      const index = messages.findIndex((mail) => mail.to === to && subject.test(mail.subject));
      if (index < 0) throw new Error(`No mail to ${to} about ${subject}`);
      const [mail] = messages.splice(index, 1);
      return { ...mail, code: /code=([\w-]+)/.exec(mail.text)?.[1] };
    }, 20_000);

  return {
    enter,
    signUp,
    signIn,
    invite,
    accept,
    takeMail,
    join: async (admin, fields = {}) => accept((await invite(admin, fields)).code),
  };
}
