import { groupBy } from '@timesheet/core/lists';
import type { Money } from '@timesheet/core/money/amounts';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactNode } from 'react';
import { useFormat } from '../../../i18n/format';
import { useSession } from '../../../session/session';
import { useShownBudget } from '../budget-text';
import type { BoardBodyProps } from '../props';
import { useBoardText } from '../text';
import { totalsOf, type Totals } from '../totals';
import type { GridLayout } from './layout';

function Total({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <p>
      <small className="board-clip">{label}</small>
      <span className="board-end">{children}</span>
    </p>
  );
}

export function GridFoot({
  model,
  actions,
  layout,
}: BoardBodyProps & { layout: GridLayout }): ReactNode {
  const t = useBoardText();
  const format = useFormat();
  const { currency } = useSession().company;
  const budget = useShownBudget(model);
  const { totals, view } = model;
  const days = useMemo(() => {
    const byDate = groupBy(model.drawn, ({ shift }) => shift.workDate);
    return layout.dates.map((date) => ({ date, ...totalsOf(byDate.get(date) ?? [], currency) }));
  }, [model, layout, currency]);

  const isNarrow = view.unit === 'month';
  // A month's columns are 31 px wide, which leaves no room for the spaces of "2,2 k €".
  const formatCost = (amount: Money): string =>
    isNarrow ? format.compactMoney(amount).replace(/\s/g, '') : format.money(amount);
  const hasPremiums = Number(totals.premium) > 0;
  // With no rate at all the cost is unknown, not zero.
  const isKnown = ({ unpriced, shifts, open }: Totals): boolean =>
    unpriced === 0 || unpriced < shifts - open;

  return (
    <div role="row" aria-rowindex={layout.lines.length + 2} className="board-foot">
      <div role="rowheader">
        <Total label={t('assignedHours')}>
          <b>{format.hours(totals.minutes)}</b>
        </Total>
        {actions && (
          <Total label={t('forecast')}>{format.money(isKnown(totals) ? totals.cost : null)}</Total>
        )}
        {hasPremiums && <Total label={t('premiums')}>+{format.money(totals.premium)}</Total>}
        {budget && <small data-alarm={budget.isOver || undefined}>{budget.words}</small>}
      </div>
      {days.map((day) => (
        <div key={day.date} role="gridcell">
          <p>
            <b>{isNarrow ? format.number(day.minutes / 60) : format.hours(day.minutes)}</b>
            <small
              role="img"
              aria-label={t('peopleCount', { count: day.people })}
              className="board-end board-icon board-wide"
            >
              <Users size={13} color="currentColor" /> {day.people}
            </small>
          </p>
          {actions && <p>{isKnown(day) ? formatCost(day.cost) : format.money(null)}</p>}
          {Number(day.premium) > 0 && <p>+{formatCost(day.premium)}</p>}
        </div>
      ))}
    </div>
  );
}
