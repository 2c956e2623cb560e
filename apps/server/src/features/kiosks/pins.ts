import { randomBytes, randomInt } from 'node:crypto';
import { isTooSimplePin, PIN_LENGTH } from '@timesheet/core/api/kiosks';
import { hashPin } from '@timesheet/core/clock/pin';
import { sql } from 'kysely';
import type { Context } from '../../http/context';
import { findSite } from '../entries/place-and-plan';
import { findWorker } from '../entries/punch-authority';

export async function setPin(
  { db, announce }: Context,
  userId: string,
  pin: string,
  siteIds: string[] = [],
): Promise<void> {
  const pinHash = await hashPin(pin, randomBytes(16).toString('hex'));
  const allSiteIds = sql<
    string[]
  >`ARRAY(SELECT DISTINCT unnest(kiosk_pins.site_ids || excluded.site_ids))`;
  await db
    .insertInto('kioskPins')
    .values({ userId, pinHash, siteIds })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'userId']).doUpdateSet({ pinHash, siteIds: allSiteIds }),
    )
    .execute();
  announce('kiosks');
}

function randomPin(): string {
  const pin = String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
  return isTooSimplePin(pin) ? randomPin() : pin;
}

export async function issuePin(ctx: Context, userId: string, siteId: string): Promise<string> {
  await findWorker(ctx.db, userId);
  await findSite(ctx.db, siteId);
  const pin = randomPin();
  await setPin(ctx, userId, pin, [siteId]);
  return pin;
}
