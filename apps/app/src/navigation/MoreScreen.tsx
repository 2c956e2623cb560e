import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useLanguage } from '../i18n/language';
import { useSession } from '../session/session';
import { useSignOut } from '../session/use-sign-out';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Count } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { useGo } from './hooks';
import { useMenu, type MenuEntry } from './menu';
import { PreferenceChoices } from './PreferenceChoices';
import { MENU_GROUPS } from './screen';
import { SCREENS } from './screens';
import { useNavigationText } from './text';

function Item({ entry: { name, title, icon, useBadge } }: { entry: MenuEntry }): ReactNode {
  const go = useGo();
  const count = useBadge();
  return (
    <ListRow
      title={title}
      icon={icon}
      trailing={count > 0 && <Count value={count} />}
      onPress={() => go(name)}
    />
  );
}

export function MoreScreen(): ReactNode {
  const t = useNavigationText();
  const language = useLanguage();
  const { user, company } = useSession();
  const { others } = useMenu();
  const signOut = useSignOut();
  return (
    <Screen narrow title={SCREENS.more.title[language]} subtitle={company.name}>
      <Card flush>
        <ListRow
          title={user.name}
          subtitle={t(user.role)}
          leading={<Avatar inverse name={user.name} />}
        />
      </Card>
      {MENU_GROUPS.filter((group) => others.some((entry) => entry.group === group)).map((group) => (
        <Card flush key={group}>
          {others
            .filter((entry) => entry.group === group)
            .map((entry) => (
              <Item key={entry.name} entry={entry} />
            ))}
        </Card>
      ))}
      <Card>
        <PreferenceChoices />
      </Card>
      <Button size="large" icon={LogOut} label={t('signOut')} onPress={signOut} />
    </Screen>
  );
}
