import { skillRoutes } from '@timesheet/core/api/skills';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiList } from '../../api/queries';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { SkillDialog } from './SkillDialog';
import { useSkillsText } from './text';

/** A card of a mission's screen, for planners. */
export function MissionSkills({ missionId }: { missionId: string }): ReactNode {
  const t = useSkillsText();
  const params = { id: missionId };
  const skills = useApiList(skillRoutes.ofMission, { params }).data;
  const add = useApiMutation(skillRoutes.require);
  const waive = useApiMutation(skillRoutes.waive, { onError: toastError });
  const [isAdding, setAdding] = useState(false);
  if (!skills) return null;
  return (
    <Card
      title={t('required')}
      action={<Button label={t('add')} onPress={() => setAdding(true)} />}
    >
      <Row wrap>
        {skills.length === 0 && <Text tone="muted">{t('noneRequired')}</Text>}
        {skills.map(({ id, name }) => (
          <Button
            key={id}
            size="small"
            label={name}
            aria-label={t('remove', { name })}
            iconAfter={X}
            onPress={() => waive.mutate({ params: { ...params, skillId: id } })}
          />
        ))}
        {isAdding && (
          <SkillDialog
            onSubmit={({ name }) => add.mutateAsync({ params, body: { name } })}
            onClose={() => setAdding(false)}
          />
        )}
      </Row>
    </Card>
  );
}
