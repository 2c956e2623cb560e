import { companyRoutes, type SetUpProgress } from '@timesheet/core/api/company';
import { peopleRoutes } from '@timesheet/core/api/people';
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
import { InviteAllButton } from '../people/InviteAllButton';
import { ConfirmEmailBanner } from './ConfirmEmailBanner';
import { useSetUpText } from './text';

interface Step {
  key: keyof SetUpProgress;
  screen: ScreenName;
  params?: Params;
  imports?: ImportKind;
}

const STEPS: Step[] = [
  { key: 'hasSite', screen: 'sites', params: { add: '1' }, imports: 'sites' },
  { key: 'hasPeople', screen: 'people', params: { add: '1' }, imports: 'people' },
  { key: 'hasShift', screen: 'schedule', params: { add: '1' }, imports: 'shifts' },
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
  const headcount = useApiQuery(peopleRoutes.headcount).data;
  const hasPeopleToInvite = headcount !== undefined && headcount.notInvited + headcount.awaited > 0;

  function renderActions({ key, screen, params, imports }: Step): ReactNode {
    // Nobody can clock in on their own phone until they have joined.
    if (key === 'hasEntry') return hasPeopleToInvite && <InviteAllButton iconOnly={isPhone} />;
    return (
      <>
        {imports && <ImportButton kind={imports} />}
        {!isPhone && (
          <Button
            label={t('start')}
            variant={key === next?.key ? 'primary' : 'secondary'}
            onPress={() => go(screen, params)}
          />
        )}
      </>
    );
  }

  function renderStep(step: Step): ReactNode {
    const { key, screen, params } = step;
    const isDone = progress[key];
    return (
      <ListRow
        key={key}
        leading={
          <Icon
            size={20}
            icon={isDone ? CircleCheck : Circle}
            tone={isDone ? 'success' : 'muted'}
          />
        }
        title={t(key)}
        subtitle={!isDone && t(`${key}Hint`)}
        trailing={isDone && <Chip tone="success" label={t('done')} />}
        actions={!isDone && renderActions(step)}
        onPress={() => go(screen, isDone ? undefined : params)}
      />
    );
  }

  return (
    <Card flush title={t('title')} action={t('progress', { done, total: STEPS.length })}>
      {STEPS.map(renderStep)}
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
