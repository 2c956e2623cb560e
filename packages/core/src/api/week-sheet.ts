import * as v from 'valibot';
import { PLANNERS } from '../roles';
import { ClockPerson } from './clock';
import { entryRoutes } from './entries';
import { DateField, Id, text } from './fields';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { Shift } from './shifts';

const MAX_SHEET_ENTRIES = 1000;

const SheetRow = v.object({
  ...ClockPerson.entries,
  /** Their shifts that have ended with no hours recorded. */
  unfilled: v.array(Shift),
  recorded: v.array(v.object({ workDate: v.string(), workedMin: v.number() })),
});
export type SheetRow = v.InferOutput<typeof SheetRow>;

export const weekSheetRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/week-sheet',
    summary: 'List the people who have shifts with no hours in the seven days from a date',
    roles: PLANNERS,
    topics: ['entries', 'shifts'],
    query: v.object({
      from: DateField,
      siteId: v.optional(Id),
      search: v.optional(text(200)),
      ...pageQuery,
    }),
    response: pageOf(SheetRow),
  }),
  fill: defineRoute({
    method: 'POST',
    path: '/week-sheet',
    summary: 'Enter many entries, all or none. Hours that are already recorded are refused',
    roles: PLANNERS,
    topics: ['entries'],
    body: v.object({
      entries: v.pipe(
        v.array(entryRoutes.create.body),
        v.nonEmpty('required'),
        v.maxLength(MAX_SHEET_ENTRIES, 'sheet_too_long'),
      ),
      validate: v.optional(v.boolean(), false),
    }),
    response: v.object({ added: v.number(), validated: v.number() }),
  }),
};
