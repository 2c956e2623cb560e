import type { CostPoint } from '@timesheet/core/dashboard/figures';
import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { useFormat } from '../../i18n/format';
import { useTheme } from '../../ui/theme';
import { useDashboardText } from './text';

export const CHART_HEIGHT = 240;
export const PLOT = { left: 48, right: 10, top: 10, bottom: 24 };
const DATE_LABEL_WIDTH = 72;
const EMPTY_SCALE = 100;

type Series = Exclude<keyof CostPoint, 'date'>;

interface CostChartProps {
  points: CostPoint[];
  width: number;
  /** Today's index among the points: negative before the period, past the last after it. */
  today: number;
  /** The index that the pointer is on. */
  pointed: number | null;
}

export function CostChart({ points, width, today, pointed }: CostChartProps): ReactNode {
  const { color, fontFamily } = useTheme();
  const format = useFormat();
  const t = useDashboardText();
  const last = points.length - 1;
  const valueAt = (series: Series, index: number): number => Number(points[index]?.[series] ?? 0);

  const highest = Math.max(valueAt('forecast', last), valueAt('projected', last)) || EMPTY_SCALE;
  const x = scaleLinear([0, last], [PLOT.left, width - PLOT.right]);
  const y = scaleLinear([0, highest], [CHART_HEIGHT - PLOT.bottom, PLOT.top]).nice(4);
  const line = (series: Series, from: number, to: number): string =>
    `M${points
      .slice(from, to + 1)
      .map((point, step) => `${x(from + step)},${y(Number(point[series]))}`)
      .join('L')}`;

  const lastActual = Math.min(today, last);
  const holdsToday = today >= 0 && today <= last;
  const marked = pointed ?? (holdsToday ? today : null);
  const daysPerLabel = Math.ceil((last * DATE_LABEL_WIDTH) / (width - PLOT.left)) || 1;
  const isLabelled = (index: number): boolean =>
    index === today ||
    (index % daysPerLabel === 0 &&
      (!holdsToday || Math.abs(x(index) - x(today)) > DATE_LABEL_WIDTH * 0.8));
  const label = { fontFamily, fontSize: 11, fill: color.text.muted };
  const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  const dot = (series: Series, index: number): { cx: number; cy: number } => ({
    cx: x(index),
    cy: y(valueAt(series, index)),
  });

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {lastActual >= 0 && (
        <Path d={`${line('actual', 0, lastActual)}V${y(0)}H${x(0)}Z`} fill={color.chart.area} />
      )}
      {y.ticks(4).map((tick) => (
        <Fragment key={tick}>
          <Line
            x1={PLOT.left}
            x2={width - PLOT.right}
            y1={y(tick)}
            y2={y(tick)}
            stroke={tick === 0 ? color.border.strong : color.border.subtle}
          />
          <SvgText {...label} x={PLOT.left - 8} y={y(tick) + 4} textAnchor="end">
            {format.compactMoney(tick)}
          </SvgText>
        </Fragment>
      ))}
      {points.map(
        ({ date }, index) =>
          isLabelled(index) && (
            <SvgText
              key={date}
              {...label}
              {...(index === today && { fill: color.brand.text, fontWeight: '600' })}
              x={Math.min(x(index), width - DATE_LABEL_WIDTH * 0.4)}
              y={CHART_HEIGHT - 6}
              textAnchor="middle"
            >
              {index === today ? t('today') : format.date(date, last > 366 ? 'year' : 'short')}
            </SvgText>
          ),
      )}
      {marked !== null && (
        <Line x1={x(marked)} x2={x(marked)} y1={PLOT.top} y2={y(0)} stroke={color.brand.border} />
      )}
      <Path
        {...stroke}
        d={line('forecast', 0, last)}
        stroke={color.chart.forecast}
        strokeWidth={1.5}
      />
      <Circle {...dot('forecast', last)} r={3} fill={color.chart.forecast} />
      {today < last && (
        <>
          <Path
            {...stroke}
            d={
              holdsToday
                ? line('actual', today, today) +
                  line('projected', today + 1, last).replace('M', 'L')
                : line('projected', 0, last)
            }
            stroke={color.chart.actual}
            strokeWidth={2}
            strokeDasharray="2 5"
          />
          <Circle
            {...dot('projected', last)}
            r={3.5}
            fill={color.surface.base}
            stroke={color.chart.actual}
            strokeWidth={2}
          />
        </>
      )}
      {lastActual >= 0 && (
        <>
          <Path
            {...stroke}
            d={line('actual', 0, lastActual)}
            stroke={color.chart.actual}
            strokeWidth={2.5}
          />
          <Circle
            {...dot('actual', lastActual)}
            r={5}
            fill={color.chart.actual}
            stroke={color.surface.base}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
