import { clockRoutes } from '@timesheet/core/api/clock';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useGo } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { useCrewText } from './text';
import { useCrewSites } from './use-crew-sites';

/** Fetches a crew while there is a signal: whenever the plan changes, but not at every punch. */
function KeptCrew({ id }: { id: string }): null {
  const { dataUpdatedAt: plannedAt } = useApiQuery(clockRoutes.plan);
  const { refetch } = useApiQuery(clockRoutes.crew, { params: { id } }, { enabled: false });
  useEffect(() => void refetch(), [refetch, plannedAt]);
  return null;
}

export function CrewButton(): ReactNode {
  const t = useCrewText();
  const go = useGo();
  return (
    <>
      <Button grow icon={Users} label={t('title')} onPress={() => go('crew')} />
      {useCrewSites().likelyIds.map((id) => (
        <KeptCrew key={id} id={id} />
      ))}
    </>
  );
}
