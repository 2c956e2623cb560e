import { skillRoutes, type HeldSkill } from '@timesheet/core/api/skills';
import { daysBetween, type LocalDate } from '@timesheet/core/time/dates';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiList } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useToday } from '../../session/use-today';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';
import { SkillDialog } from './SkillDialog';
import { useSkillsText } from './text';

const SOON_DAYS = 30;

function Expiry({ expiresOn }: { expiresOn: LocalDate }): ReactNode {
  const t = useSkillsText();
  const daysLeft = daysBetween(useToday(), expiresOn);
  const until = t('until', { date: useFormat().date(expiresOn, 'year') });
  if (daysLeft > SOON_DAYS)
    return (
      <Text variant="caption" tone="muted">
        {until}
      </Text>
    );
  return (
    <Text variant="caption" tone={daysLeft < 0 ? 'danger' : 'warning'}>
      {t(daysLeft < 0 ? 'expired' : 'soon')} · {until}
    </Text>
  );
}

/** A card of a person's screen, for planners. */
export function PersonSkills({ userId }: { userId: string }): ReactNode {
  const t = useSkillsText();
  const params = { id: userId };
  const skills = useApiList(skillRoutes.ofPerson, { params }).data;
  const grant = useApiMutation(skillRoutes.grant);
  const revoke = useApiMutation(skillRoutes.revoke, { onError: toastError });
  const [editing, setEditing] = useState<{ held?: HeldSkill } | null>(null);
  if (!skills) return null;

  function removeSkill({ id, name, expiresOn }: HeldSkill): void {
    const restoreSkill = (): void =>
      void grant.mutateAsync({ params, body: { name, expiresOn } }).catch(toastError);
    revoke.mutate(
      { params: { ...params, skillId: id } },
      {
        onSuccess: () => toast(t('removed', { name }), { label: t('undo'), onPress: restoreSkill }),
      },
    );
  }

  return (
    <>
      <Card
        flush={skills.length > 0}
        title={t('skills')}
        action={<Button label={t('add')} onPress={() => setEditing({})} />}
      >
        {skills.length === 0 && <Text tone="muted">{t('none')}</Text>}
        {skills.map((held) => (
          <ListRow
            key={held.id}
            title={held.name}
            subtitle={held.expiresOn ? <Expiry expiresOn={held.expiresOn} /> : undefined}
            onPress={() => setEditing({ held })}
            actions={
              <IconButton
                icon={X}
                variant="ghost"
                label={t('remove', { name: held.name })}
                onPress={() => removeSkill(held)}
              />
            }
          />
        ))}
      </Card>
      {editing && (
        <SkillDialog
          expires
          {...editing}
          onSubmit={(body) => grant.mutateAsync({ params, body })}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
