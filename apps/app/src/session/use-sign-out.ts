import { CommonActions, useNavigation } from '@react-navigation/native';
import { useUnsentWarning } from '../features/sync/use-unsent-warning';
import { markConfirmed, useConfirmDiscard, useUnsavedRouteKeys } from '../ui/use-unsaved-changes';
import { useSessionActions } from './session';

/** What every Sign out button does. The next person starts from Home. */
export function useSignOut(): () => void {
  const { signOut } = useSessionActions();
  const navigation = useNavigation();
  const mayLeave = useUnsentWarning();
  const confirmDiscard = useConfirmDiscard(useUnsavedRouteKeys().length > 0);
  async function leave(): Promise<void> {
    if (!(await confirmDiscard()) || !(await mayLeave())) return;
    navigation.dispatch(markConfirmed(CommonActions.reset({ routes: [{ name: 'home' }] })));
    await signOut();
  }
  return () => void leave();
}
