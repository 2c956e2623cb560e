import type { BoardPerson, BoardSite } from '@timesheet/core/api/board';
import type { DateRange } from '@timesheet/core/time/dates';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useFormat } from '../../../i18n/format';
import { useSession } from '../../../session/session';
import { Avatar } from '../../../ui/Avatar';
import { IconButton } from '../../../ui/Button';
import { roundHours } from '../../schedule/shift-look';
import { useBudgetText } from '../budget-text';
import type { BoardBodyProps } from '../props';
import { loadOf, weeksIn } from '../rows';
import { useBoardText } from '../text';
import { totalsOf, type Totals } from '../totals';
import type { BoardActions } from '../use-board-actions';
import type { GridLine } from './layout';

/** In lanes. A large site's row is taller than the window, so its name is repeated. */
const NAME_REPEAT_INTERVAL = 8;

function Gauge({ value, limit }: { value: number; limit: number }): ReactNode {
  return (
    <span className="board-gauge" aria-hidden>
      {value > 0 && <i style={{ flexGrow: Math.min(value, limit) }} />}
      {value !== limit && (
        <i
          data-part={value > limit ? 'over' : 'left'}
          style={{ flexGrow: Math.abs(limit - value) }}
        />
      )}
    </span>
  );
}

function PersonHead({
  person,
  minutes,
  range,
}: {
  person: BoardPerson;
  minutes: number;
  range: DateRange;
}): ReactNode {
  const t = useBoardText();
  const format = useFormat();
  const contractMin = person.contractMin && Math.round(person.contractMin * weeksIn(range));
  const gapMin = contractMin ? minutes - contractMin : 0;
  return (
    <>
      <Avatar name={person.name} size={28} />
      <div className="board-about">
        <div>
          <b className="board-clip" title={person.name}>
            {person.name}
          </b>
          {person.unseen && (
            <span role="img" className="board-icon" title={t('unseen')} aria-label={t('unseen')}>
              <EyeOff size={13} color="currentColor" />
            </span>
          )}
          {gapMin !== 0 && minutes > 0 && (
            <span className="board-end" data-strong={gapMin > 0 || undefined}>
              {t(gapMin > 0 ? 'over' : 'free', { hours: roundHours(format, Math.abs(gapMin)) })}
            </span>
          )}
        </div>
        <div>
          {contractMin ? <Gauge value={minutes} limit={contractMin} /> : null}
          <span>
            {contractMin ? (
              <>
                <em>{format.number(minutes / 60, 2)}</em> / {roundHours(format, contractMin)}
              </>
            ) : (
              format.hours(minutes)
            )}
          </span>
        </div>
      </div>
    </>
  );
}

function SiteHead({
  site,
  totals,
  range,
  actions,
}: {
  site: BoardSite;
  totals: Totals;
  range: DateRange;
  actions?: BoardActions;
}): ReactNode {
  const t = useBoardText();
  const format = useFormat();
  const budget = useBudgetText()(site, totals, range);
  const label = t('budgetOf', { name: site.name });
  return (
    <>
      <div className="board-about">
        <b className="board-clip" title={site.name}>
          {site.name}
        </b>
        <span className="board-clip">
          {format.hours(totals.minutes)}
          {actions && ` · ${format.money(totals.cost)}`}
        </span>
        {budget && (
          <span className="board-clip" data-alarm={budget.isOver || undefined}>
            {budget.words}
          </span>
        )}
      </div>
      {actions && (
        <IconButton
          icon={Wallet}
          label={label}
          variant="ghost"
          size="small"
          onPress={() => actions.open({ kind: 'budget', site })}
        />
      )}
    </>
  );
}

function OpenHead({ totals }: { totals: Totals }): ReactNode {
  const t = useBoardText();
  const hours = useFormat().hours(totals.openMinutes);
  return (
    <>
      <span className="board-ring">
        <UserPlus size={14} color="currentColor" />
      </span>
      <div className="board-about">
        <b>{t('openShifts')}</b>
        <span className="board-clip">
          {totals.open > 0 ? t('toFill', { count: totals.open, hours }) : t('noneToFill')}
        </span>
      </div>
    </>
  );
}

export function RowHead({
  line: { row, lane },
  model,
  actions,
}: BoardBodyProps & { line: GridLine }): ReactNode {
  const t = useBoardText();
  const { currency } = useSession().company;
  const { person, site } = row;
  const range = model.view.loaded;

  function renderContent(): ReactNode {
    if (lane > 0) {
      const className = lane % NAME_REPEAT_INTERVAL === 0 ? 'board-clip' : 'board-spoken';
      return <span className={className}>{(person ?? site)?.name ?? t('openShifts')}</span>;
    }
    if (person) return <PersonHead person={person} minutes={loadOf(row, range)} range={range} />;
    if (site)
      return (
        <SiteHead
          site={site}
          totals={totalsOf(row.counted, currency)}
          range={range}
          actions={actions}
        />
      );
    return <OpenHead totals={totalsOf(row.tiles, currency)} />;
  }
  return <div role="rowheader">{renderContent()}</div>;
}
