import { DateField, Id } from '@timesheet/core/api/fields';
import { monthOf, weekOf, type DateRange, type LocalDate } from '@timesheet/core/time/dates';
import { useMemo } from 'react';
import * as v from 'valibot';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { useTheme } from '../../ui/theme';

export const UNITS = ['day', 'week', 'month'] as const;
export const GROUPINGS = ['people', 'sites'] as const;
export const NARROWINGS = ['all', 'planned', 'open', 'unpublished', 'concerns', 'unseen'] as const;

const Choices = v.object({
  date: v.fallback(v.optional(DateField), undefined),
  unit: v.fallback(v.optional(v.picklist(UNITS)), undefined),
  by: v.fallback(v.picklist(GROUPINGS), 'people'),
  only: v.fallback(v.picklist(NARROWINGS), 'all'),
  siteId: v.fallback(v.optional(Id), undefined),
  search: v.fallback(v.optional(v.pipe(v.string(), v.maxLength(200))), undefined),
});
type Choices = v.InferOutput<typeof Choices>;

export interface BoardView extends Choices {
  date: LocalDate;
  unit: (typeof UNITS)[number];
  /** The dates on screen. */
  shown: DateRange;
  /** The dates that are read: a day comes with its week, since contracts and budgets are weekly. */
  loaded: DateRange;
  filterCount: number;
  change: (choices: Partial<Choices>) => void;
}

/** What the board shows. It lives in the URL, so that a view can be bookmarked and sent. */
export function useBoardView(): BoardView {
  const params = useParams();
  const change = useSetParams<keyof Choices>();
  const today = useToday();
  const { isPhone } = useTheme();
  const { weekStartsOn } = useSession().company;

  return useMemo(() => {
    const { date = today, unit = isPhone ? 'day' : 'week', ...choices } = v.parse(Choices, params);
    const loaded = unit === 'month' ? monthOf(date) : weekOf(date, weekStartsOn);
    const shown = unit === 'day' ? { from: date, to: date } : loaded;
    const filterCount = [choices.only !== 'all', choices.siteId, choices.search].filter(
      Boolean,
    ).length;
    return { ...choices, date, unit, loaded, shown, filterCount, change };
  }, [params, today, isPhone, weekStartsOn, change]);
}
