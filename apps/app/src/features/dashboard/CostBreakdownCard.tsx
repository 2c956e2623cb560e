import { dashboardRoutes, type Dashboard, type ReportFilter } from '@timesheet/core/api/dashboard';
import { deviation, forecastToDate } from '@timesheet/core/dashboard/figures';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useDashboardText } from './text';
import { useOpenEntries } from './use-report-params';

const MAX_BARS = 5;

type CostRow = Dashboard['segments'][number];

interface CostBreakdownCardProps {
  by: 'segment' | 'site';
  filter: ReportFilter;
  /** Largest first. */
  rows: CostRow[];
  onViewAll: () => void;
}

export function CostBreakdownCard({
  by,
  filter,
  rows,
  onViewAll,
}: CostBreakdownCardProps): ReactNode {
  const t = useDashboardText();
  const format = useFormat();
  const styles = useStyles();
  const openEntries = useOpenEntries(filter);
  const bars = rows.slice(0, MAX_BARS).map((row) => ({ ...row, due: forecastToDate(row) }));
  const longest = Math.max(
    1,
    ...bars.flatMap(({ actualCost, due }) => [Number(actualCost), Number(due)]),
  );
  const along = (amount: string): `${number}%` => `${(98 * Number(amount)) / longest}%`;
  const key = (
    <Row gap="xs">
      <View style={styles.keyMark} />
      <Text variant="caption" tone="secondary">
        {t('forecastToDate')}
      </Text>
    </Row>
  );
  return (
    <Card title={t(`costBy_${by}`)} action={bars.length > 0 && key} style={styles.card}>
      {bars.length === 0 && <EmptyState title={t('noFigures')} message={t('nothingInPeriod')} />}
      <View>
        {bars.map(({ id, name, actualCost, due }) => {
          const over = deviation(actualCost, due);
          return (
            <Touchable
              key={id}
              onPress={() => openEntries({ [`${by}Id`]: id ?? 'none' })}
              style={styles.line}
            >
              <Row align="baseline">
                <Text grow weight="500" numberOfLines={1}>
                  {name ?? t(`without_${by}`)}
                </Text>
                <Text weight="600" tabular>
                  {format.wholeMoney(actualCost)}
                </Text>
                <Text variant="caption" tone="muted" align="right" tabular style={styles.trend}>
                  {over === null ? '' : format.signedPercent(over)}
                </Text>
              </Row>
              <View style={styles.track}>
                <View style={[styles.bar, { width: along(actualCost) }]} />
                {over !== null && <View style={[styles.mark, { left: along(due) }]} />}
              </View>
            </Touchable>
          );
        })}
      </View>
      {rows.length > MAX_BARS && (
        <Button variant="link" size="small" label={t('viewAll')} onPress={onViewAll} />
      )}
    </Card>
  );
}

/** The sites with the most hours, shown when no hours of the period have a segment. */
export function SiteCostCard({
  filter,
  onViewAll,
}: Pick<CostBreakdownCardProps, 'filter' | 'onViewAll'>): ReactNode {
  const sites = useApiQuery(dashboardRoutes.statistics, {
    query: { ...filter, by: 'site', order: 'hours', limit: MAX_BARS + 1 },
  });
  return (
    <QueryState query={sites}>
      {({ items }) => (
        <CostBreakdownCard
          by="site"
          filter={filter}
          rows={items.map((site) => ({ forecastCost: '0', remainingCost: '0', ...site }))}
          onViewAll={onViewAll}
        />
      )}
    </QueryState>
  );
}

const useStyles = makeStyles(({ color, space, radius, isPhone }) => ({
  card: { flexGrow: 1 },
  line: { gap: 6, marginHorizontal: -space.sm, padding: space.sm, borderRadius: radius.control },
  trend: { minWidth: isPhone ? 64 : 50 },
  track: { height: 10, borderRadius: radius.bar, backgroundColor: color.chart.track },
  bar: { height: 10, borderRadius: radius.bar, backgroundColor: color.chart.actual },
  mark: {
    position: 'absolute',
    top: -3,
    width: 4,
    height: 16,
    marginLeft: -2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: color.surface.base,
    backgroundColor: color.text.primary,
  },
  keyMark: { width: 2, height: 12, backgroundColor: color.text.primary },
}));
