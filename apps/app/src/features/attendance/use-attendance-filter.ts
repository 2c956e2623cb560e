import { EntryFilter } from '@timesheet/core/api/entries';
import { addDays } from '@timesheet/core/time/dates';
import * as v from 'valibot';
import { useParams, useSetParams, type Params } from '../../navigation/hooks';
import { useToday } from '../../session/use-today';

export type View = NonNullable<EntryFilter['status']> | 'all';
export type FilterName = keyof EntryFilter;

const SCHEMAS = EntryFilter.entries;
const NAMES = Object.keys(SCHEMAS) as FilterName[];
/** Validated entries pile up for years, so their tab opens on the recent ones. */
const RECENT_DAYS = 30;

export interface AttendanceFilter {
  view: View;
  /** What the URL asks for, less the status. */
  asked: EntryFilter;
  /** What to ask the server for. */
  query: EntryFilter;
  change: (changes: Params<FilterName>) => void;
  clear: () => void;
}

/** The screen's filters, kept in its URL. A value that makes no sense is ignored. */
export function useAttendanceFilter(): AttendanceFilter {
  const params = useParams<FilterName>();
  const setParams = useSetParams<FilterName | 'entry'>();
  const today = useToday();

  const valid = NAMES.flatMap((name) => {
    const { success, output } = v.safeParse(SCHEMAS[name], params[name] || undefined);
    return success && output !== undefined ? [[name, output] as const] : [];
  });
  const { status = 'submitted', ...asked }: EntryFilter = Object.fromEntries(valid);
  const view = params.status === 'all' ? 'all' : status;
  const isUnbounded = view === 'validated' && !asked.from && !asked.to;
  const recent = isUnbounded && { from: addDays(today, -RECENT_DAYS) };

  return {
    view,
    asked,
    query: { ...asked, ...recent, status: view === 'all' ? undefined : view },
    change: (changes) => setParams({ ...changes, entry: undefined }),
    clear: () => setParams(Object.fromEntries(Object.keys(asked).map((name) => [name, undefined]))),
  };
}
