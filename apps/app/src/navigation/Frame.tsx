import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionContext } from '../session/session';
import { SignedInServices } from '../SignedInServices';
import { makeStyles, useTheme } from '../ui/theme';
import { sectionOf } from './menu';
import { SCREENS, type ScreenName } from './screens';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

interface FrameProps {
  current: ScreenName;
  children: ReactNode;
}

function Menus({ current, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const { isPhone } = useTheme();
  const insets = useSafeAreaInsets();
  const hasMenu = use(SessionContext) !== null && typeof SCREENS[current].roles !== 'string';
  const hasSidebar = hasMenu && !isPhone;
  const hasTabs = hasMenu && isPhone;
  const besideSidebar = {
    flexDirection: 'row',
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  } as const;

  // One tree for every layout, so that turning a tablet keeps what was typed.
  return (
    <View style={[styles.canvas, hasSidebar && besideSidebar]}>
      {hasSidebar && <Sidebar section={sectionOf(current)} />}
      <View role="main" style={[styles.main, hasSidebar && styles.panel]}>
        <SafeAreaInsetsContext value={hasTabs ? { ...insets, bottom: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </View>
      {hasTabs && <TabBar section={sectionOf(current)} />}
    </View>
  );
}

/** What surrounds the screens: a sidebar on a desktop, tabs on a phone. */
export function Frame(props: FrameProps): ReactNode {
  const menus = <Menus {...props} />;
  return use(SessionContext) ? <SignedInServices>{menus}</SignedInServices> : menus;
}

const useStyles = makeStyles(({ color, layout, radius }) => ({
  canvas: { flex: 1, backgroundColor: color.surface.canvas },
  main: { flex: 1 },
  panel: {
    margin: layout.panelInset,
    marginLeft: 0,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
  },
}));
