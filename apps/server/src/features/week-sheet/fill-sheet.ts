import { ApiError } from '@timesheet/core/api/error';
import type { ParsedInput, RouteOutput } from '@timesheet/core/api/route';
import type { weekSheetRoutes } from '@timesheet/core/api/week-sheet';
import { isAnyOf } from '../../db/expressions';
import { lockPeople } from '../../db/locks';
import type { Context } from '../../http/context';
import { addEntry } from '../entries/add-entry';
import { decideEntries } from '../entries/decide-entries';
import { findEntries } from '../entries/read-entries';

type Fill = typeof weekSheetRoutes.fill;

export async function fillSheet(
  ctx: Context,
  { entries, validate }: ParsedInput<Fill>['body'],
): Promise<RouteOutput<Fill>> {
  await lockPeople(
    ctx.db,
    entries.map(({ userId }) => userId),
  );
  const ids: string[] = [];
  for (const entry of entries) ids.push(await addEntry(ctx, entry));

  // This is what stops a sheet sent twice, or filled while a phone's punches were arriving.
  const added = await findEntries(ctx, isAnyOf('timeEntries.id', ids));
  const twin = added.find(({ flags }) => flags.includes('overlap'));
  if (twin)
    throw new ApiError('hours_already_recorded', {
      values: { name: twin.userName, date: twin.workDate },
    });

  const decided = validate
    ? (await decideEntries(ctx, added, { type: 'entry.validated' })).done
    : [];
  return { added: added.length, validated: decided.length };
}
