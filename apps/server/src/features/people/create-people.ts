import { randomUUID } from 'node:crypto';
import type { NewPerson } from '@timesheet/core/api/people';
import { sql } from 'kysely';
import { recordEvents } from '../../db/events';
import { takeTurn } from '../../db/locks';
import type { Context } from '../../http/context';
import { setRates } from '../rates/set-rates';
import { checkPeople } from './check-people';
import { asTable, personColumns, withChanges, type PersonRow } from './person-rows';
import { giveSignInNames } from './sign-in-names';

/** A staff list that is imported may hold people who have already left. */
type Newcomer = NewPerson & { active?: boolean };

function toRow({ actor, now }: Context, person: Newcomer): PersonRow {
  const blank = {
    id: randomUUID(),
    name: person.name,
    role: person.role,
    email: null,
    signInName: null,
    phone: null,
    language: actor.language,
    clientId: null,
    siteIds: null,
    payrollNumber: null,
    contractMin: null,
    deactivatedAt: person.active === false ? now : null,
  };
  return withChanges(blank, person);
}

/** Adds all of them or none, and invites nobody. Returns the new ids, in order. */
export async function createPeople(ctx: Context, people: Newcomer[]): Promise<string[]> {
  if (people.length === 0) return [];
  const { db } = ctx;
  const rows = people.map((person) => toRow(ctx, person));
  await takeTurn(db, 'people');
  await checkPeople(
    ctx,
    rows.map((after) => ({ after })),
  );
  await giveSignInNames(db, rows);

  await sql`INSERT INTO users (${personColumns}) SELECT * FROM ${asTable(rows)}`.execute(db);
  await recordEvents(
    ctx,
    rows.map(({ id, role }) => ({ userId: id, change: { type: 'person.added', role } })),
  );
  await setRates(
    ctx,
    people.flatMap(({ hourlyCost }, index) =>
      hourlyCost ? { kind: 'cost', userId: rows[index]?.id, amount: hourlyCost } : [],
    ),
  );
  ctx.announce('people');
  return rows.map(({ id }) => id);
}
