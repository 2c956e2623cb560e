import type { Session } from '@timesheet/core/api/accounts';
import type { Language } from '@timesheet/core/languages';
import type { Role } from '@timesheet/core/roles';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

export const MENU_GROUPS = ['main', 'finance', 'company', 'personal'] as const;
type MenuGroup = (typeof MENU_GROUPS)[number];

export interface MenuPlace {
  group: MenuGroup;
  icon: LucideIcon;
  /** The roles that get it as a tab on a phone, four at most each. The rest is under More. */
  tabFor?: readonly Role[];
  /** A word that fits a tab, where the title does not. */
  tabTitle?: Record<Language, string>;
  /** Keeps it out of the menu of those who may open it but have no use for it. */
  when?: (context: Session & { hasClients: boolean }) => boolean;
  /** How many things wait there. */
  useBadge?: () => number;
}

export interface ScreenDefinition {
  /** Under `/app/`. A screen belongs to the menu item with which its path starts. */
  path: string;
  title: Record<Language, string>;
  /** `public` and `signedOut` screens have no menu. `signedOut` ones send a user Home. */
  roles: readonly Role[] | 'public' | 'signedOut';
  menu?: MenuPlace;
  Content: ComponentType;
}

export function screen(definition: ScreenDefinition): ScreenDefinition {
  return definition;
}
