import { availabilityRoutes } from '@timesheet/core/api/availability';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useWeekdays } from '../schedule/weekdays';
import { AvailabilityDialog } from './AvailabilityDialog';
import { useAbsenceText } from './text';

/** A card of a person's screen. */
export function PersonAvailability({ userId }: { userId: string }): ReactNode {
  const t = useAbsenceText();
  const weekdays = useWeekdays();
  const [isEditing, setEditing] = useState(false);
  const limits = useApiQuery(availabilityRoutes.get, { params: { id: userId } }).data?.limits;
  if (!limits) return null;
  return (
    <Card
      title={t('availability')}
      action={<Button label={t('change')} onPress={() => setEditing(true)} />}
    >
      {limits.length === 0 && <Text tone="muted">{t('always')}</Text>}
      {weekdays.map(({ weekday, long }) => {
        const limit = limits.find((candidate) => candidate.weekday === weekday);
        return (
          limit && (
            <Fact key={weekday} label={long}>
              {limit.hours ? `${limit.hours.from}–${limit.hours.to}` : t('off')}
            </Fact>
          )
        );
      })}
      {isEditing && <AvailabilityDialog userId={userId} onClose={() => setEditing(false)} />}
    </Card>
  );
}
