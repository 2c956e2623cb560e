import * as v from 'valibot';
import { LANGUAGES } from '../languages';
import { ADMINS, OFFICE, ROLES } from '../roles';
import { OneTimeCode, Password } from './accounts';
import {
  ById,
  DateField,
  Email,
  Id,
  Minutes,
  Name,
  Phone,
  QueryFlag,
  RateField,
  requiredText,
} from './fields';
import { namedListQuery, pageOf } from './paging';
import { defineRoute } from './route';

const INVITE_STATES = ['not_invited', 'invited', 'expired', 'joined'] as const;
export type InviteState = (typeof INVITE_STATES)[number];

const WEEK_MIN = 7 * 24 * 60;
const MAX_SITES_PER_PERSON = 2000;

export const Person = v.object({
  id: v.string(),
  name: v.string(),
  role: v.picklist(ROLES),
  active: v.boolean(),
  email: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  /** What someone with no e-mail address signs in with. The server makes it up. */
  signInName: v.nullable(v.string()),
  clientId: v.nullable(v.string()),
  clientName: v.nullable(v.string()),
  payrollNumber: v.nullable(v.string()),
  /** Minutes a week. */
  contractMin: v.nullable(v.number()),
  language: v.picklist(LANGUAGES),
  inviteState: v.picklist(INVITE_STATES),
  /** Narrows a manager or a client user; null is every site. A narrowed manager gets only their own. */
  siteIds: v.nullish(v.array(v.string())),
  anonymised: v.optional(v.boolean()),
  /** For admins. */
  twoStepEnabled: v.optional(v.boolean()),
  /** Today's; null while it is missing. A narrowed manager gets it for people at their sites. */
  hourlyCost: v.nullish(v.string()),
});
export type Person = v.InferOutput<typeof Person>;

export const NewPerson = v.object({
  name: Name,
  role: v.picklist(ROLES),
  email: v.nullish(Email),
  phone: v.nullish(Phone),
  clientId: v.nullish(Id),
  siteIds: v.nullish(v.pipe(v.array(Id), v.maxLength(MAX_SITES_PER_PERSON))),
  payrollNumber: v.nullish(requiredText(40)),
  contractMin: v.nullish(v.pipe(Minutes, v.maxValue(WEEK_MIN, 'bad_contract_hours'))),
  language: v.optional(v.picklist(LANGUAGES)),
  hourlyCost: v.optional(RateField),
});
export type NewPerson = v.InferOutput<typeof NewPerson>;

/** A field left out stays as it is; null clears it. */
const PersonChanges = v.partial(
  v.object({
    ...NewPerson.entries,
    active: v.boolean(),
    effectiveFrom: DateField,
    /** Needed to change one's own address, which can reset the password. */
    currentPassword: Password,
  }),
);
export type PersonChanges = v.InferOutput<typeof PersonChanges>;

const PeopleQuery = v.object({
  ...namedListQuery,
  role: v.optional(v.picklist(ROLES)),
  /** True leaves client users out. */
  staff: v.optional(QueryFlag),
  clientId: v.optional(Id),
  inviteState: v.optional(v.picklist(INVITE_STATES)),
});
export type PeopleQuery = v.InferOutput<typeof PeopleQuery>;

const Invite = v.object({
  user: Person,
  code: v.string(),
  expiresAt: v.string(),
  /** False when the code has to be handed over: no address, or no mail. */
  mailed: v.boolean(),
});
export type Invite = v.InferOutput<typeof Invite>;

const Invites = v.object({ mailed: v.number(), toHandOver: v.array(Invite) });
export type Invites = v.InferOutput<typeof Invites>;

const Headcount = v.object({ active: v.number(), notInvited: v.number(), awaited: v.number() });
export type Headcount = v.InferOutput<typeof Headcount>;

/** Rendering takes about a second at this size. */
export const MAX_SHEETS_PER_FILE = 100;

const InviteSheets = v.object({
  codes: v.pipe(v.array(OneTimeCode), v.nonEmpty(), v.maxLength(MAX_SHEETS_PER_FILE)),
  /** Where the caller reaches the app, for a server that has no public address set. */
  origin: v.pipe(requiredText(200), v.regex(/^https?:\/\/[!-~]+$/)),
});
export type InviteSheets = v.InferOutput<typeof InviteSheets>;

export const peopleRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/users',
    summary: 'List people by name',
    roles: OFFICE,
    topics: ['people', 'rates'],
    query: PeopleQuery,
    response: pageOf(Person),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/users/:id',
    summary: 'Read one person',
    roles: OFFICE,
    topics: ['people', 'rates'],
    params: ById,
    response: Person,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/users',
    summary: 'Add a person without inviting them',
    roles: ADMINS,
    topics: ['people'],
    body: NewPerson,
    response: Person,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Change or deactivate a person, or change their hourly cost from a date',
    roles: ADMINS,
    topics: ['people', 'rates', 'entries', 'shifts', 'account'],
    params: ById,
    body: PersonChanges,
    response: Person,
  }),
  invite: defineRoute({
    method: 'POST',
    path: '/auth/invite',
    summary: 'Add a person and invite them with a one-time code',
    roles: ADMINS,
    topics: ['people'],
    body: NewPerson,
    response: Invite,
  }),
  inviteAgain: defineRoute({
    method: 'POST',
    path: '/users/:id/invite',
    summary: 'Issue a new invite, which voids the previous one',
    roles: ADMINS,
    topics: ['people'],
    params: ById,
    response: Invite,
  }),
  inviteAll: defineRoute({
    method: 'POST',
    path: '/users/invite-all',
    summary: 'Invite everyone who has never been invited',
    roles: ADMINS,
    topics: ['people'],
    response: Invites,
  }),
  inviteAllAgain: defineRoute({
    method: 'POST',
    path: '/users/invite-all-again',
    summary: 'Issue a new invite to everyone who was invited and has not joined',
    roles: ADMINS,
    topics: ['people'],
    response: Invites,
  }),
  inviteSheets: defineRoute({
    method: 'POST',
    path: '/users/invites.pdf',
    summary: 'Print invites, a page each, with a QR code',
    roles: ADMINS,
    topics: [],
    body: InviteSheets,
    response: 'file',
  }),
  headcount: defineRoute({
    method: 'GET',
    path: '/users/headcount',
    summary: 'Count the active people, those never invited, and those invited who have not joined',
    roles: ADMINS,
    topics: ['people'],
    response: Headcount,
  }),
};
