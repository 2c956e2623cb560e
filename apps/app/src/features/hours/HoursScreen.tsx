import { CLOCK_WINDOW_DAYS, clockRoutes } from '@timesheet/core/api/clock';
import { entryRoutes } from '@timesheet/core/api/entries';
import { shiftRoutes } from '@timesheet/core/api/shifts';
import type { ClockAction } from '@timesheet/core/clock/actions';
import { covers, isLocalDate, weekOf, widen } from '@timesheet/core/time/dates';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useApiList, useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo, useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Stack } from '../../ui/Layout';
import { PeriodStepper } from '../../ui/PeriodStepper';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import type { ShownEntry } from '../clock/shown-entries';
import { useMyEntries } from '../clock/use-my-entries';
import { useNow } from '../clock/use-now';
import { usePunch } from '../clock/use-punch';
import { ClaimDialog } from './ClaimDialog';
import { EntryRow } from './EntryRow';
import { MyEntryPanel } from './MyEntryPanel';
import { Rejection } from './Rejection';
import { useHoursText } from './text';
import { WeekTotals } from './WeekTotals';

export function HoursScreen(): ReactNode {
  const t = useHoursText();
  const format = useFormat();
  const { user, company } = useSession();
  const today = useToday();
  const now = useNow();
  const go = useGo();
  const params = useParams<'date' | 'entry'>();
  const setParams = useSetParams<'date' | 'entry'>();
  const [isClaiming, setClaiming] = useState(false);
  const week = weekOf(
    params.date && isLocalDate(params.date) ? params.date : today,
    company.weekStartsOn,
  );

  // Weeks near today come from the clock's own reads, which are always on the device.
  const onDevice = widen({ from: today, to: today }, CLOCK_WINDOW_DAYS);
  const isFar = !covers(onDevice, week.from) || !covers(onDevice, week.to);
  const query = { ...week, userId: user.id };
  const farEntries = useApiList(entryRoutes.list, { query }, { enabled: isFar });
  const farShifts = useApiList(
    shiftRoutes.list,
    { query: { ...query, status: 'published' } },
    { enabled: isFar },
  );
  const nearEntries = useApiQuery(clockRoutes.entries);
  const plan = useApiQuery(clockRoutes.plan).data;
  const shifts = (isFar ? farShifts.data : plan?.shifts) ?? [];

  const { entries, server } = useMyEntries(isFar ? farEntries.data : undefined);
  const puncher = usePunch(server, false);
  const save = (action: ClockAction): Promise<void> => puncher.save([{ person: user, action }]);

  const inWeek = entries.filter(({ workDate }) => covers(week, workDate)).reverse();
  const others = inWeek.filter(({ status }) => status !== 'rejected');
  const selected = entries.find(({ id }) => id === params.entry);
  const missed = shifts.findLast(
    ({ id, end, workDate }) =>
      covers(week, workDate) && end < now && !entries.some(({ shiftId }) => shiftId === id),
  );
  const read = isFar ? farEntries : nearEntries;
  const row = (entry: ShownEntry): ReactNode => (
    <EntryRow
      key={entry.id}
      entry={entry}
      selected={entry === selected}
      onPress={() => setParams({ entry: entry.id })}
    />
  );

  return (
    <Screen
      narrow
      title={t('title')}
      subtitle={format.range(week)}
      actions={
        <PeriodStepper
          arrowsOnly
          unit="week"
          value={week}
          onChange={({ from }) => setParams({ date: from, entry: undefined })}
        />
      }
      detail={
        selected && (
          <MyEntryPanel
            entry={selected}
            save={save}
            onClose={() => setParams({ entry: undefined })}
          />
        )
      }
    >
      <QueryState<unknown> query={inWeek.length > 0 ? { ...read, data: inWeek } : read}>
        {() => (
          <>
            <Card>
              <WeekTotals week={week} entries={entries} shifts={shifts} />
            </Card>
            {inWeek
              .filter(({ status }) => status === 'rejected')
              .map((entry) => (
                <Card key={entry.id} flush tone="danger">
                  <Stack gap="none">
                    {row(entry)}
                    <Stack padding="lg" style={{ paddingTop: 0 }}>
                      <Rejection entry={entry} />
                    </Stack>
                  </Stack>
                </Card>
              ))}
            {others.length > 0 && <Card flush>{others.map(row)}</Card>}
            {inWeek.length === 0 && (
              <Card>
                <EmptyState icon={Clock} title={t('empty')} message={t('emptyHint')} />
              </Card>
            )}
          </>
        )}
      </QueryState>
      {plan && plan.sites.length > 0 && (
        <Button icon={Plus} label={t('claim')} onPress={() => setClaiming(true)} />
      )}
      <Button icon={FileText} label={t('timesheets')} onPress={() => go('timesheets')} />
      {plan && isClaiming && (
        <ClaimDialog
          plan={{ ...plan, shifts }}
          missed={missed}
          save={save}
          onClose={() => setClaiming(false)}
        />
      )}
    </Screen>
  );
}
