import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EntryStateChip } from '../clock/EntryStateChip';
import type { ShownEntry } from '../clock/shown-entries';
import { useClockText } from '../clock/text';
import { CorrectionDialog } from '../entries/CorrectionDialog';
import { EntryFlags } from '../entries/EntryFlags';
import { ProposedTimes } from '../entries/ProposedTimes';
import { useHoursText } from './text';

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
        <Text variant="strong">{format.date(entry.workDate)}</Text>
        {clockOut !== null && (
          <Text variant="heading" tabular>
            {format.hours(entry.workedMin)}
          </Text>
        )}
      </Row>
      <Row justify="between">
        <Text variant="caption" tone="secondary" grow numberOfLines={2}>
          {`${format.timeRange(clockIn, clockOut, timeZone)} · ${place}`}
        </Text>
        <EntryStateChip entry={entry} />
      </Row>
      {(status === 'open' || status === 'submitted') && <EntryFlags entry={entry} />}
    </Touchable>
  );
}

/** Who rejected an entry and why, and the way to put it right. */
export function Rejection({ entry: { server } }: { entry: ShownEntry }): ReactNode {
  const t = useHoursText();
  const styles = useStyles();
  const [isFixing, setFixing] = useState(false);
  if (server?.status !== 'rejected') return null;
  return (
    <Stack>
      <Text variant="label" weight="400">
        <Text weight="600">{t('said', { name: server.deciderName ?? '' })}</Text>
        {t('quoted', { words: server.rejectReason ?? '' })}
      </Text>
      <ProposedTimes entry={server} />
      {!server.locked && (
        <Button
          variant="primary"
          icon={Pencil}
          label={t('fix')}
          style={styles.fix}
          onPress={() => setFixing(true)}
        />
      )}
      {isFixing && <CorrectionDialog entry={server} onClose={() => setFixing(false)} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ color, space, size, isPhone }) => ({
  row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  selected: { backgroundColor: color.surface.selected },
  fix: isPhone ? { minHeight: size.large } : { alignSelf: 'flex-start' },
}));
