import type { Dashboard, ReportFilter } from '@timesheet/core/api/dashboard';
import { cumulativeCost, moneyLess } from '@timesheet/core/dashboard/figures';
import { daysBetween } from '@timesheet/core/time/dates';
import { useMemo, useState, type ReactNode } from 'react';
import { View, type PointerEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useFormat } from '../../i18n/format';
import { useToday } from '../../session/use-today';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Layout';
import { Fact } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { CHART_HEIGHT, CostChart, PLOT } from './CostChart';
import { PremiumCost } from './PremiumCost';
import { useDashboardText } from './text';

const TIP_WIDTH = 190;

function Legend({
  series,
  amount,
}: {
  series: 'actual' | 'projected' | 'forecast';
  amount: string;
}): ReactNode {
  const { chart } = useTheme().color;
  return (
    <Row gap="xs">
      <View aria-hidden>
        <Svg width={20} height={4}>
          <Line
            x1={1}
            x2={17}
            y1={2}
            y2={2}
            stroke={series === 'forecast' ? chart.forecast : chart.actual}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={series === 'projected' ? '2 5' : undefined}
          />
        </Svg>
      </View>
      <Text variant="caption" tone="secondary">
        {useDashboardText()(series)}{' '}
        <Text weight="600" tone={series === 'projected' ? 'brand' : 'primary'}>
          {useFormat().wholeMoney(amount)}
        </Text>
      </Text>
    </Row>
  );
}

export function CostCard({
  filter,
  totals,
}: {
  filter: ReportFilter;
  totals: Dashboard;
}): ReactNode {
  const t = useDashboardText();
  const format = useFormat();
  const styles = useStyles();
  const { from, to } = filter;
  const date = useToday();
  const today = daysBetween(from, date);
  const points = useMemo(
    () => cumulativeCost(totals.days, { from, to }, date),
    [totals.days, from, to, date],
  );
  const [width, setWidth] = useState(0);
  const [pointerX, setPointerX] = useState<number | null>(null);

  const share =
    pointerX === null ? null : (pointerX - PLOT.left) / (width - PLOT.left - PLOT.right);
  const pointed =
    share === null ? null : Math.round(Math.min(Math.max(share, 0), 1) * (points.length - 1));
  const point = pointed === null ? undefined : points[pointed];
  const follow = (event: PointerEvent): void => setPointerX(event.nativeEvent.offsetX);

  const isOver = today >= points.length;
  const gap = Number(moneyLess(totals.projectedCost, totals.forecastCost));
  const side = gap > 0 ? 'Over' : 'Under';
  const verdict =
    Number(totals.forecastCost) === 0
      ? t('noForecast')
      : Math.abs(gap) < 0.5
        ? t('onForecast')
        : t(isOver ? `ended${side}` : `ends${side}`, { figure: format.wholeMoney(Math.abs(gap)) });

  const legend = (
    <Row wrap style={styles.legend}>
      <Legend series="actual" amount={totals.actualCost} />
      {!isOver && <Legend series="projected" amount={totals.projectedCost} />}
      <Legend series="forecast" amount={totals.forecastCost} />
    </Row>
  );
  const series = pointed !== null && pointed > today ? 'projected' : 'actual';
  return (
    <Card title={t('cumulativeCost')} action={legend} style={styles.card}>
      <Text variant={useTheme().isPhone ? 'caption' : 'body'} tone="secondary">
        {verdict} <PremiumCost filter={filter} totals={totals} />
      </Text>
      <View
        role="img"
        aria-label={t('chart')}
        style={styles.chart}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onPointerDown={follow}
        onPointerMove={follow}
        onPointerLeave={() => setPointerX(null)}
      >
        <View style={styles.drawing}>
          {width > 0 && <CostChart points={points} width={width} today={today} pointed={pointed} />}
        </View>
        {point && pointerX !== null && (
          <Stack
            gap="xs"
            style={[
              styles.tip,
              {
                left: Math.min(
                  pointerX > TIP_WIDTH + 16 ? pointerX - TIP_WIDTH - 16 : pointerX + 16,
                  width - TIP_WIDTH,
                ),
              },
            ]}
          >
            <Text variant="micro" tone="muted">
              {format.date(point.date)}
            </Text>
            <Fact label={t(series)}>{format.wholeMoney(point[series])}</Fact>
            <Fact label={t('forecast')}>{format.wholeMoney(point.forecast)}</Fact>
          </Stack>
        )}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ color, space, radius, shadow }) => ({
  card: { flexGrow: 1 },
  legend: { flexShrink: 1, columnGap: space.lg, rowGap: 0 },
  chart: { height: CHART_HEIGHT },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  tip: {
    position: 'absolute',
    top: space.lg,
    width: TIP_WIDTH,
    padding: 10,
    pointerEvents: 'none',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
    ...shadow.control,
  },
}));
