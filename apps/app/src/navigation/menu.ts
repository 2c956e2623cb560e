import type { Session } from '@timesheet/core/api/accounts';
import { hasRole } from '@timesheet/core/roles';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useLanguage } from '../i18n/language';
import { useSession } from '../session/session';
import type { MenuPlace } from './screen';
import { SCREEN_NAMES, SCREENS, type ScreenName } from './screens';
import { useHasClients } from './use-has-clients';

export interface MenuEntry extends Pick<MenuPlace, 'group' | 'icon'> {
  name: ScreenName;
  title: string;
  useBadge: () => number;
}

const MAX_TABS = 4;
const noBadge = (): number => 0;

export function mayOpen(name: ScreenName, { user }: Session): boolean {
  const { roles } = SCREENS[name];
  return typeof roles === 'string' || hasRole(user, roles);
}

export const isInMenu = (name: ScreenName): boolean => name === 'more' || !!SCREENS[name].menu;

/** The menu screen to which a screen belongs: the one with the longest start of its path. */
export function sectionOf(name: ScreenName): ScreenName | undefined {
  const path = `${SCREENS[name].path}/`;
  return SCREEN_NAMES.filter(
    (other) => isInMenu(other) && path.startsWith(`${SCREENS[other].path}/`),
  )
    .sort((a, b) => SCREENS[b].path.length - SCREENS[a].path.length)
    .at(0);
}

/** What the user can open. A phone shows `tabs`, the last of which lists `others`. */
export function useMenu(): Record<'all' | 'tabs' | 'others', MenuEntry[]> {
  const session = useSession();
  const language = useLanguage();
  const context = { ...session, hasClients: useHasClients() };
  const entryOf = (
    name: ScreenName,
    { group, icon, useBadge = noBadge }: MenuPlace,
  ): MenuEntry => ({
    name,
    group,
    icon,
    useBadge,
    title: SCREENS[name].title[language],
  });

  const all = SCREEN_NAMES.flatMap((name) => {
    const { menu } = SCREENS[name];
    return menu && mayOpen(name, session) && (menu.when?.(context) ?? true)
      ? entryOf(name, menu)
      : [];
  });
  const tabs = all
    .filter(({ name }) => hasRole(session.user, SCREENS[name].menu?.tabFor ?? []))
    .slice(0, MAX_TABS);
  return {
    all,
    others: all.filter((entry) => !tabs.includes(entry)),
    tabs: [
      ...tabs.map((tab) => ({
        ...tab,
        title: SCREENS[tab.name].menu?.tabTitle?.[language] ?? tab.title,
      })),
      entryOf('more', { group: 'main', icon: Ellipsis }),
    ],
  };
}
