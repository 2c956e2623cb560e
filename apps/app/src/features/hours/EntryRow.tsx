import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Row } from '../../ui/Layout';
import { capitalised, Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EntryStateChip } from '../clock/EntryStateChip';
import type { ShownEntry } from '../clock/shown-entries';
import { useClockText } from '../clock/text';
import { EntryFlags } from '../entries/EntryFlags';

interface EntryRowProps {
  entry: ShownEntry;
  selected: boolean;
  onPress: () => void;
}

export function EntryRow({ entry, selected, onPress }: EntryRowProps): ReactNode {
  const styles = useStyles();
  const clockText = useClockText();
  const format = useFormat();
  const { clockIn, clockOut, timeZone, status } = entry;
  const place = entry.kind === 'travel' ? clockText('travel') : entry.siteName;
  return (
    <Touchable
      flush
      aria-current={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <Row justify="between">
        <Text variant="strong">{capitalised(format.date(entry.workDate))}</Text>
        {clockOut !== null && (
          <Text variant="heading" tabular>
            {format.hours(entry.workedMin)}
          </Text>
        )}
      </Row>
      <Row justify="between">
        <View style={styles.details}>
          <Text variant="caption" tone="secondary">
            {format.timeRange(clockIn, clockOut, timeZone)}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {place}
          </Text>
        </View>
        <EntryStateChip entry={entry} />
      </Row>
      {(status === 'open' || status === 'submitted') && <EntryFlags entry={entry} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ color, space }) => ({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  details: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  selected: { backgroundColor: color.surface.selected },
}));
