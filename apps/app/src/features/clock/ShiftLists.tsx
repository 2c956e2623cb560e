import type { Shift } from '@timesheet/core/api/shifts';
import { placeOf } from '@timesheet/core/shifts/place';
import { addDays } from '@timesheet/core/time/dates';
import { dateIn } from '@timesheet/core/time/zones';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dot } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';
import { shiftHue } from '../schedule/shift-look';
import { useClockText } from './text';
import type { Clock } from './use-clock';

function ShiftDot({ shift }: { shift: Shift }): ReactNode {
  return <Dot shape="square" color={shiftHue(useTheme(), shift).border} />;
}

/** Each has its own button, for when the nearest shift is not the one being worked. */
export function TodaysShifts({ clock, except }: { clock: Clock; except: Shift | null }): ReactNode {
  const t = useClockText();
  const format = useFormat();
  const shifts = clock.today.filter((shift) => shift !== except);
  const label = t(clock.status === 'travelling' ? 'arrive' : 'clockIn');
  if (shifts.length === 0) return null;
  return (
    <Card flush title={t(except ? 'alsoToday' : 'todaysShifts')}>
      {shifts.map((shift) => {
        const times = format.timeRange(shift.start, shift.end, shift.timeZone);
        return (
          <ListRow
            key={shift.id}
            leading={<ShiftDot shift={shift} />}
            title={times}
            subtitle={placeOf(shift)}
            actions={
              <Button
                label={label}
                aria-label={`${label}, ${times}`}
                disabled={clock.isGuarded}
                onPress={() => clock.start(shift)}
              />
            }
          />
        );
      })}
    </Card>
  );
}

export function ComingShifts({ clock }: { clock: Clock }): ReactNode {
  const { isPhone } = useTheme();
  const t = useClockText();
  const format = useFormat();
  const go = useGo();
  const { plan, today, now } = clock;
  const coming = (plan.data?.shifts ?? []).filter(
    (shift) => shift.start > now && !today.includes(shift),
  );
  const dayOf = ({ workDate, timeZone }: Shift): string =>
    workDate === addDays(dateIn(now, timeZone), 1) ? t('tomorrow') : format.date(workDate);
  if (coming.length === 0) return null;
  return (
    <Card flush title={isPhone ? undefined : t('comingUp')}>
      {coming.slice(0, isPhone ? 1 : 6).map((shift) => (
        <ListRow
          key={shift.id}
          leading={<ShiftDot shift={shift} />}
          title={`${dayOf(shift)} · ${format.timeRange(shift.start, shift.end, shift.timeZone)}`}
          subtitle={placeOf(shift)}
          onPress={() => go('mySchedule', { date: shift.workDate })}
        />
      ))}
    </Card>
  );
}
