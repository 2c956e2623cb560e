import type { Entry } from '@timesheet/core/api/entries';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n/format';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { EntryFlags } from '../entries/EntryFlags';
import { ProposedTimes } from '../entries/ProposedTimes';
import { useEntriesText } from '../entries/text';
import { differenceOf } from './difference';
import { EntryActions } from './EntryActions';
import { useAttendanceText } from './text';

export function EntryCard({ entry, onOpen }: { entry: Entry; onOpen: () => void }): ReactElement {
  const t = useAttendanceText();
  const words = useEntriesText();
  const format = useFormat();
  const { plan, timeZone } = entry;
  const difference = differenceOf(entry);
  return (
    <Card>
      <Touchable onPress={onOpen} hoverStyle={{}}>
        <Stack gap="sm">
          <Row gap="md">
            <Avatar name={entry.userName} />
            <Stack gap="none" grow>
              <Text variant="heading" numberOfLines={1}>
                {entry.userName}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {`${format.date(entry.workDate)} · ${entry.siteName}`}
              </Text>
            </Stack>
            {entry.clockOut !== null && (
              <Stack gap="none" align="end">
                <Text variant="heading" tabular>
                  {format.hours(entry.workedMin)}
                </Text>
                {difference !== null && (
                  <Text variant="caption" tone="muted" tabular>
                    {difference === 0 ? t('onPlan') : format.signedMinutes(difference)}
                  </Text>
                )}
              </Stack>
            )}
          </Row>
          <Row wrap justify="between">
            <Stack gap="none">
              <Text variant="strong" tabular>
                {format.timeRange(entry.clockIn, entry.clockOut, timeZone)}
              </Text>
              {plan && (
                <Text variant="caption" tone="muted" tabular>
                  {`${words('planned')} ${format.timeRange(plan.start, plan.end, timeZone)}`}
                </Text>
              )}
              {entry.kind === 'travel' && (
                <Text variant="caption" tone="muted">
                  {words('travel')}
                </Text>
              )}
            </Stack>
            <EntryFlags entry={entry} />
          </Row>
          {entry.rejectReason !== null && (
            <Text variant="caption" tone="secondary" numberOfLines={3}>
              {entry.rejectReason}
            </Text>
          )}
        </Stack>
      </Touchable>
      <ProposedTimes key={entry.id} entry={entry} />
      <EntryActions entry={entry} />
    </Card>
  );
}
