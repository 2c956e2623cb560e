import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n/language';
import { useGo } from '../../navigation/hooks';
import { SCREENS } from '../../navigation/screens';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { CompanyCard } from './CompanyCard';
import { OptionsCard } from './OptionsCard';
import { SETTINGS_PAGES } from './pages';
import { useSettingsText } from './text';

export function SettingsScreen(): ReactNode {
  const t = useSettingsText();
  const language = useLanguage();
  const go = useGo();
  return (
    <Screen narrow title={t('title')}>
      <CompanyCard />
      <OptionsCard />
      <Card flush title={t('more')}>
        {SETTINGS_PAGES.map(({ screen, icon, hint }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={SCREENS[screen].title[language]}
            subtitle={hint[language]}
            onPress={() => go(screen)}
          />
        ))}
        <ListRow
          icon={ScrollText}
          title={t('audit')}
          subtitle={t('auditHint')}
          onPress={() => go('activity', { kind: 'admin' })}
        />
      </Card>
    </Screen>
  );
}
