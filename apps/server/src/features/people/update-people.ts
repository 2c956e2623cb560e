import { isDeepStrictEqual } from 'node:util';
import type { AccountChange } from '@timesheet/core/api/account-events';
import { ApiError } from '@timesheet/core/api/error';
import type { PersonChanges } from '@timesheet/core/api/people';
import { sql } from 'kysely';
import { recordEvents } from '../../db/events';
import { isAnyOf } from '../../db/expressions';
import { takeTurn } from '../../db/locks';
import type { Db } from '../../db/transaction';
import type { Context } from '../../http/context';
import { queueMail } from '../../jobs/mail';
import { voidCodes } from '../accounts/codes';
import { warningMails } from '../accounts/mails';
import { assertOwnPassword } from '../accounts/passwords';
import { setRates } from '../rates/set-rates';
import { checkPeople, type PersonEdit } from './check-people';
import { asTable, PERSON_FIELDS, personColumns, withChanges } from './person-rows';
import { giveSignInNames } from './sign-in-names';

type PersonUpdate = PersonChanges & { id: string };
type Edit = Required<PersonEdit>;

async function toEdits({ db, now }: Context, updates: PersonUpdate[]): Promise<Edit[]> {
  const rows = await db
    .selectFrom('users')
    .select(PERSON_FIELDS)
    .select(sql<boolean>`password_hash IS NOT NULL`.as('joined'))
    .where(
      isAnyOf(
        'id',
        updates.map(({ id }) => id),
      ),
    )
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));

  return updates.map((update, index) => {
    const before = byId.get(update.id);
    if (!before) throw new ApiError('not_found', { index });
    const after = withChanges(before, update);
    if (update.active === true) after.deactivatedAt = null;
    if (update.active === false) after.deactivatedAt ??= now;
    return { before, after };
  });
}

function* accessChanges({ before, after }: Edit): Generator<AccountChange> {
  if (before.role !== after.role) {
    yield { type: 'person.role_changed', from: before.role, to: after.role };
  } else if (
    before.clientId !== after.clientId ||
    !isDeepStrictEqual(before.siteIds, after.siteIds)
  ) {
    yield { type: 'person.sites_changed' };
  }
  if (before.email !== after.email) yield { type: 'person.email_changed' };
  if (before.deactivatedAt !== after.deactivatedAt) {
    yield { type: after.deactivatedAt ? 'person.deactivated' : 'person.reactivated' };
  }
}

async function guardOwnAddress(
  ctx: Context,
  edits: Edit[],
  updates: PersonUpdate[],
): Promise<void> {
  const index = edits.findIndex(
    ({ before, after }) => after.id === ctx.actor.id && before.email !== after.email,
  );
  if (index < 0) return;
  const password = updates[index]?.currentPassword;
  if (!password) throw new ApiError('own_email_needs_password', { field: 'email', index });
  await assertOwnPassword(ctx, password);
}

async function assertAnAdminRemains(db: Db): Promise<void> {
  const admin = await db
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`role = 'admin' AND active AND password_hash IS NOT NULL`)
    .limit(1)
    .executeTakeFirst();
  if (!admin) throw new ApiError('last_admin');
}

/** A code that went to a mistyped address, or to someone who has left, must stop working. */
async function closeOldDoors(ctx: Context, edits: Edit[]): Promise<void> {
  const moved = edits.filter(({ before, after }) => before.email !== after.email);
  const left = edits.filter(({ after }) => after.deactivatedAt);
  await voidCodes(
    ctx,
    [...moved, ...left].map(({ after }) => after.id),
  );
  const formerAddresses = moved.map(({ before }) => before).filter(({ joined }) => joined);
  await queueMail(ctx, warningMails(ctx, 'emailChanged', formerAddresses), 'account');
}

/** Changes all of them or none. A field left out stays as it is. */
export async function updatePeople(ctx: Context, updates: PersonUpdate[]): Promise<void> {
  if (updates.length === 0) return;
  const { db } = ctx;
  await takeTurn(db, 'people');
  const edits = await toEdits(ctx, updates);
  await checkPeople(ctx, edits);
  await guardOwnAddress(ctx, edits, updates);
  await setRates(
    ctx,
    updates.flatMap(({ id, hourlyCost, effectiveFrom }) =>
      hourlyCost ? { kind: 'cost', userId: id, amount: hourlyCost, effectiveFrom } : [],
    ),
  );

  const changed = edits.filter(({ before, after }) => !isDeepStrictEqual(before, after));
  if (changed.length === 0) return;
  const rows = changed.map(({ after }) => after);
  await giveSignInNames(db, rows);
  await closeOldDoors(ctx, changed);
  await sql`
    UPDATE users SET (${personColumns}) = ROW(given.*)
    FROM ${asTable(rows)} WHERE users.id = given.id`.execute(db);
  if (changed.some(({ before }) => before.role === 'admin')) await assertAnAdminRemains(db);

  await recordEvents(
    ctx,
    changed.flatMap((edit) =>
      Array.from(accessChanges(edit), (change) => ({ userId: edit.after.id, change })),
    ),
  );
  ctx.announce('people');
  ctx.announce('account', {
    userIds: changed.flatMap(({ before }) => (before.joined ? before.id : [])),
  });
}
