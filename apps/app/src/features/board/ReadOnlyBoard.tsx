import type { Board } from '@timesheet/core/api/board';
import { MAX_PAGE_SIZE } from '@timesheet/core/api/paging';
import { shiftRoutes, type Shift } from '@timesheet/core/api/shifts';
import { byId } from '@timesheet/core/lists';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useTheme } from '../../ui/theme';
import { BoardScreen } from './BoardScreen';
import { useBoardText } from './text';
import { useBoardModel } from './use-board-model';
import { useBoardView } from './use-board-view';
import { useRota } from './use-rota';

function toBoard(shifts: Shift[]): Board {
  const distinct = <Item extends { id: string; name: string }>(items: Item[]): Item[] =>
    [...byId(items).values()].sort((a, b) => a.name.localeCompare(b.name));
  return {
    shifts: shifts.map((shift) => ({
      ...shift,
      note: shift.note ?? '',
      state: 'published',
      seriesId: null,
      was: null,
    })),
    people: distinct(
      shifts.flatMap(({ userId: id, userName: name }) =>
        id && name
          ? { id, name, contractMin: null, isOffice: false, limits: [], unseen: false }
          : [],
      ),
    ),
    sites: distinct(
      shifts.map(({ siteId: id, siteName: name, timeZone }) => ({
        id,
        name,
        timeZone,
        weeklyBudget: null,
      })),
    ),
    missions: shifts.flatMap(({ missionId: id, missionTitle: title }) =>
      id && title ? { id, title } : [],
    ),
    elsewhere: [],
    absences: [],
    concerns: {},
    premiums: {},
    truncated: false,
    unpublishedCount: 0,
  };
}

/** The published schedule, for payroll, client users and colleagues. */
export function ReadOnlyBoard(): ReactNode {
  const t = useBoardText();
  const { isPhone } = useTheme();
  const format = useFormat();
  const view = useBoardView();
  const rota = useRota(view);
  const query = useApiPages(shiftRoutes.list, {
    query: { ...view.loaded, siteId: view.siteId, status: 'published', limit: MAX_PAGE_SIZE },
  });
  const board = useMemo(() => query.data && toBoard(query.data), [query.data]);
  const model = useBoardModel(board, view, false);
  const print = (
    <Button
      label={t('print')}
      icon={Printer}
      iconOnly={isPhone}
      loading={rota.isPending}
      onPress={rota.print}
    />
  );
  const lastShift = query.data?.at(-1);
  const banner = query.hasNextPage && lastShift && (
    <Banner
      tone="warning"
      message={t('partlyLoaded', { time: format.dateTime(lastShift.start, lastShift.timeZone) })}
      action={
        <Button label={t('loadMore')} loading={query.isFetchingNextPage} onPress={query.loadMore} />
      }
    />
  );
  return <BoardScreen view={view} query={query} model={model} buttons={print} banner={banner} />;
}
