import { clockRoutes } from '@timesheet/core/api/clock';
import { staffingRoutes } from '@timesheet/core/api/staffing';
import { toInstant } from '@timesheet/core/time/instants';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { capitalised } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { SiteRow } from '../sites/SiteRow';
import { useScheduleText } from './text';
import type { MyShift } from './use-my-week';

export function MyShiftDialog({
  shift,
  onClose,
}: {
  shift: MyShift;
  onClose: () => void;
}): ReactNode {
  const t = useScheduleText();
  const format = useFormat();
  const go = useGo();
  const [openedAt] = useState(() => toInstant(Date.now()));
  const { offer, missionId, missionTitle } = shift;
  const site = useApiQuery(clockRoutes.plan).data?.sites.find(({ id }) => id === shift.siteId);
  const toggleOffer = useApiMutation(offer ? staffingRoutes.withdraw : staffingRoutes.offer, {
    onError: toastError,
  });
  const pause =
    shift.breakMin > 0 ? t('break', { minutes: format.minutes(shift.breakMin) }) : t('noBreak');
  const footer = shift.start > openedAt && (
    <Button
      label={t(offer ? 'withdraw' : 'offer')}
      loading={toggleOffer.isPending}
      onPress={() => toggleOffer.mutate({ params: { id: shift.id } })}
    />
  );

  return (
    <Dialog
      title={capitalised(format.date(shift.workDate, 'long'))}
      onClose={onClose}
      footer={footer}
    >
      {offer && (
        <Banner
          tone="brand"
          message={offer.takerName ? t('takenBy', { name: offer.takerName }) : t('offeredWhy')}
        />
      )}
      {shift.note ? <Banner title={t('note')} message={shift.note} /> : null}
      <Card flush>
        <ListRow
          icon={Clock}
          title={format.timeRange(shift.start, shift.end, shift.timeZone)}
          subtitle={`${t('planned', { hours: format.hours(shift.plannedMin) })} · ${pause}`}
        />
        <SiteRow place={{ ...site, ...shift }} />
        {missionId ? (
          <ListRow
            icon={ListChecks}
            title={missionTitle}
            subtitle={t('mission')}
            onPress={() => {
              onClose();
              go('mission', { id: missionId, shift: shift.id });
            }}
          />
        ) : null}
      </Card>
      {shift.colleagues.length > 0 && (
        <Card flush title={t('colleagues')}>
          {shift.colleagues.map(({ id, userName, start, end, timeZone }) => (
            <ListRow key={id} title={userName} trailing={format.timeRange(start, end, timeZone)} />
          ))}
        </Card>
      )}
    </Dialog>
  );
}
