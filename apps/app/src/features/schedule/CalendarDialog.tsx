import { calendarRoutes } from '@timesheet/core/api/calendar';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { defineText } from '../../i18n/define-text';
import { useFormat } from '../../i18n/format';
import { usePublicUrl } from '../../session/use-public-url';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Copyable } from '../../ui/Copyable';
import { Dialog } from '../../ui/Dialog';
import { Field } from '../../ui/form/Field';
import { QueryState } from '../../ui/QueryState';
import { Select } from '../../ui/Select';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { roundHours } from './shift-look';
import { useScheduleText } from './text';

const useText = defineText('calendar-feed', {
  en: {
    about:
      'Your published shifts appear in your own calendar, and follow changes as often as that calendar refreshes.',
    reminder: 'Reminder',
    never: 'No reminder',
    before: '{{time}} before',
    create: 'Create my address',
    replace: 'New address',
    revoke: 'Turn off',
    open: 'Open in my calendar',
    address: 'Calendar address',
    once: 'Paste it into your calendar’s “Subscribe” or “From URL”. It is shown only now, and anyone who has it can see your shifts.',
    active: 'Your calendar feed is on. A new address ends the old one.',
  },
  fr: {
    about:
      'Vos créneaux publiés apparaissent dans votre agenda, et suivent les changements à chaque actualisation de celui-ci.',
    reminder: 'Rappel',
    never: 'Aucun rappel',
    before: '{{time}} avant',
    create: 'Créer mon adresse',
    replace: 'Nouvelle adresse',
    revoke: 'Désactiver',
    open: 'Ouvrir dans mon agenda',
    address: 'Adresse de l’agenda',
    once: 'Collez-la dans «\u00a0S’abonner\u00a0» ou «\u00a0À partir de l’URL\u00a0». Elle n’est affichée qu’une fois, et quiconque la possède voit vos créneaux.',
    active: 'Votre flux d’agenda est actif. Une nouvelle adresse désactive l’ancienne.',
  },
});

const REMINDERS_MIN = [15, 30, 60, 120, 720];
const USUAL_REMINDER_MIN = 60;

export function CalendarDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText();
  const format = useFormat();
  const origin = usePublicUrl();
  const feed = useApiQuery(calendarRoutes.get);
  const create = useApiMutation(calendarRoutes.create, { onError: toastError });
  const update = useApiMutation(calendarRoutes.update, { onError: toastError });
  const revoke = useApiMutation(calendarRoutes.revoke, {
    onError: toastError,
    onSuccess: create.reset,
  });
  const [selectedMin, setSelectedMin] = useState<number | null>(USUAL_REMINDER_MIN);
  const isActive = feed.data?.active === true;
  const reminderMin = feed.data?.active ? feed.data.reminderMin : selectedMin;
  const address = create.data && origin + create.data.path;

  const footer = feed.data && (
    <>
      {isActive && (
        <Button
          label={t('revoke')}
          variant="dangerOutline"
          loading={revoke.isPending}
          onPress={() => revoke.mutate({})}
        />
      )}
      {address ? (
        <Button
          label={t('open')}
          variant="primary"
          onPress={() =>
            void Linking.openURL(address.replace(/^https?/, 'webcal')).catch(toastError)
          }
        />
      ) : (
        <Button
          label={t(isActive ? 'replace' : 'create')}
          variant="primary"
          loading={create.isPending}
          onPress={() => create.mutate({ body: { reminderMin } })}
        />
      )}
    </>
  );

  return (
    <Dialog title={useScheduleText()('calendar')} onClose={onClose} footer={footer}>
      <QueryState query={feed}>
        {() => (
          <>
            <Text tone="secondary">{t('about')}</Text>
            <Field label={t('reminder')}>
              <Select
                look="field"
                label={t('reminder')}
                noneLabel={t('never')}
                options={REMINDERS_MIN.map((value) => ({
                  value,
                  label: t('before', {
                    time: value < 60 ? format.minutes(value) : roundHours(format, value),
                  }),
                }))}
                value={reminderMin}
                onChange={(value) =>
                  isActive ? update.mutate({ body: { reminderMin: value } }) : setSelectedMin(value)
                }
              />
            </Field>
            {address ? (
              <>
                <Copyable label={t('address')} value={address} />
                <Text variant="caption" tone="muted">
                  {t('once')}
                </Text>
              </>
            ) : (
              isActive && <Banner tone="success" message={t('active')} />
            )}
          </>
        )}
      </QueryState>
    </Dialog>
  );
}
