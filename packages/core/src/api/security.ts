import * as v from 'valibot';
import { ADMINS, ROLES } from '../roles';
import { OneTimeCode, Password } from './accounts';
import { ById, Done, Id } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

const Device = v.object({
  id: v.string(),
  /** Null for the phone app and for scripts. */
  browser: v.nullable(v.string()),
  system: v.nullable(v.string()),
  signedInAt: v.string(),
  lastSeenAt: v.string(),
  current: v.boolean(),
});
export type Device = v.InferOutput<typeof Device>;

/** Someone at an unlocked screen must not be able to change how the account is protected. */
export const PasswordProof = v.object({ currentPassword: Password });
export type PasswordProof = v.InferOutput<typeof PasswordProof>;

export const FullProof = v.object({ ...PasswordProof.entries, secondFactor: OneTimeCode });
export type FullProof = v.InferOutput<typeof FullProof>;

const TwoStepSecret = v.object({ secret: v.string(), uri: v.string() });
export type TwoStepSecret = v.InferOutput<typeof TwoStepSecret>;

const RecoveryCodes = v.object({ recoveryCodes: v.array(v.string()) });
export type RecoveryCodes = v.InferOutput<typeof RecoveryCodes>;

const ownAccount = { method: 'POST', roles: ROLES, topics: ['account'] } as const;

export const securityRoutes = {
  devices: defineRoute({
    ...ownAccount,
    method: 'GET',
    path: '/auth/devices',
    summary: 'List the devices on which one is signed in, latest first',
    query: v.object(pageQuery),
    response: pageOf(Device),
  }),
  signOutDevices: defineRoute({
    ...ownAccount,
    path: '/auth/devices/sign-out',
    summary: 'Sign out one other device, or all the others',
    body: v.object({ ...PasswordProof.entries, deviceId: v.optional(Id) }),
    response: Done,
  }),
  startTwoStep: defineRoute({
    ...ownAccount,
    path: '/auth/two-step/start',
    summary: 'Get a secret for an authenticator app',
    beforeTwoStep: true,
    body: PasswordProof,
    response: TwoStepSecret,
  }),
  enableTwoStep: defineRoute({
    ...ownAccount,
    path: '/auth/two-step/enable',
    summary: 'Turn two-step sign-in on with a first code, and sign every other device out',
    beforeTwoStep: true,
    body: v.pick(FullProof, ['secondFactor']),
    response: RecoveryCodes,
  }),
  renewRecoveryCodes: defineRoute({
    ...ownAccount,
    path: '/auth/two-step/recovery-codes',
    summary: 'Replace one’s recovery codes',
    body: FullProof,
    response: RecoveryCodes,
  }),
  disableTwoStep: defineRoute({
    ...ownAccount,
    path: '/auth/two-step/disable',
    summary: 'Turn two-step sign-in off',
    body: FullProof,
    response: Done,
  }),
  resetTwoStep: defineRoute({
    method: 'DELETE',
    path: '/users/:id/two-step',
    summary: 'Turn two-step sign-in off for someone else, who has lost their phone and codes',
    roles: ADMINS,
    topics: ['people'],
    params: ById,
    response: Done,
  }),
  signOutPerson: defineRoute({
    method: 'DELETE',
    path: '/users/:id/sessions',
    summary: 'Sign someone else out on every device',
    roles: ADMINS,
    topics: ['people'],
    params: ById,
    response: Done,
  }),
};
