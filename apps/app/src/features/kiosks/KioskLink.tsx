import { useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useGo, useReplace } from '../../navigation/hooks';
import { Button } from '../../ui/Button';
import { useKioskText } from './text';
import { usePairing } from './use-pairing';

/** Under the sign-in form. A paired device that starts at Home goes straight to its kiosk. */
export function KioskLink(): ReactNode {
  const t = useKioskText();
  const go = useGo();
  const replace = useReplace();
  const { pairing } = usePairing();
  const isAtHome = useRoute().name === 'home';
  useEffect(() => {
    if (isAtHome && pairing && !pairing.endedBy) replace('kiosk');
  }, [isAtHome, pairing, replace]);
  return (
    <Button variant="link" label={t(pairing ? 'openKiosk' : 'setUp')} onPress={() => go('kiosk')} />
  );
}
