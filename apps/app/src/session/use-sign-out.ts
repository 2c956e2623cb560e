import { CommonActions, useNavigation } from '@react-navigation/native';
import { useUnsentWarning } from '../features/sync/use-unsent-warning';
import { useSessionActions } from './session';

/** What every Sign out button does. The next person starts from Home. */
export function useSignOut(): () => void {
  const { signOut } = useSessionActions();
  const navigation = useNavigation();
  const mayLeave = useUnsentWarning();
  async function leave(): Promise<void> {
    if (!(await mayLeave())) return;
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'home' }] }));
    await signOut();
  }
  return () => void leave();
}
