import * as v from 'valibot';
import { ADMINS, STAFF } from '../roles';
import { ClockPerson, Roster } from './clock';
import { ById, Done, Id, Name, requiredText, text } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';

export const PIN_LENGTH = 6;

export function isTooSimplePin(pin: string): boolean {
  return /^(\d\d?)\1+$/.test(pin) || '01234567890 09876543210'.includes(pin);
}

const Pin = v.pipe(
  v.string('bad_pin'),
  v.digits('bad_pin'),
  v.length(PIN_LENGTH, 'bad_pin'),
  v.check((pin) => !isTooSimplePin(pin), 'pin_too_simple'),
);

const Kiosk = v.object({
  id: v.string(),
  name: v.string(),
  siteId: v.string(),
  siteName: v.string(),
  /** Null until it has been paired. */
  lastSeenAt: v.nullable(v.string()),
  revokedAt: v.nullable(v.string()),
});
export type Kiosk = v.InferOutput<typeof Kiosk>;

const PairingCode = v.object({ id: v.string(), code: v.string(), expiresAt: v.string() });
export type PairingCode = v.InferOutput<typeof PairingCode>;

/** Everything that a kiosk holds, besides its unsent punches. */
const KioskState = v.object({
  ...Roster.entries,
  id: v.string(),
  name: v.string(),
  /** Renewed at each read. */
  token: v.string(),
  people: v.array(v.object({ ...ClockPerson.entries, pinHash: v.string() })),
});
export type KioskState = v.InferOutput<typeof KioskState>;

const forAdmins = { roles: ADMINS, topics: ['kiosks'] } as const;

export const kioskRoutes = {
  list: defineRoute({
    ...forAdmins,
    method: 'GET',
    path: '/kiosks',
    summary: 'List kiosks by name',
    query: v.object(pageQuery),
    response: pageOf(Kiosk),
  }),
  create: defineRoute({
    ...forAdmins,
    method: 'POST',
    path: '/kiosks',
    summary: 'Add a kiosk to a site, and get the one-time code that pairs a device with it',
    body: v.object({ siteId: Id, name: Name }),
    response: PairingCode,
  }),
  newCode: defineRoute({
    ...forAdmins,
    method: 'POST',
    path: '/kiosks/:id/code',
    summary: 'Get a new pairing code for a kiosk',
    params: ById,
    response: PairingCode,
  }),
  revoke: defineRoute({
    ...forAdmins,
    method: 'POST',
    path: '/kiosks/:id/revoke',
    summary: 'Revoke a kiosk. Entries begun before still arrive, flagged',
    params: ById,
    response: Done,
  }),
  people: defineRoute({
    ...forAdmins,
    method: 'GET',
    path: '/sites/:id/kiosk-people',
    summary: 'List who works at a site, and whether each has a PIN',
    params: ById,
    query: v.object({ ...pageQuery, search: v.optional(text(200)) }),
    response: pageOf(v.object({ ...ClockPerson.entries, hasPin: v.boolean() })),
  }),
  issuePin: defineRoute({
    ...forAdmins,
    method: 'POST',
    path: '/users/:id/kiosk-pin',
    summary: 'Give a person a new random PIN, shown this once, and list them on a site’s kiosks',
    params: ById,
    body: v.object({ siteId: Id }),
    response: v.object({ pin: v.string() }),
  }),
  choosePin: defineRoute({
    method: 'PUT',
    path: '/kiosk-pin',
    summary: 'Choose your own kiosk PIN',
    roles: STAFF,
    topics: ['kiosks'],
    body: v.object({ pin: Pin }),
    response: Done,
  }),
  pair: defineRoute({
    method: 'POST',
    path: '/kiosk/pair',
    summary: 'Exchange a pairing code for a kiosk’s token',
    roles: 'public',
    topics: [],
    body: v.object({ code: requiredText(100) }),
    response: KioskState,
  }),
  state: defineRoute({
    method: 'GET',
    path: '/kiosk/state',
    summary: 'Read, as a kiosk, its site’s people, shifts and running entries',
    roles: ['kiosk'],
    topics: [],
    response: KioskState,
  }),
};
