import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { FieldRow } from '../../../ui/form/Field';
import { MultiSelectField, SelectField } from '../../../ui/form/SelectField';
import { NumberField } from '../../../ui/form/TextField';
import { Row, Stack } from '../../../ui/Layout';
import { useTheme } from '../../../ui/theme';
import { usePersonOptions } from '../../people/use-person-options';
import { useCandidateText } from '../../schedule/candidate-text';
import { CandidatePicker } from '../../schedule/CandidatePicker';
import { toShiftValues, useShiftEntry, type ShiftPartProps } from './shift-form';
import { useEditorText } from './text';

export function PersonField({ form, source, model }: ShiftPartProps): ReactNode {
  const t = useEditorText();
  const staffingText = useCandidateText();
  const [isPicking, setPicking] = useState(false);
  const [picked, setPicked] = useState<{ id: string; name: string }[]>([]);
  const entry = useShiftEntry(form);
  const site = model.board.sites.find(({ id }) => id === entry?.siteId);
  const known = [...picked, ...model.board.people].map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <Row align="end">
      <Stack grow>
        <SelectField
          {...usePersonOptions()}
          control={form.control}
          name="userId"
          label={t('person')}
          noneLabel={t('openShift')}
          known={known}
        />
      </Stack>
      <Button
        label={staffingText('title')}
        icon={UserSearch}
        iconOnly={useTheme().isPhone}
        style={{ minHeight: useTheme().size.field }}
        onPress={() => void form.trigger().then(setPicking)}
      />
      {isPicking && entry && site && (
        <CandidatePicker
          shift={{
            ...toShiftValues(entry, model.zoneOf),
            id: source.edited?.shift.id,
            siteName: site.name,
            timeZone: site.timeZone,
            missionTitle: null,
          }}
          onPick={(person) => {
            setPicked([person]);
            form.setValue('userId', person.id, { shouldDirty: true });
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
}

export function PeopleFields({ form, model }: ShiftPartProps): ReactNode {
  const t = useEditorText();
  const known = model.board.people.map(({ id, name }) => ({ value: id, label: name }));
  const crew = model.rows.flatMap(({ person, tiles }) =>
    person && (tiles.length > 0 || !(person.isOffice || model.view.siteId)) ? person.id : [],
  );
  return (
    <Stack gap="xs">
      <FieldRow>
        <MultiSelectField
          {...usePersonOptions()}
          control={form.control}
          name="userIds"
          label={t('people')}
          known={known}
        />
        <NumberField
          control={form.control}
          name="openPlaces"
          label={t('openPlaces')}
          inputMode="numeric"
          placeholder="0"
        />
      </FieldRow>
      {crew.length > 1 && (
        <Row>
          <Button
            variant="link"
            size="small"
            label={t(model.view.siteId ? 'siteCrew' : 'allShown', { count: crew.length })}
            onPress={() =>
              form.setValue('userIds', crew, { shouldDirty: true, shouldValidate: true })
            }
          />
        </Row>
      )}
    </Stack>
  );
}
