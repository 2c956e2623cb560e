import type { ReactNode } from 'react';
import { useErrorText } from '../../i18n/error-text';
import { useSession } from '../../session/session';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { OwnPinCard } from '../kiosks/OwnPinCard';
import { OwnDataCard } from '../privacy/OwnDataCard';
import { DevicesCard } from './DevicesCard';
import { ProfileCard } from './ProfileCard';
import { useSecurityText } from './text';
import { TwoStepCard } from './TwoStepCard';

export function AccountScreen(): ReactNode {
  const t = useSecurityText();
  const errorText = useErrorText();
  const { mustSetUpTwoStep, role } = useSession().user;
  return (
    <Screen narrow title={t('title')}>
      {mustSetUpTwoStep ? (
        <Banner tone="warning" title={errorText('two_step_required')} message={t('setUpFirst')} />
      ) : (
        <ProfileCard />
      )}
      <TwoStepCard />
      {!mustSetUpTwoStep && role !== 'client' && <OwnPinCard />}
      {!mustSetUpTwoStep && <DevicesCard />}
      {!mustSetUpTwoStep && <OwnDataCard />}
    </Screen>
  );
}
