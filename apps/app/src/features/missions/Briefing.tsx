import type { Checklist } from '@timesheet/core/api/tasks';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SiteRow } from '../sites/SiteRow';
import { useMissionsText } from './text';

interface BriefingProps {
  mission: Pick<Checklist, 'instructions' | 'siteName' | 'siteAddress' | 'lat' | 'lng'>;
  /** More rows under the site's. */
  children?: ReactNode;
}

/** What to know, and where to go. */
export function Briefing({ mission, children }: BriefingProps): ReactNode {
  const t = useMissionsText();
  return (
    <>
      {mission.instructions !== '' && (
        <Card title={t('instructions')}>
          <Text selectable>{mission.instructions}</Text>
        </Card>
      )}
      <Card flush>
        <SiteRow place={mission} />
        {children}
      </Card>
    </>
  );
}
