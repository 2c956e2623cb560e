import { NewSegment, segmentRoutes, type Segment } from '@timesheet/core/api/segments';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useApiMutation } from '../../api/mutations';
import { useApiPages } from '../../api/queries';
import { defineText } from '../../i18n/define-text';
import { Button } from '../../ui/Button';
import { DataTable } from '../../ui/DataTable';
import { SwitchField } from '../../ui/form/ChoiceFields';
import { FormDialog } from '../../ui/form/FormDialog';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useListFilter } from '../../ui/use-list-filter';

const useText = defineText('segments', {
  en: {
    title: 'Cost segments',
    add: 'Add a segment',
    edit: 'Edit the segment',
    empty: 'No cost segments yet',
    emptyMessage:
      'Segments split labour cost your own way: by activity, department or contract. Give one to a site or a mission, and the dashboard and exports follow.',
    name: 'Name',
    code: 'Code',
    codeHint: 'As your accounting or payroll software knows it.',
    active: 'Active',
    activeHint: 'A deactivated segment is no longer offered. Its past hours keep it.',
  },
  fr: {
    title: 'Segments de coût',
    add: 'Ajouter un segment',
    edit: 'Modifier le segment',
    empty: 'Aucun segment de coût pour le moment',
    emptyMessage:
      'Les segments ventilent le coût du travail à votre façon : par activité, service ou contrat. Attribuez-en un à un site ou à une mission, et le tableau de bord et les exports suivent.',
    name: 'Nom',
    code: 'Code',
    codeHint: 'Celui de votre logiciel de comptabilité ou de paie.',
    active: 'Actif',
    activeHint: 'Un segment désactivé n’est plus proposé. Ses heures passées le conservent.',
  },
});

const SegmentForm = v.object({ ...NewSegment.entries, active: v.boolean() });

function SegmentDialog({
  segment,
  onClose,
}: {
  segment: Partial<Segment>;
  onClose: () => void;
}): ReactNode {
  const t = useText();
  const create = useApiMutation(segmentRoutes.create);
  const update = useApiMutation(segmentRoutes.update);
  const form = useSchemaForm(SegmentForm, { name: '', code: '', active: true, ...segment });
  const { id } = segment;
  return (
    <FormDialog
      size="small"
      title={t(id ? 'edit' : 'add')}
      form={form}
      onSubmit={(body) =>
        id ? update.mutateAsync({ params: { id }, body }) : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('name')}
        autoComplete="off"
        autoFocus
      />
      <TextField
        control={form.control}
        name="code"
        label={t('code')}
        hint={t('codeHint')}
        autoCapitalize="characters"
      />
      {id ? (
        <SwitchField
          control={form.control}
          name="active"
          label={t('active')}
          hint={t('activeHint')}
        />
      ) : null}
    </FormDialog>
  );
}

export function SegmentsScreen(): ReactNode {
  const t = useText();
  const [edited, setEdited] = useState<Partial<Segment>>();
  const filter = useListFilter();
  const segments = useApiPages(segmentRoutes.list, { query: filter.query }, filter.readOptions);
  return (
    <Screen
      title={t('title')}
      scroll={false}
      primary={
        <Button variant="primary" icon={Plus} label={t('add')} onPress={() => setEdited({})} />
      }
      toolbar={filter.renderToolbar()}
    >
      <QueryState
        query={segments}
        empty={filter.renderEmpty({ icon: Tags, title: t('empty'), message: t('emptyMessage') })}
      >
        {(rows) => (
          <DataTable
            label={t('title')}
            rows={rows}
            keyOf={({ id }) => id}
            onRowPress={setEdited}
            onEndReached={segments.loadMore}
            columns={[
              { title: t('name'), render: ({ name }) => <Text weight="500">{name}</Text> },
              { title: t('code'), render: ({ code }) => code },
            ]}
            renderRow={(segment) => (
              <ListRow
                title={segment.name}
                subtitle={segment.code}
                onPress={() => setEdited(segment)}
              />
            )}
          />
        )}
      </QueryState>
      {edited && <SegmentDialog segment={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
