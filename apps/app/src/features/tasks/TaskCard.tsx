import type { Task } from '@timesheet/core/api/tasks';
import { boxOf } from '@timesheet/core/missions/ticks';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { useOutboxRecords } from '../../sync/hooks';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { CheckMark } from '../../ui/Toggles';
import { Touchable } from '../../ui/Touchable';
import { Refusal } from '../sync/Refusal';
import { useTasksText } from './text';
import { tickKind } from './tick-kind';
import { useToggleTask } from './use-ticks';

const STRUCK_OUT = { textDecorationLine: 'line-through' } as const;

interface Ticking {
  /** The shift on which the tasks that repeat are ticked. */
  shiftId: string | null;
  timeZone: string;
  readOnly?: boolean;
}

function TaskRow({ task, shiftId, timeZone, readOnly }: Ticking & { task: Task }): ReactNode {
  const t = useTasksText();
  const format = useFormat();
  const toggle = useToggleTask(shiftId);
  const record = useOutboxRecords(tickKind).find(({ id }) => id === boxOf(task, shiftId));
  const isUnsent = record?.state === 'pending';
  const { label, done, repeats, tickedAt, tickedBy } = task;
  const isSigned = done && !repeats && tickedAt && tickedBy;
  return (
    <View>
      <Touchable
        flush
        role="checkbox"
        aria-label={label}
        aria-checked={done}
        accessibilityHint={isUnsent ? t('unsent') : undefined}
        disabled={readOnly}
        onPress={() => toggle(task)}
      >
        <ListRow
          leading={<CheckMark checked={done} tone="success" />}
          title={
            <Text tone={done ? 'muted' : undefined} style={done && STRUCK_OUT}>
              {label}
            </Text>
          }
          subtitle={isSigned ? `${tickedBy} · ${format.dateTime(tickedAt, timeZone)}` : undefined}
          trailing={isUnsent && <Icon icon={CloudUpload} tone="muted" />}
        />
      </Touchable>
      {record?.refusal && (
        <Stack padding="md">
          <Refusal record={record} />
        </Stack>
      )}
    </View>
  );
}

export function TaskCard({
  tasks,
  children,
  ...ticking
}: Ticking & { tasks: Task[]; children?: ReactNode }): ReactNode {
  const t = useTasksText();
  const count = tasks.filter(({ done }) => done).length;
  if (tasks.length === 0) return children ? <Card flush>{children}</Card> : null;
  return (
    <Card flush title={t('tasks')} action={t('doneOf', { count, total: tasks.length })}>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} {...ticking} />
      ))}
      {children}
    </Card>
  );
}
