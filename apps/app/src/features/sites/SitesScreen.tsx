import { siteRoutes, type Site } from '@timesheet/core/api/sites';
import { toPosition } from '@timesheet/core/sites/distance';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { useParams, useSetParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { Button, IconButton } from '../../ui/Button';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { makeStyles, useTheme } from '../../ui/theme';
import { TransferButtons } from '../imports/transfer';
import { useListFilter } from '../../ui/use-list-filter';
import type { Pin } from './map/pins';
import { SiteEditor } from './SiteEditor';
import { SiteMap } from './SiteMap';
import { SitePanel } from './SitePanel';
import { SiteTable } from './SiteTable';
import { useSitesText } from './text';

function pinsOf({ id, name, radiusM, lat, lng }: Site): Pin[] {
  const position = toPosition(lat, lng);
  return position ? [{ id, name, radiusM, ...position }] : [];
}

/** `?siteId=` opens a site, and `?add=1` the editor. */
export function SitesScreen(): ReactNode {
  const t = useSitesText();
  const styles = useStyles();
  const { isPhone } = useTheme();
  const isAdmin = useSession().user.role === 'admin';
  const { siteId, add } = useParams<'siteId' | 'add'>();
  const setParams = useSetParams<'siteId' | 'add'>();
  const filter = useListFilter();
  const [phoneShowsMap, setPhoneShowsMap] = useState(false);
  const [edited, setEdited] = useState<Partial<Site>>();

  const sites = useApiList(siteRoutes.list, { query: filter.query }, filter.readOptions);
  const open = sites.data?.find((site) => site.id === siteId);
  const pins = useMemo(() => sites.data?.flatMap(pinsOf) ?? [], [sites.data]);
  const focus = open && open.lat !== null ? pinsOf(open) : pins;
  const show = (id?: string): void => setParams({ siteId: id });
  const closeEditor = (): void => {
    setEdited(undefined);
    setParams({ add: undefined });
  };

  const empty = filter.renderEmpty({
    icon: MapPin,
    title: t(isAdmin ? 'emptyForAdmin' : 'empty'),
    message: t(isAdmin ? 'emptyMessage' : 'askAdmin'),
  });
  return (
    <Screen
      title={t('title')}
      subtitle={sites.data?.length ? t('count', { count: sites.data.length }) : undefined}
      scroll={false}
      actions={
        <>
          {isPhone && (
            <IconButton
              icon={phoneShowsMap ? List : MapIcon}
              label={t(phoneShowsMap ? 'showList' : 'showMap')}
              onPress={() => setPhoneShowsMap(!phoneShowsMap)}
            />
          )}
          <TransferButtons kind="sites" />
        </>
      }
      primary={
        isAdmin && (
          <Button variant="primary" icon={Plus} label={t('add')} onPress={() => setEdited({})} />
        )
      }
      toolbar={filter.renderToolbar()}
      detail={
        open &&
        !(isPhone && edited) && <SitePanel site={open} onEdit={setEdited} onClose={() => show()} />
      }
    >
      <QueryState query={sites} empty={empty}>
        {(rows) => (
          <>
            {(!isPhone || phoneShowsMap) && (
              <SiteMap pins={pins} focus={focus} onPinPress={show} style={styles.map} />
            )}
            {!(isPhone && phoneShowsMap) && (
              <SiteTable sites={rows} openId={siteId} onOpen={show} />
            )}
          </>
        )}
      </QueryState>
      {isAdmin && (edited ?? add) ? (
        <SiteEditor
          site={edited}
          otherPins={pins}
          onSaved={(site) => !isPhone && show(site.id)}
          onClose={closeEditor}
        />
      ) : null}
    </Screen>
  );
}

const useStyles = makeStyles(({ space, gutter, isPhone }) => ({
  map: isPhone
    ? { flex: 1, marginHorizontal: gutter, marginBottom: space.xs }
    : { height: '45%', borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
}));
