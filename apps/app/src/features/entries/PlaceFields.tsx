import type { Entry } from '@timesheet/core/api/entries';
import { Id } from '@timesheet/core/api/fields';
import { siteRoutes } from '@timesheet/core/api/sites';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useApiQuery } from '../../api/queries';
import { SelectField } from '../../ui/form/SelectField';
import { useMissionOptions } from '../missions/use-mission-options';
import { useSiteOptions } from '../sites/use-site-options';
import { useEntriesText } from './text';

export const PlaceForm = v.object({ siteId: Id, missionId: v.nullable(Id) });

/** The zone in which times at a site are typed. Undefined until it is known. */
export function useSiteZone(siteId: string, entry?: Entry): string | undefined {
  const isKnown = siteId === entry?.siteId;
  const site = useApiQuery(
    siteRoutes.get,
    { params: { id: siteId } },
    { enabled: !!siteId && !isKnown },
  );
  return isKnown ? entry.timeZone : site.data?.timeZone;
}

/** The fields of `PlaceForm`. Needs a `FormProvider`. */
export function PlaceFields({ entry }: { entry?: Entry }): ReactNode {
  const t = useEntriesText();
  const { control, setValue } = useFormContext<v.InferInput<typeof PlaceForm>>();
  const siteId = useWatch({ control, name: 'siteId' });
  const missions = useMissionOptions(siteId || undefined);
  return (
    <>
      <SelectField
        {...useSiteOptions()}
        control={control}
        name="siteId"
        label={t('site')}
        known={entry && [{ value: entry.siteId, label: entry.siteName }]}
        onChange={() => setValue('missionId', null)}
      />
      {!!siteId && (missions.hasAny || !!entry?.missionId) && (
        <SelectField
          {...missions}
          control={control}
          name="missionId"
          label={t('mission')}
          noneLabel={t('noMission')}
          known={
            entry?.missionId ? [{ value: entry.missionId, label: entry.missionTitle ?? '' }] : []
          }
        />
      )}
    </>
  );
}
