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
import { Filters } from '../../ui/Filters';
import { Row } from '../../ui/Layout';
import { PeriodStepper } from '../../ui/PeriodStepper';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useTheme } from '../../ui/theme';
import { toast, toastError } from '../../ui/toast';
import { useConfirmDiscard, useUnsavedChangesGuard } from '../../ui/use-unsaved-changes';
import { SiteFilter } from '../sites/SiteFilter';
import { LineDialog } from './LineDialog';
import { SheetTable } from './SheetTable';
import { useWeekSheetText } from './text';
import { useRowSelection } from './use-row-selection';
import { useSheetLines, type SheetLine } from './use-sheet-lines';

type Param = 'date' | 'siteId' | 'search';

function WeekSheet({ week }: { week: DateRange }): ReactNode {
  const t = useWeekSheetText();
  const { isPhone } = useTheme();
  const { siteId, search = '' } = useParams<Param>();
  const setParams = useSetParams<Param>();
  const [editing, setEditing] = useState<{ name: string; line: SheetLine } | null>(null);
  const { linesOf, hasChanges, change, forget } = useSheetLines();
  const confirmDiscard = useConfirmDiscard(hasChanges);
  useUnsavedChangesGuard(hasChanges);
  const sheet = useApiPages(
    weekSheetRoutes.read,
    { query: { from: week.from, siteId, search } },
    { keepPrevious: true },
  );
  const selection = useRowSelection(sheet.data ?? []);
  const fill = useApiMutation(weekSheetRoutes.fill, {
    onError: toastError,
    onSuccess({ added }, { body }) {
      toast(t('saved', { count: added }));
      forget(new Set(body.entries.map(({ userId }) => userId)));
      selection.setIds(new Set());
    },
  });

  const entries = selection.rows
    .flatMap(linesOf)
    .filter(({ isAbsent }) => !isAbsent)
    .map((line) => ({ ...line, reason: t('reason') }));
  const save = (validate: boolean) => (): void => fill.mutate({ body: { entries, validate } });

  /** Changing `date` remounts this component, which discards the edited lines. */
  async function changeWeek({ from }: DateRange): Promise<void> {
    if (await confirmDiscard()) setParams({ date: from });
  }

  /** A row holds only the filtered site's shifts, so a selection is valid for one `siteId`. */
  function changeSite(id: string | undefined): void {
    selection.setIds(new Set());
    setParams({ siteId: id });
  }

  const filters = (
    <Filters count={[siteId, search].filter(Boolean).length}>
      <SiteFilter value={siteId} onChange={changeSite} />
      <SearchField value={search} onChange={(text) => setParams({ search: text || undefined })} />
    </Filters>
  );
  const selectedCount = selection.rows.length;
  return (
    <Screen
      scroll={false}
      title={t('title')}
      subtitle={selectedCount > 0 ? t('selected', { count: selectedCount }) : undefined}
      actions={isPhone && filters}
      toolbar={
        <>
          <PeriodStepper unit="week" value={week} onChange={(next) => void changeWeek(next)} />
          {!isPhone && filters}
        </>
      }
      primary={
        (selectedCount > 0 || !!sheet.data?.length) && (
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
        )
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
            selection={{
              keys: selection.ids,
              onChange: selection.setIds,
              labelOf: ({ name }) => name,
            }}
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
            selection.setIds(new Set([...selection.ids, line.userId]));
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
