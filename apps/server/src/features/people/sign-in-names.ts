import { randomInt } from 'node:crypto';
import type { Db } from '../../db/transaction';
import type { PersonRow } from './person-rows';

/** "Zoé N'Diaye" gives "zoe.ndiaye". A name in another script gives "staff". */
function stemOf(name: string): string {
  const words = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\s]/g, '')
    .match(/[a-z]{1,16}/g);
  return words?.slice(0, 2).join('.') ?? 'staff';
}

/**
 * Gives a sign-in name to each row that has nothing to sign in with. The digits keep namesakes in
 * other companies from sharing one, and a stranger from guessing it.
 */
export async function giveSignInNames(db: Db, rows: PersonRow[]): Promise<void> {
  const nameless = rows.filter((row) => !row.email && !row.signInName);
  if (nameless.length === 0) return;
  const holders = await db
    .selectFrom('users')
    .select('signInName')
    .where('signInName', 'is not', null)
    .execute();
  const taken = new Set(holders.map(({ signInName }) => signInName));

  for (const row of nameless) {
    let signInName = `${stemOf(row.name)}${randomInt(100, 1000)}`;
    while (taken.has(signInName)) signInName += String(randomInt(10));
    taken.add(signInName);
    row.signInName = signInName;
  }
}
