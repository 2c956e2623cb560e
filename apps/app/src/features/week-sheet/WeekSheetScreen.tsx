import { weekSheetRoutes } from '@timesheet/core/api/week-sheet';
import { isLocalDate, weekOf, type DateRange } from '@timesheet/core/time/dates';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiPages } from '../../api/queries';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { PeriodStepper } from '../../ui/PeriodStepper';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { toast, toastError } from '../../ui/toast';
import { SiteFilter } from '../sites/SiteFilter';
import { LineDialog } from './LineDialog';
import { SheetTable } from './SheetTable';
import { useWeekSheetText } from './text';
import { useSheetLines, type SheetLine } from './use-sheet-lines';

function WeekSheet({ week }: { week: DateRange }): ReactNode {
  const t = useWeekSheetText();
  const { siteId } = useParams<'siteId'>();
  const setParams = useSetParams<'date' | 'siteId'>();
  const [search, setSearch] = useState('');
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [editing, setEditing] = useState<{ name: string; line: SheetLine } | null>(null);
  const { linesOf, change, forget } = useSheetLines();
  const sheet = useApiPages(
    weekSheetRoutes.read,
    { query: { from: week.from, siteId, search } },
    { keepPrevious: true },
  );
  const fill = useApiMutation(weekSheetRoutes.fill, {
    onError: toastError,
    onSuccess({ added }, { body }) {
      toast(t('saved', { count: added }));
      forget(new Set(body.entries.map(({ userId }) => userId)));
      setTicked(new Set());
    },
  });

  const entries = (sheet.data ?? [])
    .filter(({ id }) => ticked.has(id))
    .flatMap(linesOf)
    .filter(({ isAbsent }) => !isAbsent)
    .map((line) => ({ ...line, reason: t('reason') }));
  const save = (validate: boolean) => (): void => fill.mutate({ body: { entries, validate } });

  return (
    <Screen
      scroll={false}
      title={t('title')}
      toolbar={
        <>
          <PeriodStepper
            unit="week"
            value={week}
            onChange={({ from }) => setParams({ date: from })}
          />
          <SiteFilter value={siteId} onChange={(id) => setParams({ siteId: id ?? undefined })} />
          <SearchField value={search} onChange={setSearch} />
        </>
      }
      primary={
        <Row>
          {entries.length > 0 && (
            <Button label={t('save')} disabled={fill.isPending} onPress={save(false)} />
          )}
          <Button
            variant="primary"
            label={t('saveAndValidate')}
            disabledReason={entries.length === 0 && t('tickFirst')}
            loading={fill.isPending}
            onPress={save(true)}
          />
        </Row>
      }
    >
      <QueryState
        query={sheet}
        empty={<EmptyState icon={CalendarCheck} title={t('empty')} message={t('emptyHint')} />}
      >
        {(rows) => (
          <SheetTable
            week={week}
            rows={rows}
            linesOf={linesOf}
            selection={{ keys: ticked, onChange: setTicked, labelOf: ({ name }) => name }}
            onEdit={({ name }, line) => setEditing({ name, line })}
            onEndReached={sheet.loadMore}
          />
        )}
      </QueryState>
      {editing && (
        <LineDialog
          {...editing}
          week={week}
          onChange={(line) => {
            change(line);
            setTicked(new Set([...ticked, line.userId]));
          }}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

export function WeekSheetScreen(): ReactNode {
  const { date = '' } = useParams<'date'>();
  const today = useToday();
  const week = weekOf(isLocalDate(date) ? date : today, useSession().company.weekStartsOn);
  return <WeekSheet key={week.from} week={week} />;
}
