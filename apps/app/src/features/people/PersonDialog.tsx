import { companyRoutes } from '@timesheet/core/api/company';
import { peopleRoutes, type Invite, type NewPerson, type Person } from '@timesheet/core/api/people';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useLanguage } from '../../i18n/language';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { FormDialog } from '../../ui/form/FormDialog';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { toast } from '../../ui/toast';
import { PersonFields, PersonForm } from './PersonFields';
import { usePeopleText } from './text';

/** Offers agency mode when it is off, and says whether it is then on. */
function useAgencyOffer(): () => Promise<boolean> {
  const t = usePeopleText();
  const { company } = useSession();
  const update = useApiMutation(companyRoutes.update);
  return async () => {
    if (company.mode === 'agency') return true;
    const agrees = await confirm({
      title: t('agencyTitle'),
      message: t('agencyMessage'),
      confirmLabel: t('agencyConfirm'),
    });
    if (agrees) await update.mutateAsync({ body: { mode: 'agency' } });
    return agrees;
  };
}

interface PersonDialogProps {
  /** With no id, the values that a new person starts from. */
  person: Partial<Person>;
  onInvited?: (invite: Invite) => void;
  onClose: () => void;
}

type Save = (body: NewPerson) => Promise<unknown>;

export function PersonDialog({ person, onInvited, onClose }: PersonDialogProps): ReactNode {
  const t = usePeopleText();
  const offerAgencyMode = useAgencyOffer();
  const update = useApiMutation(peopleRoutes.update);
  const invite = useApiMutation(peopleRoutes.invite, { onSuccess: onInvited });
  const create = useApiMutation(peopleRoutes.create, {
    onSuccess: ({ name }) => toast(t('added', { name })),
  });
  const { id, name = '' } = person;
  // A cost is changed from a date, in its own editor.
  const form = useSchemaForm(PersonForm, {
    role: 'employee',
    language: useLanguage(),
    ...person,
    name,
    hourlyCost: null,
  });

  const saveWith =
    (save: Save): Save =>
    async (values) => {
      const isNewClientUser =
        values.role === 'client' && values.clientId && !(id && person.role === 'client');
      if (isNewClientUser && !(await offerAgencyMode())) return false;
      const hasUntickedAll = values.siteIds?.length === 0 && person.siteIds?.length !== 0;
      return save(hasUntickedAll ? { ...values, siteIds: null } : values);
    };
  const addOnly = saveWith((body) => create.mutateAsync({ body }));

  return (
    <FormDialog
      title={id ? t('editTitle', { name }) : t('add')}
      form={form}
      submitLabel={id ? undefined : t('invite')}
      onSubmit={saveWith((body) =>
        id ? update.mutateAsync({ params: { id }, body }) : invite.mutateAsync({ body }),
      )}
      renderActions={(submitWith) =>
        !id && <Button label={t('addOnly')} onPress={() => submitWith(addOnly)} />
      }
      onClose={onClose}
    >
      <PersonFields form={form} person={person} />
    </FormDialog>
  );
}
