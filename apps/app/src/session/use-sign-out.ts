import { CommonActions, useNavigation } from '@react-navigation/native';
import { useSessionActions } from './session';

/** What every Sign out button does. The next person starts from Home. */
export function useSignOut(): () => void {
  const { signOut } = useSessionActions();
  const navigation = useNavigation();
  return () => {
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'home' }] }));
    void signOut();
  };
}
