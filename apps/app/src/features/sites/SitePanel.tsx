import { siteRoutes, type Site } from '@timesheet/core/api/sites';
import { toPosition } from '@timesheet/core/sites/distance';
import { printPosition } from '@timesheet/core/sites/parse-position';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesCombined from 'lucide-react-native/icons/chart-no-axes-combined';
import Copy from 'lucide-react-native/icons/copy';
import Activity from 'lucide-react-native/icons/activity';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useFormat } from '../../i18n/format';
import { useGo } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { DetailPanel } from '../../ui/DetailPanel';
import { Stack } from '../../ui/Layout';
import { Fact, ListRow } from '../../ui/ListRow';
import { Menu } from '../../ui/Menu';
import { toast, toastError } from '../../ui/toast';
import { useSitesText } from './text';

interface SitePanelProps {
  site: Site;
  onEdit: (site: Partial<Site>) => void;
  onClose: () => void;
}

function AdminButtons({ site, onEdit }: Omit<SitePanelProps, 'onClose'>): ReactNode {
  const t = useSitesText();
  const update = useApiMutation(siteRoutes.update, {
    onError: toastError,
    onSuccess: ({ name, active }) =>
      toast(t(active ? 'reactivated' : 'deactivated', { name }), active ? undefined : undo),
  });
  const setActive = (active: boolean): void =>
    update.mutate({ params: { id: site.id }, body: { active } });
  const undo = { label: t('undo'), onPress: (): void => setActive(true) };
  const copy = { ...site, id: undefined, name: t('copyOf', { name: site.name }) };
  return (
    <>
      <Button grow icon={Pencil} label={t('edit')} onPress={() => onEdit(site)} />
      <Menu
        iconOnly
        label={t('more')}
        items={[
          { label: t('duplicate'), icon: Copy, onPress: () => onEdit(copy) },
          site.active
            ? {
                label: t('deactivate'),
                hint: t('deactivateHint'),
                icon: Archive,
                danger: true,
                onPress: () => setActive(false),
              }
            : { label: t('reactivate'), icon: ArchiveRestore, onPress: () => setActive(true) },
        ]}
      />
    </>
  );
}

export function SitePanel({ site, onEdit, onClose }: SitePanelProps): ReactNode {
  const t = useSitesText();
  const format = useFormat();
  const go = useGo();
  const isAdmin = useSession().user.role === 'admin';
  const position = toPosition(site.lat, site.lng);
  const here = { siteId: site.id };
  return (
    <DetailPanel
      title={site.name}
      onClose={onClose}
      footer={isAdmin && <AdminButtons site={site} onEdit={onEdit} />}
    >
      {!site.active && <Chip label={t('inactive')} />}
      {!position && <Banner tone="warning" title={t('noPin')} message={t('noPinMessage')} />}
      <Stack>
        <Fact label={t('address')}>{site.address || '–'}</Fact>
        {position && <Fact label={t('coordinates')}>{printPosition(position)}</Fact>}
        <Fact label={t('radius')}>{format.distance(site.radiusM)}</Fact>
        {site.clientName ? <Fact label={t('client')}>{site.clientName}</Fact> : null}
        {site.segmentName ? <Fact label={t('segment')}>{site.segmentName}</Fact> : null}
        <Fact label={t('timeZone')}>{site.timeZone.replaceAll('_', ' ')}</Fact>
      </Stack>
      <Card flush>
        <ListRow icon={CalendarDays} title={t('schedule')} onPress={() => go('schedule', here)} />
        <ListRow
          icon={ChartNoAxesCombined}
          title={t('dashboard')}
          onPress={() => go('dashboard', here)}
        />
        <ListRow icon={Activity} title={t('activity')} onPress={() => go('activity', here)} />
      </Card>
    </DetailPanel>
  );
}
