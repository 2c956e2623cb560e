import type { Site } from '@timesheet/core/api/sites';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Chip, Dot } from '../../ui/Chip';
import { DataTable } from '../../ui/DataTable';
import { Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { hueOf, useTheme } from '../../ui/theme';
import { useSitesText } from './text';

interface SiteTableProps {
  sites: Site[];
  openId: string | undefined;
  onOpen: (id: string) => void;
}

export function SiteTable({ sites, openId, onOpen }: SiteTableProps): ReactNode {
  const t = useSitesText();
  const format = useFormat();
  const theme = useTheme();
  const dot = (site: Site): ReactNode => (
    <Dot shape="square" color={hueOf(theme, site.id).border} />
  );
  const geofence = (site: Site): ReactNode =>
    site.lat === null ? (
      <Chip tone="warning" icon={MapPinOff} label={t('noPin')} />
    ) : (
      format.distance(site.radiusM)
    );
  const name = (site: Site): ReactNode => (
    <Row>
      {dot(site)}
      <Text weight="500" numberOfLines={2}>
        {site.name}
      </Text>
    </Row>
  );
  return (
    <DataTable
      label={t('title')}
      rows={sites}
      keyOf={(site) => site.id}
      activeKey={openId}
      onRowPress={(site) => onOpen(site.id)}
      columns={[
        { title: t('site'), flex: 2, render: name },
        { title: t('address'), flex: 3, render: (site) => site.address },
        sites.some((site) => site.clientId) && {
          title: t('client'),
          flex: 1.5,
          render: (site) => site.clientName,
        },
        sites.some((site) => site.segmentId) && {
          title: t('segment'),
          flex: 1.5,
          render: (site) => site.segmentName,
        },
        { title: t('radius'), width: 132, align: 'right', render: geofence },
      ]}
      renderRow={(site) => (
        <ListRow
          leading={dot(site)}
          title={site.name}
          subtitle={[site.clientName, site.address].filter(Boolean).join(' · ')}
          trailing={site.lat === null && geofence(site)}
          onPress={() => onOpen(site.id)}
        />
      )}
    />
  );
}
