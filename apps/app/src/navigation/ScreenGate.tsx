import { useNavigationState, type NavigationState } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { SessionContext, useSession } from '../session/session';
import { BackContext } from '../ui/Screen';
import { useTheme } from '../ui/theme';
import { useUnsavedRouteKeys } from '../ui/use-unsaved-changes';
import { ErrorBoundary } from './ErrorBoundary';
import { useGoBack, useReplace } from './hooks';
import { isInMenu, mayOpen, sectionOf, useMenu } from './menu';
import { SCREENS, type ScreenName } from './screens';

/** `more` is where a phone signs out. */
const OPEN_BEFORE_TWO_STEP: ScreenName[] = ['account', 'more'];

function Redirect({ to }: { to: ScreenName }): null {
  const replace = useReplace();
  useEffect(() => replace(to), [replace, to]);
  return null;
}

function UsersScreen({ name }: { name: ScreenName }): ReactNode {
  const session = useSession();
  const { isPhone } = useTheme();
  const { all, tabs } = useMenu();
  const section = sectionOf(name) ?? 'home';
  const parent = section === name && isPhone ? 'more' : section;
  const goBack = useGoBack(parent !== name && mayOpen(parent, session) ? parent : 'home');
  const isOneTapAway = (isPhone ? tabs : all).some((entry) => entry.name === name);
  const { Content } = SCREENS[mayOpen(name, session) ? name : 'notFound'];
  if (session.user.mustSetUpTwoStep && !OPEN_BEFORE_TWO_STEP.includes(name))
    return <Redirect to="account" />;
  return (
    <BackContext value={isOneTapAway ? null : goBack}>
      <Content />
    </BackContext>
  );
}

function AllowedScreen({ name }: { name: ScreenName }): ReactNode {
  const isSignedIn = use(SessionContext) !== null;
  const { roles, Content } = SCREENS[name];
  if (roles === 'public') return <Content />;
  if (roles === 'signedOut') return isSignedIn ? <Redirect to="home" /> : <Content />;
  // Signing in happens at the address asked for, so a link from a mail still leads there.
  return isSignedIn ? <UsersScreen name={name} /> : <SCREENS.signIn.Content />;
}

/** A list stays alive under its details, to come back as it was. Leaving by the menu frees it. */
function isNeeded({ routes }: NavigationState, key: string): boolean {
  const position = routes.findIndex((route) => route.key === key);
  return (
    position < 0 || !routes.slice(position + 1).some(({ name }) => isInMenu(name as ScreenName))
  );
}

export function ScreenGate({ route }: { route: { key: string; name: ScreenName } }): ReactNode {
  const isInUse = useNavigationState((state) => isNeeded(state, route.key));
  // A link or a notification can cover an editor without removing it: Back must find its input.
  const hasUnsavedChanges = useUnsavedRouteKeys().includes(route.key);
  return (
    (isInUse || hasUnsavedChanges) && (
      <ErrorBoundary>
        <AllowedScreen name={route.name} />
      </ErrorBoundary>
    )
  );
}
