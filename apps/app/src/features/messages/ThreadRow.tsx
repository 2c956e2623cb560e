import type { Thread } from '@timesheet/core/api/messages';
import { dateIn } from '@timesheet/core/time/zones';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { usePlatform } from '../../platform/platform';
import { useToday } from '../../session/use-today';
import { Avatar } from '../../ui/Avatar';
import { Count } from '../../ui/Chip';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ThreadRowProps {
  thread: Thread;
  isOpen: boolean;
  onPress: () => void;
}

export function ThreadRow({ thread, isOpen, onPress }: ThreadRowProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { timeZone } = usePlatform().device;
  const { kind, title, unread, activeAt, lastSenderName, lastBody } = thread;
  const day = dateIn(activeAt, timeZone);
  const preview = [kind === 'team' && lastSenderName?.split(' ')[0], lastBody]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable aria-current={isOpen} onPress={onPress} style={[styles.row, isOpen && styles.open]}>
      <Avatar name={title} size={useTheme().isPhone ? undefined : 32} inverse={kind === 'team'} />
      <Stack gap="xxs" grow>
        <Row>
          <Text grow weight="600" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" tabular>
            {day === useToday() ? format.time(activeAt, timeZone) : format.date(day, 'short')}
          </Text>
        </Row>
        <Row>
          <Text grow variant="caption" tone={unread > 0 ? 'primary' : 'muted'} numberOfLines={1}>
            {preview}
          </Text>
          {unread > 0 && <Count value={unread} />}
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ color, space, radius, gutter, isPhone }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: isPhone ? gutter : space.sm,
    marginVertical: isPhone ? space.xs : space.xxs,
    padding: space.md,
    borderWidth: isPhone ? 1 : 0,
    borderRadius: isPhone ? radius.card : radius.control,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
  },
  open: { backgroundColor: color.surface.selected },
}));
