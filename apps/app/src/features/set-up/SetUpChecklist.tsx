import { companyRoutes, type SetUpProgress } from '@timesheet/core/api/company';
import type { ImportKind } from '@timesheet/core/imports/fields';
import { RULE_SET_LABELS } from '@timesheet/core/labour/words';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { useLanguage } from '../../i18n/language';
import { useGo, type Params } from '../../navigation/hooks';
import type { ScreenName } from '../../navigation/screens';
import { useSession } from '../../session/session';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';
import { ImportButton } from '../imports/transfer';
import { ConfirmEmailBanner } from './ConfirmEmailBanner';
import { useSetUpText } from './text';

const STEPS: {
  key: keyof SetUpProgress;
  screen: ScreenName;
  params?: Params;
  imports?: ImportKind;
}[] = [
  { key: 'hasSite', screen: 'sites', params: { add: '1' }, imports: 'sites' },
  { key: 'hasPeople', screen: 'people', params: { add: '1' }, imports: 'people' },
  { key: 'hasShift', screen: 'schedule', imports: 'shifts' },
  { key: 'hasEntry', screen: 'attendance' },
];

function Steps({ progress }: { progress: SetUpProgress }): ReactNode {
  const t = useSetUpText();
  const go = useGo();
  const { isPhone } = useTheme();
  const { timeZone, currency, rules } = useSession().company;
  const guessed = {
    zone: timeZone.replaceAll('_', ' '),
    currency,
    rules: RULE_SET_LABELS[rules][useLanguage()],
  };
  const next = STEPS.find(({ key }) => !progress[key]);
  const done = STEPS.filter(({ key }) => progress[key]).length;
  return (
    <Card flush title={t('title')} action={t('progress', { done, total: STEPS.length })}>
      {STEPS.map(({ key, screen, params, imports }) => (
        <ListRow
          key={key}
          leading={
            <Icon
              size={20}
              icon={progress[key] ? CircleCheck : Circle}
              tone={progress[key] ? 'success' : 'muted'}
            />
          }
          title={t(key)}
          subtitle={!progress[key] && t(`${key}Hint`)}
          trailing={progress[key] && <Chip tone="success" label={t('done')} />}
          actions={
            imports &&
            !progress[key] && (
              <>
                <ImportButton kind={imports} />
                {!isPhone && (
                  <Button
                    label={t('start')}
                    variant={key === next?.key ? 'primary' : 'secondary'}
                    onPress={() => go(screen, params)}
                  />
                )}
              </>
            )
          }
          onPress={() => go(screen, progress[key] ? undefined : params)}
        />
      ))}
      <ListRow
        leading={<Icon size={20} icon={Settings} tone="muted" />}
        title={t('settings')}
        subtitle={t('settingsHint', guessed)}
        onPress={() => go('settings')}
      />
    </Card>
  );
}

/** For an admin. It goes once the team clocks, also in a company that never plans shifts. */
export function SetUpChecklist(): ReactNode {
  const progress = useApiQuery(companyRoutes.setUpProgress).data;
  return (
    <>
      <ConfirmEmailBanner />
      {progress && !(progress.hasPeople && progress.hasEntry) && <Steps progress={progress} />}
    </>
  );
}
