import type { Board, BoardSite } from '@timesheet/core/api/board';
import { sumMoney, toMoney } from '@timesheet/core/money/amounts';
import { covers, type DateRange } from '@timesheet/core/time/dates';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { weeksIn } from './rows';
import { useBoardText } from './text';
import { totalsOf, type Totals } from './totals';
import type { BoardModel } from './use-board-model';
import type { BoardView } from './use-board-view';

/** How a site's forecast, premiums included, stands against its budget. Null when it has none. */
export function useBudgetText(): (
  site: BoardSite,
  totals: Totals,
  range: DateRange,
) => { words: string; isOver: boolean } | null {
  const t = useBoardText();
  const format = useFormat();
  const { currency } = useSession().company;
  return ({ weeklyBudget }, { cost, premium }, range) => {
    if (weeklyBudget === null) return null;
    const budget = toMoney(Number(weeklyBudget) * weeksIn(range), currency);
    const excess = sumMoney([cost, premium, `-${budget}`], currency);
    if (Number(excess) > 0)
      return { isOver: true, words: t('overBudget', { amount: format.money(excess) }) };
    const percent = format.percent(1 + Number(excess) / Number(budget) || 0);
    return { isOver: false, words: t('ofBudget', { percent, budget: format.money(budget) }) };
  };
}

/** The same for the site that the board is filtered to, or for a company's only site. */
export function useShownBudget({
  board,
  view,
  all,
}: BoardModel): { words: string; isOver: boolean } | null {
  const describe = useBudgetText();
  const { currency } = useSession().company;
  const site = siteInView(board, view);
  if (!site?.weeklyBudget) return null;
  const tiles = all.filter(
    ({ shift }) => shift.siteId === site.id && covers(view.loaded, shift.workDate),
  );
  return describe(site, totalsOf(tiles, currency), view.loaded);
}

export function siteInView({ sites }: Board, { siteId }: BoardView): BoardSite | undefined {
  return sites.find(({ id }) => id === siteId || sites.length === 1);
}
