import * as v from 'valibot';
import { LANGUAGES } from '../languages';
import { ADMINS, ROLES } from '../roles';
import { Company, CompanyChanges } from './company';
import { Done, Email, Id, Name, Phone, requiredText } from './fields';
import { defineRoute } from './route';

/** Taken exactly as typed: never trimmed. */
export const Password = v.pipe(
  v.string('required'),
  v.nonEmpty('required'),
  v.maxLength(256, 'text_too_long'),
);
const NewPassword = v.pipe(Password, v.minLength(8, 'password_too_short'));

export const OneTimeCode = requiredText(100);

/** The signed-in person, as they see themselves. */
const Account = v.object({
  id: v.string(),
  companyId: v.string(),
  name: v.string(),
  role: v.picklist(ROLES),
  active: v.boolean(),
  email: v.nullable(v.string()),
  signInName: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  language: v.picklist(LANGUAGES),
  clientId: v.nullable(v.string()),
  siteIds: v.nullable(v.array(v.string())),
  twoStepEnabled: v.boolean(),
  /** The company requires it, and nothing but punches is served until it is on. */
  mustSetUpTwoStep: v.boolean(),
});
export type Account = v.InferOutput<typeof Account>;

/** What this installation offers. */
const Service = v.object({
  signUpOpen: v.boolean(),
  mailEnabled: v.boolean(),
  geocodingEnabled: v.boolean(),
  mapStyleUrl: v.nullable(v.string()),
  publicUrl: v.nullable(v.string()),
});
export type Service = v.InferOutput<typeof Service>;

const Session = v.object({ user: Account, company: Company, service: Service });
export type Session = v.InferOutput<typeof Session>;

/** A browser also gets the token as an HttpOnly cookie, and must keep no copy of it. */
const SignedIn = v.object({ ...Session.entries, token: v.string() });
export type SignedIn = v.InferOutput<typeof SignedIn>;

export const SignUp = v.object({
  companyName: Name,
  name: Name,
  email: Email,
  password: NewPassword,
  language: v.optional(v.picklist(LANGUAGES)),
  ...v.pick(CompanyChanges, ['mode', 'timeZone', 'currency']).entries,
});
export type SignUp = v.InferOutput<typeof SignUp>;

export const SignIn = v.object({
  /** An e-mail address or a sign-in name. */
  email: v.pipe(requiredText(254), v.toLowerCase()),
  password: Password,
  companyId: v.optional(Id),
  /** From the authenticator app, or a recovery code. Asked for by `second_factor_required`. */
  secondFactor: v.optional(OneTimeCode),
});
export type SignIn = v.InferOutput<typeof SignIn>;

/** The `companies` of a `choose_company` refusal. */
export const CompanyChoices = v.array(v.pick(Company, ['id', 'name']));
export type CompanyChoices = v.InferOutput<typeof CompanyChoices>;

export const PasswordByCode = v.object({
  code: OneTimeCode,
  password: NewPassword,
  secondFactor: v.optional(OneTimeCode),
  language: v.optional(v.picklist(LANGUAGES)),
});
export type PasswordByCode = v.InferOutput<typeof PasswordByCode>;

export const PasswordChange = v.object({ currentPassword: Password, password: NewPassword });
export type PasswordChange = v.InferOutput<typeof PasswordChange>;

/** A name is on payslips and a client's statements, so only an admin changes it. */
const ProfileChanges = v.partial(
  v.object({ phone: v.nullable(Phone), language: v.picklist(LANGUAGES) }),
);
export type ProfileChanges = v.InferOutput<typeof ProfileChanges>;

const InvitePreview = v.object({
  name: v.string(),
  companyName: v.string(),
  signInWith: v.string(),
});
export type InvitePreview = v.InferOutput<typeof InvitePreview>;

const publicPost = { method: 'POST', roles: 'public', topics: [] } as const;

export const accountRoutes = {
  service: defineRoute({
    method: 'GET',
    path: '/auth/service',
    summary: 'Tell what this installation offers',
    roles: 'public',
    topics: [],
    response: v.pick(Service, ['signUpOpen', 'mailEnabled']),
  }),
  signUp: defineRoute({
    ...publicPost,
    path: '/auth/signup',
    summary: 'Create a company and its first admin',
    body: SignUp,
    response: SignedIn,
  }),
  signIn: defineRoute({
    ...publicPost,
    path: '/auth/signin',
    summary: 'Sign in with an e-mail address or a sign-in name',
    body: SignIn,
    response: SignedIn,
  }),
  previewInvite: defineRoute({
    ...publicPost,
    path: '/auth/preview-invite',
    summary: 'Tell whom an invite is for, without using it up',
    body: v.object({ code: OneTimeCode }),
    response: InvitePreview,
  }),
  acceptInvite: defineRoute({
    ...publicPost,
    path: '/auth/accept-invite',
    summary: 'Choose a password with an invite code, and sign in',
    body: PasswordByCode,
    response: SignedIn,
  }),
  requestReset: defineRoute({
    ...publicPost,
    path: '/auth/request-reset',
    summary: 'Mail a reset link; the answer is the same for an unknown address',
    body: v.object({ email: Email }),
    response: Done,
  }),
  resetPassword: defineRoute({
    ...publicPost,
    path: '/auth/reset-password',
    summary: 'Choose a password with a reset code, and sign every other device out',
    body: PasswordByCode,
    response: SignedIn,
  }),
  confirmEmail: defineRoute({
    ...publicPost,
    path: '/auth/confirm-email',
    summary: 'Confirm an admin’s address, which lifts the cap on the company’s mail',
    topics: ['company'],
    body: v.object({ code: OneTimeCode }),
    response: Done,
  }),
  resendConfirmation: defineRoute({
    method: 'POST',
    path: '/auth/resend-confirmation',
    summary: 'Mail the caller a new link to confirm their address',
    roles: ADMINS,
    topics: [],
    response: Done,
  }),
  session: defineRoute({
    method: 'GET',
    path: '/auth/session',
    summary: 'Read the session and renew it: in `token` for a bearer, else in the cookie',
    roles: ROLES,
    beforeTwoStep: true,
    topics: ['account', 'company'],
    response: v.object({ ...Session.entries, token: v.optional(v.string()) }),
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/signout',
    summary: 'Revoke this session',
    roles: ROLES,
    acceptsDeactivated: true,
    topics: [],
    response: Done,
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Change one’s password, and sign every other device out',
    roles: ROLES,
    topics: ['account'],
    body: PasswordChange,
    response: Done,
  }),
  updateProfile: defineRoute({
    method: 'PATCH',
    path: '/auth/profile',
    summary: 'Change one’s phone number or language',
    roles: ROLES,
    topics: ['account', 'people'],
    body: ProfileChanges,
    response: Account,
  }),
};
