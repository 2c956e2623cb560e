import CarFront from 'lucide-react-native/icons/car-front';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useClockText } from './text';
import type { Clock } from './use-clock';

const LIKELY_SITES = 4;

/** At work, the tap that leaves. On the road, the sites that one tap arrives at. */
export function Travel({ clock }: { clock: Clock }): ReactNode {
  const t = useClockText();
  const { status, running, today, suggested } = clock;
  const sites = clock.plan.data?.sites ?? [];
  // Each of these rows appears under the finger that has just punched.
  const guarded = (press: () => void) => (): void => {
    if (!clock.isGuarded) press();
  };

  if ((status === 'working' || status === 'on_break') && sites.length > 1) {
    return (
      <Card flush>
        <ListRow
          icon={CarFront}
          title={t('nextSite')}
          subtitle={t('nextSiteHint')}
          onPress={guarded(() => clock.tap({ type: 'leave' }))}
        />
      </Card>
    );
  }
  if (status !== 'travelling') return null;

  const offered = new Set([running?.local.siteId, ...today.map(({ siteId }) => siteId)]);
  return (
    <Card flush title={t(suggested ? 'arrivedAt' : 'whereArrived')}>
      {sites
        .filter(({ id }) => !offered.has(id))
        .slice(0, LIKELY_SITES)
        .map((site) => (
          <ListRow
            key={site.id}
            icon={MapPin}
            title={site.name}
            onPress={guarded(() => clock.startAt(site))}
          />
        ))}
      <ListRow icon={Search} title={t('anotherSite')} onPress={guarded(() => clock.start(null))} />
    </Card>
  );
}
