import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '@timesheet/core/api/error';
import { dictionary } from '@zxcvbn-ts/language-common';
import type { Context } from '../../http/context';
import { guess, wrongGuesses } from './guesses';

const PRODUCT_WORDS = ['timesheet', 'timesheet planning', 'employee timesheet planning'];

const lettersOf = (words: string): string => words.toLowerCase().replace(/\P{L}/gu, '');

function isEasyToGuess(password: string, ownWords: (string | null)[]): boolean {
  const letters = lettersOf(password);
  return (
    dictionary['passwords-common'].includes(password.toLowerCase()) ||
    new Set(password).size === 1 ||
    (letters !== '' &&
      [...PRODUCT_WORDS, ...ownWords].some((word) => word && lettersOf(word) === letters))
  );
}

/**
 * Hashes with Argon2id. `ownWords` are the names and the address on the account, which make no
 * password even with digits around them.
 */
export function hashNewPassword(password: string, ownWords: (string | null)[]): Promise<string> {
  if (isEasyToGuess(password, ownWords))
    throw new ApiError('password_too_common', { field: 'password' });
  return hash(password);
}

/** With no account to check it still hashes once, so that the time taken gives nothing away. */
export async function withPassword<Account extends { passwordHash: string }>(
  accounts: Account[],
  password: string,
): Promise<Account[]> {
  if (accounts.length === 0) await hash(password);
  const fits = await Promise.all(
    accounts.map(({ passwordHash }) => verify(passwordHash, password)),
  );
  return accounts.filter((_account, index) => fits[index]);
}

export async function assertOwnPassword(
  { db, actor, services }: Context,
  password: string,
): Promise<void> {
  const { passwordHash } = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', actor.id)
    .executeTakeFirstOrThrow();
  const isRight = async (): Promise<boolean> =>
    passwordHash !== null && (await verify(passwordHash, password));
  if (!(await guess(services, [wrongGuesses(`password ${actor.id}`)], isRight))) {
    throw new ApiError('wrong_password', { field: 'currentPassword' });
  }
}
