import type { Entry } from '@timesheet/core/api/entries';
import { LONG_ENTRY_MIN } from '@timesheet/core/entries/assess';
import { breakSpans } from '@timesheet/core/entries/worked-time';
import {
  addMinutes,
  earliest,
  latest,
  msBetween,
  toInstant,
  type Span,
} from '@timesheet/core/time/instants';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { useEntriesText } from '../entries/text';

function placeIn(day: Span, span: Span): ViewStyle {
  const percentOf = (ms: number): `${number}%` =>
    `${(100 * Math.max(0, ms)) / Math.max(1, msBetween(day.start, day.end))}%`;
  return {
    left: percentOf(msBetween(day.start, span.start)),
    width: percentOf(msBetween(span.start, span.end)),
  };
}

/** What was planned above what was clocked, on one scale. */
export function DayTimeline({ entry }: { entry: Entry }): ReactNode {
  const styles = useStyles();
  const t = useEntriesText();
  const format = useFormat();
  const { plan, clockIn, clockOut, timeZone } = entry;
  // Capped, because an entry left open for days would shrink the planned bar to nothing.
  const openEnd = earliest(toInstant(Date.now()), addMinutes(clockIn, LONG_ENTRY_MIN));
  const clocked = { start: clockIn, end: clockOut ?? openEnd };
  const day = {
    start: earliest(clocked.start, (plan ?? clocked).start),
    end: latest(clocked.end, (plan ?? clocked).end),
  };

  return (
    <Stack gap="xs">
      {plan && (
        <>
          <Text variant="caption" tone="muted" tabular>
            {`${t('planned')}  ${format.timeRange(plan.start, plan.end, timeZone)}`}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, styles.planned, placeIn(day, plan)]} />
          </View>
        </>
      )}
      <View style={styles.track}>
        <View style={[styles.bar, styles.clocked, placeIn(day, clocked)]} />
        {breakSpans(entry.breaks, clocked).map((pause) => (
          <View key={pause.start} style={[styles.bar, styles.pause, placeIn(day, pause)]} />
        ))}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ color }) => ({
  track: { height: 18 },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 2, borderRadius: 4 },
  planned: { backgroundColor: color.border.default },
  clocked: { backgroundColor: color.chart.actual },
  pause: { borderRadius: 0, backgroundColor: color.brand.soft },
}));
