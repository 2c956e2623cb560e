import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { accountRoutes, type SignedIn } from '@timesheet/core/api/accounts';
import { peopleRoutes } from '@timesheet/core/api/people';
import { securityRoutes } from '@timesheet/core/api/security';
import { hashNewPassword } from '@timesheet/server/features/accounts/passwords';
import { URI } from 'otpauth';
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
  async function takeMail(to: string, subject: RegExp) {
    const { messages } = server.mailbox;
    const position = () =>
      messages.findIndex((mail) => mail.to === to && subject.test(mail.subject));
    const signal = AbortSignal.timeout(60_000);
    while (position() < 0) await setTimeout(20, null, { signal });
    const [mail] = messages.splice(position(), 1);
    const [link, code] = /http\S+code=([\w-]+)/.exec(mail.text) ?? [];
    return { ...mail, link, code };
  }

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
