import { dashboardRoutes, DIMENSIONS, type ReportFilter } from '@timesheet/core/api/dashboard';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useDownload } from '../../api/use-download';
import { Filters } from '../../ui/Filters';
import { Spacer } from '../../ui/Layout';
import { Menu } from '../../ui/Menu';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { useTheme } from '../../ui/theme';
import { toastError } from '../../ui/toast';
import { PeriodChoice, PlaceFilters, UnitChoice } from './Controls';
import { Overview } from './Overview';
import { Statistics } from './Statistics';
import { useDashboardText } from './text';
import { useDimensions } from './use-dimensions';
import { useReportParams } from './use-report-params';

function ExportMenu({ filter }: { filter: ReportFilter }): ReactNode {
  const t = useDashboardText();
  const { download, isPending } = useDownload({ onError: toastError });
  const items = useDimensions().map((by) => ({
    label: `${t(`by_${by}`)} (CSV)`,
    onPress: (): void => download(dashboardRoutes.statisticsFile, { query: { ...filter, by } }),
  }));
  return (
    <Menu
      label={t('export')}
      icon={Download}
      iconOnly={useTheme().isPhone}
      loading={isPending}
      items={items}
    />
  );
}

export function DashboardScreen(): ReactNode {
  const t = useDashboardText();
  const { isPhone } = useTheme();
  const params = useReportParams();
  const { filter, place, set } = params;
  const by = DIMENSIONS.find((dimension) => dimension === params.by);
  const totals = useApiQuery(dashboardRoutes.totals, { query: filter });

  const views = [
    { value: 'overview', label: t('overview') },
    ...useDimensions().map((value) => ({ value, label: t(`by_${value}`) })),
  ];
  const tabs = (
    <Tabs
      label={t('title')}
      options={views}
      value={by ?? 'overview'}
      onChange={(view) => set({ by: view === 'overview' ? undefined : view })}
    />
  );
  return (
    <Screen
      title={t('title')}
      scroll={!by}
      actions={
        <>
          <Filters count={Object.values(place).filter(Boolean).length}>
            <UnitChoice {...params} />
            {isPhone ? <PlaceFilters {...params} /> : <PeriodChoice {...params} />}
          </Filters>
          <ExportMenu filter={filter} />
        </>
      }
      toolbar={
        <>
          {tabs}
          {!isPhone && <Spacer />}
          {isPhone ? <PeriodChoice {...params} /> : <PlaceFilters {...params} />}
        </>
      }
    >
      <QueryState query={totals}>
        {(data) =>
          by ? (
            <Statistics key={by} by={by} filter={filter} totals={data} />
          ) : (
            <Overview {...params} totals={data} />
          )
        }
      </QueryState>
    </Screen>
  );
}
