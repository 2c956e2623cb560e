import { skillRoutes, type HeldSkill } from '@timesheet/core/api/skills';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/form/DateField';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Row, Stack } from '../../ui/Layout';
import { useSkillsText } from './text';

const SUGGESTIONS = 8;

interface SkillDialogProps {
  /** A person's skill can expire; a mission's requirement cannot. */
  expires?: boolean;
  held?: HeldSkill;
  onSubmit: (skill: Omit<HeldSkill, 'id'>) => Promise<unknown>;
  onClose: () => void;
}

export function SkillDialog({ expires, held, onSubmit, onClose }: SkillDialogProps): ReactNode {
  const t = useSkillsText();
  const form = useSchemaForm(skillRoutes.grant.body, held ?? { name: '', expiresOn: null });
  const search = useWatch({ control: form.control, name: 'name' }).slice(0, 100);
  const known = useApiQuery(
    skillRoutes.list,
    { query: { search, limit: SUGGESTIONS } },
    { keepPrevious: true, persist: false },
  );
  return (
    <FormDialog
      title={held?.name ?? t('addTitle')}
      size="small"
      form={form}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {!held && (
        <Stack gap="sm">
          <TextField
            control={form.control}
            name="name"
            label={t('name')}
            hint={t('nameHint')}
            autoFocus
          />
          <Row wrap gap="xs">
            {known.data?.items.map(
              ({ id, name }) =>
                name !== search && (
                  <Button
                    key={id}
                    size="small"
                    label={name}
                    onPress={() => form.setValue('name', name, { shouldValidate: true })}
                  />
                ),
            )}
          </Row>
        </Stack>
      )}
      {expires && (
        <DateField
          control={form.control}
          name="expiresOn"
          label={t('expiresOn')}
          hint={t('expiresHint')}
          nullable
        />
      )}
    </FormDialog>
  );
}
