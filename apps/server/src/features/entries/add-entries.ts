import { randomUUID } from 'node:crypto';
import type { ManualEntry } from '@timesheet/core/api/entries';
import { notFound } from '@timesheet/core/api/error';
import { assertTypedTimes } from '@timesheet/core/entries/typed-times';
import { groupBy } from '@timesheet/core/lists';
import { dateIn } from '@timesheet/core/time/zones';
import { recordEvents } from '../../db/events';
import { lockPeople } from '../../db/locks';
import type { Context } from '../../http/context';
import { findMissingReference, readReferences } from '../shifts/references';
import { blankEntry, entryEvent, snapshotOf, type EntryRow } from './entry-rows';
import { notifyWorkers } from './notify-workers';
import { findShiftLink } from './place-and-plan';
import { saveEntry } from './save-entry';

async function saveManualEntry(
  ctx: Context,
  { userId, siteId, missionId, clockIn, clockOut, breakMin }: ManualEntry,
  timeZone: string,
): Promise<EntryRow> {
  const workDate = dateIn(clockIn, timeZone);
  const draft: EntryRow = {
    ...blankEntry({ id: randomUUID(), userId, siteId, clockIn, workDate }),
    clockOut,
    correctedBreakMin: breakMin,
    corrected: 'everything',
    flags: ['manual'],
  };
  const link = await findShiftLink(ctx.db, draft, null);
  return saveEntry(ctx, { ...draft, ...link, missionId: missionId ?? link?.missionId ?? null });
}

/**
 * Adds a manager's entries for hours that were not punched, all or none, and returns their ids in
 * no particular order. The database refuses an entry on a locked date.
 */
export async function addEntries(ctx: Context, inputs: ManualEntry[]): Promise<string[]> {
  const references = await readReferences(ctx, inputs);
  for (const input of inputs) {
    assertTypedTimes(input.clockIn, input.clockOut, input.breakMin);
    const missingField = findMissingReference(ctx.actor, input, references);
    if (missingField) notFound(missingField);
  }

  const inputsByUser = groupBy(inputs, ({ userId }) => userId);
  await lockPeople(ctx.db, [...inputsByUser.keys()]);
  const added: { entry: EntryRow; reason: string }[] = [];
  // One user's entries affect each other's flags, so they are saved in turn. Users are pipelined.
  await Promise.all(
    Array.from(inputsByUser.values(), async (userInputs) => {
      for (const input of userInputs) {
        const entry = await saveManualEntry(ctx, input, references.zoneOf(input.siteId));
        added.push({ entry, reason: input.reason });
      }
    }),
  );

  await recordEvents(
    ctx,
    added.map(({ entry, reason }) =>
      entryEvent(entry, { type: 'entry.added', after: snapshotOf(entry), reason }),
    ),
  );
  await notifyWorkers(
    ctx,
    added.map(({ entry, reason }) => ({ kind: 'hours_added', entry, reason })),
  );
  return added.map(({ entry }) => entry.id);
}
