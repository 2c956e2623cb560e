import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';
import { useMenu, type MenuEntry } from './menu';
import { MenuLink } from './MenuLink';
import type { ScreenName } from './screens';
import { useNavigationText } from './text';

/** Marks More while something waits behind it. */
function WaitingDot({ entry: { useBadge } }: { entry: MenuEntry }): ReactNode {
  const styles = useStyles();
  return useBadge() > 0 && <View style={[styles.badge, styles.dot]} />;
}

interface TabProps {
  entry: MenuEntry;
  current: boolean;
  children: ReactNode;
}

function Tab({ entry: { name, title, icon, useBadge }, current, children }: TabProps): ReactNode {
  const styles = useStyles();
  const t = useNavigationText();
  const count = useBadge();
  const tone = current ? 'brand' : 'secondary';
  return (
    <MenuLink
      to={name}
      current={current}
      label={count > 0 ? t('waiting', { title, count }) : title}
      style={styles.tab}
    >
      <View style={[styles.pill, current && styles.currentPill]}>
        <Icon icon={icon} tone={tone} />
        {count > 0 && (
          <View style={styles.badge}>
            <Text variant="micro" allowFontScaling={false} style={styles.count}>
              {count > 99 ? '99+' : String(count)}
            </Text>
          </View>
        )}
        {children}
      </View>
      <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </Text>
    </MenuLink>
  );
}

export function TabBar({ section }: { section: ScreenName | undefined }): ReactNode {
  const styles = useStyles();
  const t = useNavigationText();
  const { bottom } = useSafeAreaInsets();
  const { tabs, others } = useMenu();
  const current = others.some(({ name }) => name === section) ? 'more' : section;
  return (
    <View role="navigation" aria-label={t('main')} style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map((tab) => (
        <Tab key={tab.name} entry={tab} current={tab.name === current}>
          {tab.name === 'more' &&
            others.map((entry) => <WaitingDot key={entry.name} entry={entry} />)}
        </Tab>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ color, space, radius }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: 6 },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  currentPill: { backgroundColor: color.brand.soft },
  badge: {
    position: 'absolute',
    top: -2,
    left: 34,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: color.brand.solid,
  },
  dot: { top: 2, left: 40, minWidth: 10, height: 10 },
  count: { color: color.brand.onSolid, textAlign: 'center' },
}));
