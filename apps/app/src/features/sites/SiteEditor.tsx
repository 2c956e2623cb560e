import { ApiError } from '@timesheet/core/api/error';
import { siteRoutes, type NewSite, type Site } from '@timesheet/core/api/sites';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useSession } from '../../session/session';
import { confirm } from '../../ui/confirm';
import { FieldRow } from '../../ui/form/Field';
import { FormDialog } from '../../ui/form/FormDialog';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { knownOption } from '../../ui/OptionList';
import { useClientOptions } from '../clients/use-client-options';
import { useSegmentOptions } from '../segments/use-segment-options';
import type { Pin } from './map/pins';
import { PlaceFields } from './PlaceFields';
import { draftOf, SiteDraft, type SiteValues } from './site-form';
import { useSitesText } from './text';
import { useTimeZoneOptions } from './use-time-zone-options';

interface SiteEditorProps {
  /** With an id it is changed. Without one, a new site starts from these values. */
  site?: Partial<Site>;
  /** The other sites, which are most likely near a new one. */
  otherPins: Pin[];
  onSaved?: (site: Site) => void;
  onClose: () => void;
}

export function SiteEditor({ site = {}, otherPins, onSaved, onClose }: SiteEditorProps): ReactNode {
  const t = useSitesText();
  const { company } = useSession();
  const form = useSchemaForm(SiteDraft, draftOf({ timeZone: company.timeZone, ...site }));
  const clients = useClientOptions();
  const segments = useSegmentOptions();
  const create = useApiMutation(siteRoutes.create, { onSuccess: onSaved });
  const update = useApiMutation(siteRoutes.update, { onSuccess: onSaved });

  async function change(id: string, body: NewSite): Promise<Site> {
    try {
      return await update.mutateAsync({ params: { id }, body });
    } catch (error) {
      const hasHistory = error instanceof ApiError && error.problem === 'site_has_history';
      const offer = {
        title: t('copyTitle'),
        message: t('copyMessage'),
        confirmLabel: t('copyConfirm'),
      };
      if (hasHistory && (await confirm(offer))) return create.mutateAsync({ body });
      throw error;
    }
  }
  // A new site with no pin leaves its coordinates out, so that the server looks its address up.
  const save = ({ position, ...values }: SiteValues): Promise<Site> =>
    site.id
      ? change(site.id, { ...values, lat: null, lng: null, ...position })
      : create.mutateAsync({ body: { ...values, ...position } });

  const { control } = form;
  return (
    <FormDialog
      title={t(site.id ? 'editSite' : 'newSite')}
      size="large"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('name')}
        autoFocus={!site.id}
        autoComplete="off"
      />
      <PlaceFields form={form} defaultFocus={otherPins} />
      <FieldRow>
        {(clients.hasAny || Boolean(site.clientId)) && (
          <SelectField
            {...clients}
            control={control}
            name="clientId"
            label={t('client')}
            noneLabel={t('noClient')}
            known={knownOption(site.clientId, site.clientName)}
          />
        )}
        {(segments.hasAny || Boolean(site.segmentId)) && (
          <SelectField
            {...segments}
            control={control}
            name="segmentId"
            label={t('segment')}
            noneLabel={t('noSegment')}
            known={knownOption(site.segmentId, site.segmentName)}
          />
        )}
        <SelectField
          {...useTimeZoneOptions(site.timeZone ?? company.timeZone)}
          control={control}
          name="timeZone"
          label={t('timeZone')}
        />
      </FieldRow>
    </FormDialog>
  );
}
