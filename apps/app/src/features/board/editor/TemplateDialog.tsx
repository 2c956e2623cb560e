import { boardRoutes, type ShiftTemplate } from '@timesheet/core/api/board';
import { placeOf } from '@timesheet/core/shifts/place';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/mutations';
import { useApiList } from '../../../api/queries';
import { IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { FormDialog } from '../../../ui/form/FormDialog';
import { TextField } from '../../../ui/form/TextField';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { ListRow } from '../../../ui/ListRow';
import { toast, toastError } from '../../../ui/toast';
import type { ShiftEntry } from './shift-form';
import { useEditorText } from './text';

export function describeTemplate(template: ShiftTemplate): string {
  return `${template.startTime}–${template.endTime} · ${placeOf(template)}`;
}

export function TemplateDialog({
  entry,
  onClose,
}: {
  entry: ShiftEntry;
  onClose: () => void;
}): ReactNode {
  const t = useEditorText();
  const form = useSchemaForm(boardRoutes.saveTemplate.body, { ...entry, name: '' });
  const templates = useApiList(boardRoutes.templates, { query: {} }).data ?? [];
  const save = useApiMutation(boardRoutes.saveTemplate, {
    onSuccess: () => toast(t('templateSaved')),
  });
  const remove = useApiMutation(boardRoutes.removeTemplate, { onError: toastError });
  return (
    <FormDialog
      title={t('saveTemplate')}
      size="small"
      form={form}
      onSubmit={(body) => save.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('templateName')} autoFocus />
      {templates.length > 0 && (
        <Card flush title={t('templates')}>
          {templates.map((template) => (
            <ListRow
              key={template.id}
              title={template.name}
              subtitle={describeTemplate(template)}
              actions={
                <IconButton
                  icon={Trash2}
                  variant="ghost"
                  label={t('deleteNamed', { name: template.name })}
                  onPress={() => remove.mutate({ params: { id: template.id } })}
                />
              }
            />
          ))}
        </Card>
      )}
    </FormDialog>
  );
}
