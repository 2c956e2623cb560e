import { entryRoutes, type Entry } from '@timesheet/core/api/entries';
import { wallClock } from '@timesheet/core/time/zones';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Dot } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Layout';
import { QueryState } from '../../ui/QueryState';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { useHistorySteps, type Step } from './history-steps';

type Subject = Pick<Entry, 'id' | 'userId' | 'timeZone' | 'workDate'>;

function HistoryStep({
  step,
  entry,
  isLast,
}: {
  step: Step;
  entry: Subject;
  isLast: boolean;
}): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { color } = useTheme();
  const { date, time } = wallClock(step.at, entry.timeZone);
  return (
    <Row role="listitem" align="stretch">
      <View style={styles.when}>
        <Text tone="secondary" tabular>
          {time}
        </Text>
        {date !== entry.workDate && (
          <Text variant="micro" tone="muted">
            {format.date(date, 'short')}
          </Text>
        )}
      </View>
      <View style={styles.rail}>
        <Dot color={step.tone === 'neutral' ? color.border.strong : color[step.tone].solid} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack gap="none" grow style={!isLast && styles.spaced}>
        <Text weight="500">{step.title}</Text>
        {step.details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="caption" tone="muted">
            {detail}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}

export function EntryHistory({ entry }: { entry: Subject }): ReactNode {
  const history = useApiQuery(entryRoutes.history, { params: { id: entry.id } });
  const stepsOf = useHistorySteps(entry.userId, entry.timeZone);
  return (
    <QueryState query={history}>
      {({ items }) => (
        <View role="list">
          {items.flatMap(stepsOf).map((step, index, steps) => (
            <HistoryStep
              key={index}
              step={step}
              entry={entry}
              isLast={index === steps.length - 1}
            />
          ))}
        </View>
      )}
    </QueryState>
  );
}

const useStyles = makeStyles(({ color, space, isPhone }) => ({
  when: { minWidth: isPhone ? 54 : 44, paddingBottom: space.sm },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: isPhone ? 6 : 5 },
  line: { flex: 1, width: 1, backgroundColor: color.border.default },
  spaced: { paddingBottom: space.md },
}));
