import { boardRoutes } from '@timesheet/core/api/board';
import { isInPlan } from '@timesheet/core/shifts/edits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiList } from '../../../api/queries';
import { DateField } from '../../../ui/form/DateField';
import { FieldRow } from '../../../ui/form/Field';
import { SelectField } from '../../../ui/form/SelectField';
import { NumberField, TextField, TimeField } from '../../../ui/form/TextField';
import { Row, Stack } from '../../../ui/Layout';
import { Select } from '../../../ui/Select';
import { Checkbox } from '../../../ui/Toggles';
import { useMissionOptions } from '../../missions/use-mission-options';
import { WeekdaysField } from '../../schedule/WeekdaysField';
import { useSiteOptions } from '../../sites/use-site-options';
import { PeopleFields, PersonField } from './AssigneeFields';
import { ShiftFormSchema, type ShiftPartProps } from './shift-form';
import { ShiftOutlook } from './ShiftOutlook';
import { describeTemplate } from './TemplateDialog';
import { useEditorText } from './text';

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

  // Checked across all sites, so that the form's layout does not change with the site.
  const hasMissions = useMissionOptions().hasAny || knownMissions.length > 0;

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
      <FieldRow stackOnPhone>
        <SelectField
          {...sites}
          control={control}
          name="siteId"
          label={t('site')}
          known={model.board.sites.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(chosen) => chosen !== siteId && setValue('missionId', null)}
        />
        {hasMissions && (
          <SelectField
            {...missions}
            control={control}
            name="missionId"
            label={t('mission')}
            noneLabel={t('noMission')}
            known={knownMissions}
            disabled={!siteId}
          />
        )}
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
