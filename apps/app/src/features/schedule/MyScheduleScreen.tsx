import { staffingRoutes } from '@timesheet/core/api/staffing';
import { sumPlanned } from '@timesheet/core/shifts/rules';
import {
  covers,
  isLocalDate,
  weekOf,
  type DateRange,
  type LocalDate,
} from '@timesheet/core/time/dates';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Hand from 'lucide-react-native/icons/hand';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo, useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { PeriodStepper } from '../../ui/PeriodStepper';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { AvailabilityDialog } from '../absences/AvailabilityDialog';
import { Agenda } from './Agenda';
import { CalendarDialog } from './CalendarDialog';
import { MyShiftDialog } from './MyShiftDialog';
import { useScheduleText } from './text';
import { useMarkSeen } from './use-mark-seen';
import { useMyWeek } from './use-my-week';
import { WeekStrip } from './WeekStrip';

export function MyScheduleScreen(): ReactNode {
  const t = useScheduleText();
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const { user, company } = useSession();
  const { date: typed = '' } = useParams<'date'>();
  const setParams = useSetParams<'date'>();
  const date = isLocalDate(typed) ? typed : today;
  const week = weekOf(date, company.weekStartsOn);
  const myWeek = useMyWeek(week);
  const vacancies = useApiQuery(staffingRoutes.vacancies).data?.items ?? [];
  const takeable = vacancies.filter(({ requested }) => !requested).length;
  const [opened, setOpened] = useState<string | undefined>();
  const close = (): void => setOpened(undefined);
  useMarkSeen(week, myWeek.isFresh);

  const shifts = myWeek.data ?? [];
  const openedShift = shifts.find(({ id }) => id === opened);
  const step = (next: DateRange): void =>
    setParams({ date: covers(next, today) ? undefined : next.from });
  const chooseDay = (day: LocalDate): void => {
    setParams({ date: day });
    setOpened(shifts.find(({ workDate }) => workDate === day)?.id);
  };
  const planned = myWeek.data && t('planned', { hours: format.hours(sumPlanned(shifts)) });

  return (
    <Screen
      narrow
      title={t('title')}
      subtitle={[format.range(week), planned].filter(Boolean).join(' · ')}
      actions={<PeriodStepper arrowsOnly unit="week" value={week} onChange={step} />}
    >
      <WeekStrip week={week} chosen={date} shifts={shifts} onChoose={chooseDay} />
      {takeable > 0 && (
        <Card flush tone="brand">
          <ListRow
            icon={Hand}
            title={t('openCount', { count: takeable })}
            onPress={() => go('openShifts')}
          />
        </Card>
      )}
      <QueryState query={myWeek}>
        {() => <Agenda week={week} shifts={shifts} absences={myWeek.absences} onOpen={setOpened} />}
      </QueryState>
      {!covers(week, today) && (
        <Button
          variant="link"
          label={t('thisWeek')}
          onPress={() => setParams({ date: undefined })}
        />
      )}
      <Card flush>
        {user.role === 'employee' && (
          <ListRow icon={Users} title={t('team')} onPress={() => go('teamSchedule', { date })} />
        )}
        {takeable === 0 && (
          <ListRow icon={Hand} title={t('openShifts')} onPress={() => go('openShifts')} />
        )}
        <ListRow icon={TreePalm} title={t('timeOff')} onPress={() => go('timeOff')} />
        <ListRow
          icon={CalendarClock}
          title={t('availability')}
          onPress={() => setOpened('availability')}
        />
        <ListRow icon={CalendarPlus} title={t('calendar')} onPress={() => setOpened('calendar')} />
      </Card>
      {openedShift && <MyShiftDialog shift={openedShift} onClose={close} />}
      {opened === 'availability' && <AvailabilityDialog userId={user.id} onClose={close} />}
      {opened === 'calendar' && <CalendarDialog onClose={close} />}
    </Screen>
  );
}
