import { text } from '@timesheet/core/api/fields';
import { MAX_TASK_LENGTH, MAX_TASKS, NewMission, TaskDraft } from '@timesheet/core/api/missions';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { CheckboxField } from '../../ui/form/ChoiceFields';
import { TextField } from '../../ui/form/TextField';
import { Row, Stack } from '../../ui/Layout';
import { Menu } from '../../ui/Menu';
import { makeStyles } from '../../ui/theme';
import { useMissionsText } from './text';

/** As the server's, except that a line left blank is dropped rather than refused. */
export const MissionForm = v.object({
  ...NewMission.entries,
  tasks: v.pipe(
    v.array(v.object({ ...TaskDraft.entries, label: text(MAX_TASK_LENGTH) })),
    v.filterItems(({ label }) => label !== ''),
  ),
});

type MissionControl = Control<
  v.InferInput<typeof MissionForm>,
  unknown,
  v.InferOutput<typeof MissionForm>
>;

export function TaskFields({ control }: { control: MissionControl }): ReactNode {
  const t = useMissionsText();
  const styles = useStyles();
  const { fields, insert, move, remove } = useFieldArray({
    control,
    name: 'tasks',
    keyName: 'key',
  });
  const isFull = fields.length >= MAX_TASKS;
  function addAt(index: number): void {
    if (!isFull)
      insert(index, { label: '', repeats: false }, { focusName: `tasks.${index}.label` });
  }

  return (
    <Section title={t('tasks')}>
      {fields.map(({ key }, index) => (
        <Row key={key} wrap align="end" style={styles.line}>
          <Stack style={styles.label}>
            <TextField
              control={control}
              name={`tasks.${index}.label`}
              label={t('task', { number: index + 1 })}
              enterKeyHint="next"
              onSubmitEditing={() => addAt(index + 1)}
            />
          </Stack>
          <Row justify="between" style={styles.options}>
            <CheckboxField
              control={control}
              name={`tasks.${index}.repeats`}
              label={t('everyShift')}
            />
            <Menu
              iconOnly
              variant="ghost"
              icon={Ellipsis}
              label={t('taskActions', { number: index + 1 })}
              items={[
                index > 0 && {
                  label: t('moveUp'),
                  icon: ArrowUp,
                  onPress: () => move(index, index - 1),
                },
                index < fields.length - 1 && {
                  label: t('moveDown'),
                  icon: ArrowDown,
                  onPress: () => move(index, index + 1),
                },
                { label: t('remove'), icon: Trash, danger: true, onPress: () => remove(index) },
              ]}
            />
          </Row>
        </Row>
      ))}
      {!isFull && (
        <Row>
          <Button icon={Plus} label={t('addTask')} onPress={() => addAt(fields.length)} />
        </Row>
      )}
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { rowGap: 0, columnGap: space.md },
  label: { flexGrow: 100, flexShrink: 1, flexBasis: 240 },
  options: { flexGrow: 1 },
}));
