import type { ReactNode } from 'react';
import { useGo } from '../../navigation/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import type { ShownEntry } from '../clock/shown-entries';
import { useHoursText } from './text';

export function RejectedBanner({ entries }: { entries: readonly ShownEntry[] }): ReactNode {
  const t = useHoursText();
  const go = useGo();
  const rejected = entries.filter(({ status, server }) => status === 'rejected' && !server?.locked);
  const latest = rejected.at(-1);
  return (
    latest && (
      <Banner
        tone="warning"
        message={t('rejectedCount', { count: rejected.length })}
        action={
          <Button label={t('review')} onPress={() => go('hours', { date: latest.workDate })} />
        }
      />
    )
  );
}
