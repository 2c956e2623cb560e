import { boardRoutes } from '@timesheet/core/api/board';
import { isInPlan } from '@timesheet/core/shifts/edits';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiList } from '../../../api/queries';
import { Button } from '../../../ui/Button';
import { DateField } from '../../../ui/form/DateField';
import { FieldRow } from '../../../ui/form/Field';
import { MultiSelectField, SelectField } from '../../../ui/form/SelectField';
import { NumberField, TextField, TimeField } from '../../../ui/form/TextField';
import { Row, Stack } from '../../../ui/Layout';
import { Select } from '../../../ui/Select';
import { useTheme } from '../../../ui/theme';
import { Checkbox } from '../../../ui/Toggles';
import { useMissionOptions } from '../../missions/use-mission-options';
import { usePersonOptions } from '../../people/use-person-options';
import { useCandidateText } from '../../schedule/candidate-text';
import { CandidatePicker } from '../../schedule/CandidatePicker';
import { WeekdaysField } from '../../schedule/WeekdaysField';
import { useSiteOptions } from '../../sites/use-site-options';
import { ShiftFormSchema, toShiftValues, useShiftEntry, type ShiftPartProps } from './shift-form';
import { ShiftOutlook } from './ShiftOutlook';
import { describeTemplate } from './TemplateDialog';
import { useEditorText } from './text';

function PersonField({ form, source, model }: ShiftPartProps): ReactNode {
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

function PeopleFields({ form, model }: ShiftPartProps): ReactNode {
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

export function ShiftFields(props: ShiftPartProps): ReactNode {
  const { form, source, model } = props;
  const { control, setValue, getValues } = form;
  const t = useEditorText();
  const [many, siteId] = useWatch({ control, name: ['many', 'siteId'] });
  const sites = useSiteOptions();
  const missions = useMissionOptions(siteId);
  const templates = useApiList(boardRoutes.templates, { query: {} }).data ?? [];
  const knownMissions = [
    ...model.board.missions.map(({ id, title }) => ({ value: id, label: title })),
    ...templates.flatMap(({ missionId: value, missionTitle: label }) =>
      value && label ? { value, label } : [],
    ),
  ];

  function applyTemplate(id: string | null): void {
    const template = templates.find((candidate) => candidate.id === id);
    for (const name of ['siteId', 'missionId', 'startTime', 'endTime', 'breakMin'] as const) {
      if (template) setValue(name, template[name], { shouldValidate: true });
    }
  }

  function setMany(isMany: boolean): void {
    const { userId, userIds } = getValues();
    if (userId && userIds.length <= 1) setValue('userIds', [userId]);
    setValue('many', isMany);
  }

  return (
    <>
      {!source.edited && (
        <Row wrap justify="between">
          <Checkbox label={t('many')} checked={many} onChange={setMany} />
          {templates.length > 0 && (
            <Select
              label={t('template')}
              placeholder={t('chooseTemplate')}
              options={templates.map((template) => ({
                value: template.id,
                label: template.name,
                hint: describeTemplate(template),
              }))}
              value={null}
              onChange={applyTemplate}
            />
          )}
        </Row>
      )}
      {many ? <PeopleFields {...props} /> : <PersonField {...props} />}
      <FieldRow>
        <SelectField
          {...sites}
          control={control}
          name="siteId"
          label={t('site')}
          known={model.board.sites.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(chosen) => chosen !== siteId && setValue('missionId', null)}
        />
        <SelectField
          {...missions}
          control={control}
          name="missionId"
          label={t('mission')}
          noneLabel={t('noMission')}
          known={knownMissions}
          disabled={!siteId}
        />
      </FieldRow>
      <FieldRow>
        <DateField control={control} name="date" label={t(many ? 'from' : 'date')} />
        {many && <DateField control={control} name="until" label={t('until')} />}
      </FieldRow>
      {many && <WeekdaysField control={control} name="weekdays" label={t('weekdays')} />}
      <Row align="start">
        <Stack grow>
          <TimeField control={control} name="startTime" label={t('start')} />
        </Stack>
        <Stack grow>
          <TimeField control={control} name="endTime" label={t('end')} />
        </Stack>
        <Stack grow>
          <NumberField
            control={control}
            name="breakMin"
            label={t('break')}
            suffix="min"
            inputMode="numeric"
          />
        </Stack>
      </Row>
      {source.edited?.shift.seriesId && isInPlan(source.edited.shift) ? (
        <SelectField
          control={control}
          name="reach"
          label={t('reach')}
          options={ShiftFormSchema.entries.reach.options.map((value) => ({
            value,
            label: t(value),
          }))}
        />
      ) : null}
      <ShiftOutlook {...props} />
      <TextField control={control} name="note" label={t('note')} />
    </>
  );
}
