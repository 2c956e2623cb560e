import {
  dashboardRoutes,
  STATISTICS_ORDERS,
  type Dashboard,
  type Dimension,
  type ReportFilter,
  type StatisticsQuery,
  type StatisticsRow,
} from '@timesheet/core/api/dashboard';
import { deviation, knownCost, punctuality } from '@timesheet/core/dashboard/figures';
import { useState, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { Avatar } from '../../ui/Avatar';
import { DataTable, type Column } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { Row, Stack } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { SearchField } from '../../ui/SearchField';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { useDashboardText } from './text';
import { useOpenEntries } from './use-report-params';

type Figures = Omit<StatisticsRow, 'id' | 'name'>;

const FILTER_OF = { person: 'userId', site: 'siteId', client: 'clientId', segment: 'segmentId' };

function useFigureColumns(
  totals: Dashboard,
  withFooter: boolean,
): (Column<StatisticsRow> | false)[] {
  const t = useDashboardText();
  const format = useFormat();
  const column = (title: string, render: (row: Figures) => string): Column<StatisticsRow> => ({
    title,
    render,
    flex: 1.3,
    align: 'right',
    footer: withFooter ? render(totals) : undefined,
  });
  const dueMin = ({ plannedMin = 0, remainingMin = 0 }: Figures): number =>
    plannedMin - remainingMin;
  const orDash = (ratio: number | null, print: (ratio: number) => string): string =>
    ratio === null ? '–' : print(ratio);
  return [
    column(t('planned'), (row) => format.hours(row.plannedMin ?? 0)),
    totals.remainingMin > 0 && {
      ...column(t('plannedToDate'), (row) => format.hours(dueMin(row))),
      hideOnPhone: true,
    },
    column(t('worked'), (row) => format.hours(row.workedMin)),
    {
      ...column(t('difference'), (row) =>
        orDash(deviation(row.workedMin, dueMin(row)), format.signedPercent),
      ),
      hideOnPhone: true,
    },
    column(t('onTime'), (row) => orDash(punctuality(row), format.percent)),
    column(t('forecast'), (row) => format.money(knownCost(row.forecastCost, row.unpricedShifts))),
    column(t('cost'), (row) => format.money(knownCost(row.actualCost, row.unpricedEntries))),
    Number(totals.rebillAmount) > 0 &&
      column(t('rebillable'), (row) => format.money(row.rebillAmount)),
  ];
}

interface StatisticsProps {
  by: Dimension;
  filter: ReportFilter;
  totals: Dashboard;
}

export function Statistics({ by, filter, totals }: StatisticsProps): ReactNode {
  const t = useDashboardText();
  const styles = useStyles();
  const go = useGo();
  const openEntries = useOpenEntries(filter);
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<StatisticsQuery['order']>('name');
  const query = { ...filter, by, order, search: search || undefined };
  const rows = useApiPages(
    dashboardRoutes.statistics,
    { query },
    { keepPrevious: true, persist: !search },
  );
  const figures = useFigureColumns(totals, !search);

  const subject: Column<StatisticsRow> = {
    title: t(by),
    flex: 2.6,
    footer: search ? undefined : t('total'),
    render: ({ name }) => (
      <Row>
        {by === 'person' && <Avatar name={name ?? '?'} />}
        <Text weight="500" numberOfLines={2}>
          {name ?? t(`without_${by}`)}
        </Text>
      </Row>
    ),
  };
  // The row with no person holds the open shifts, which have no entries.
  const open = ({ id }: StatisticsRow): void =>
    by === 'person' && id === null
      ? go('schedule', { date: filter.from, siteId: filter.siteId, only: 'open' })
      : openEntries({ [FILTER_OF[by]]: id ?? 'none' });

  return (
    <>
      <Row justify="between" style={styles.tools}>
        <Stack style={styles.search}>
          <SearchField wide value={search} onChange={setSearch} />
        </Stack>
        <Select
          label={t('order')}
          options={STATISTICS_ORDERS.map((value) => ({ value, label: t(`order_${value}`) }))}
          value={order}
          onChange={(value) => setOrder(value ?? 'name')}
        />
      </Row>
      <QueryState
        query={rows}
        empty={
          <EmptyState
            title={t(search ? 'noResult' : 'noFigures')}
            message={search ? undefined : t('nothingInPeriod')}
          />
        }
      >
        {(items) => (
          <DataTable
            label={t(`by_${by}`)}
            columns={[subject, ...figures]}
            rows={items}
            keyOf={(row) => row.id ?? 'none'}
            onRowPress={open}
            onEndReached={rows.loadMore}
          />
        )}
      </QueryState>
    </>
  );
}

const useStyles = makeStyles(({ color, space, gutter, isPhone }) => ({
  tools: {
    paddingHorizontal: gutter,
    paddingTop: isPhone ? 0 : space.sm,
    paddingBottom: isPhone ? space.md : space.sm,
    borderBottomWidth: isPhone ? 0 : 1,
    borderColor: color.border.subtle,
  },
  search: { flex: 1, maxWidth: isPhone ? undefined : 260 },
}));
