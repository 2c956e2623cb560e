import { ApiError } from '@timesheet/core/api/error';
import type { ParsedInput, RouteOutput } from '@timesheet/core/api/route';
import type { weekSheetRoutes } from '@timesheet/core/api/week-sheet';
import { isAnyOf } from '../../db/expressions';
import type { Context } from '../../http/context';
import { addEntries } from '../entries/add-entries';
import { decideEntries } from '../entries/decide-entries';
import { findEntries } from '../entries/read-entries';

type Fill = typeof weekSheetRoutes.fill;

export async function fillSheet(
  ctx: Context,
  { entries, validate }: ParsedInput<Fill>['body'],
): Promise<RouteOutput<Fill>> {
  const ids = await addEntries(ctx, entries);

  // This is what stops a sheet sent twice, or filled while a phone's punches were arriving.
  const added = await findEntries(ctx, isAnyOf('timeEntries.id', ids));
  const overlapping = added.find(({ flags }) => flags.includes('overlap'));
  if (overlapping)
    throw new ApiError('hours_already_recorded', {
      values: { name: overlapping.userName, date: overlapping.workDate },
    });

  const decided = validate
    ? (await decideEntries(ctx, added, { type: 'entry.validated' })).done
    : [];
  return { added: added.length, validated: decided.length };
}
