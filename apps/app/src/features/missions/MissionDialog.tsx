import { missionRoutes, type MissionDetail } from '@timesheet/core/api/missions';
import { useEffect, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { FieldRow } from '../../ui/form/Field';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { NumberField, TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { knownOption } from '../../ui/OptionList';
import { useSegmentOptions } from '../segments/use-segment-options';
import { useSiteOptions } from '../sites/use-site-options';
import { MissionForm, TaskFields } from './TaskFields';
import { useMissionsText } from './text';

const BLANK = { title: '', segmentId: null, instructions: '', tasks: [] };

interface MissionDialogProps {
  /** Left out for a new one. */
  mission?: MissionDetail;
  /** The site that a new mission starts with. */
  defaultSiteId?: string;
  onClose: () => void;
}

export function MissionDialog({
  mission,
  defaultSiteId = '',
  onClose,
}: MissionDialogProps): ReactNode {
  const t = useMissionsText();
  const create = useApiMutation(missionRoutes.create);
  const update = useApiMutation(missionRoutes.update);
  const sites = useSiteOptions();
  const segments = useSegmentOptions();
  const form = useSchemaForm(MissionForm, mission ?? { ...BLANK, siteId: defaultSiteId });
  const { control, getValues, setValue } = form;
  const onlySiteId = sites.hasMultiple ? undefined : sites.options[0]?.value;

  useEffect(() => {
    if (onlySiteId && !getValues('siteId'))
      setValue('siteId', onlySiteId, { shouldValidate: true });
  }, [onlySiteId, getValues, setValue]);
  return (
    <FormDialog
      title={t(mission ? 'editTitle' : 'add')}
      form={form}
      onSubmit={(body) =>
        mission
          ? update.mutateAsync({ params: { id: mission.id }, body })
          : create.mutateAsync({ body })
      }
      onClose={onClose}
    >
      <TextField control={control} name="title" label={t('title')} autoFocus={!mission} />
      <SelectField
        {...sites}
        control={control}
        name="siteId"
        label={t('site')}
        hint={sites.loading || sites.hasAny ? undefined : t('noSiteYet')}
        known={knownOption(mission?.siteId, mission?.siteName)}
      />
      <FieldRow>
        {(segments.hasAny || Boolean(mission?.segmentId)) && (
          <SelectField
            {...segments}
            control={control}
            name="segmentId"
            label={t('segment')}
            noneLabel={t('siteSegment')}
            known={knownOption(mission?.segmentId, mission?.segmentName)}
          />
        )}
        <NumberField
          control={control}
          name="plannedMin"
          label={t('plannedHours')}
          scale={60}
          suffix="h"
        />
      </FieldRow>
      <TextField
        control={control}
        name="instructions"
        label={t('instructions')}
        hint={t('instructionsHint')}
        multiline
      />
      <TaskFields control={control} />
    </FormDialog>
  );
}
