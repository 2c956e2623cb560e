import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useOnline } from '../api/use-api';
import { useSession } from '../session/session';
import { Count } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Layout';
import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';
import { Logo } from './Logo';
import { useMenu, type MenuEntry } from './menu';
import { MenuLink } from './MenuLink';
import type { ScreenName } from './screens';
import { PRODUCT_NAME, useNavigationText } from './text';
import { UserMenu } from './UserMenu';

const GROUPS = ['main', 'finance', 'company'] as const;

function Item({ entry, current }: { entry: MenuEntry; current: boolean }): ReactNode {
  const styles = useStyles();
  const t = useNavigationText();
  const { name, icon, title, useBadge } = entry;
  const count = useBadge();
  return (
    <MenuLink
      to={name}
      label={count > 0 ? t('waiting', { title, count }) : title}
      hoverStyle={styles.hovered}
      current={current}
      style={[styles.item, current && styles.current]}
    >
      <Icon icon={icon} tone={current ? 'brand' : 'muted'} />
      <Text
        grow
        numberOfLines={1}
        tone={current ? 'primary' : 'secondary'}
        weight={current ? '600' : '500'}
      >
        {title}
      </Text>
      {count > 0 && <Count value={count} />}
    </MenuLink>
  );
}

export function Sidebar({ section }: { section: ScreenName | undefined }): ReactNode {
  const styles = useStyles();
  const t = useNavigationText();
  const { company } = useSession();
  const { all } = useMenu();
  const online = useOnline();
  return (
    <View role="navigation" aria-label={t('main')} style={styles.sidebar}>
      <Row style={styles.brand}>
        <Logo size={28} />
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {company.name}
          </Text>
          <Text variant="caption" tone="muted">
            {PRODUCT_NAME}
          </Text>
        </Stack>
      </Row>
      <ScrollView contentContainerStyle={styles.groups}>
        {GROUPS.filter((group) => all.some((entry) => entry.group === group)).map((group) => (
          <Stack key={group} gap="xxs">
            {group !== 'main' && (
              <Text variant="label" tone="muted" style={styles.groupTitle}>
                {t(group)}
              </Text>
            )}
            {all
              .filter((entry) => entry.group === group)
              .map((entry) => (
                <Item key={entry.name} entry={entry} current={entry.name === section} />
              ))}
          </Stack>
        ))}
      </ScrollView>
      {!online && (
        <Row role="status" style={styles.offline}>
          <Icon icon={WifiOff} />
          <Text variant="caption" tone="secondary">
            {t('offlineHint')}
          </Text>
        </Row>
      )}
      <UserMenu />
    </View>
  );
}

const useStyles = makeStyles(({ color, space, radius, layout, size, shadow }) => ({
  sidebar: { width: layout.sidebar, paddingVertical: space.sm },
  brand: { minHeight: layout.header, paddingHorizontal: space.lg },
  groups: { gap: space.md, padding: space.md, paddingTop: 10 },
  groupTitle: { paddingHorizontal: 10, paddingVertical: 6 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: size.control,
    paddingLeft: 9,
    paddingRight: 5,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: {
    backgroundColor: color.surface.base,
    borderColor: color.border.default,
    ...shadow.control,
  },
  hovered: { backgroundColor: color.chart.track },
  offline: {
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: color.chart.track,
  },
}));
