import { CommonActions, useLinkProps, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { RING_INSIDE } from '../ui/Touchable';
import { useHref } from './hooks';
import type { ScreenName } from './screens';

/** A browser's Back retraces every step. On a phone, Back from a tab leads Home and then out. */
function opening(name: ScreenName): NavigationAction {
  if (Platform.OS === 'web') return CommonActions.navigate(name);
  const steps = name === 'home' ? [name] : ['home', name];
  return CommonActions.reset({ routes: steps.map((step) => ({ name: step, key: step })) });
}

interface MenuLinkProps {
  to: ScreenName;
  label: string;
  current: boolean;
  style: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A real link in a browser, so that it can be copied or opened in a new tab. */
export function MenuLink({
  to,
  label,
  current,
  style,
  hoverStyle,
  children,
}: MenuLinkProps): ReactNode {
  const [hovered, setHovered] = useState(false);
  const link = useLinkProps({ href: useHref()(to), action: opening(to) });
  const state = link.href ? { 'aria-current': current && 'page' } : { 'aria-selected': current };
  return (
    <Pressable
      {...link}
      {...state}
      {...RING_INSIDE}
      aria-label={label}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        style,
        hovered && !current && hoverStyle,
        pressed && { opacity: 0.7 },
      ]}
    >
      {children}
    </Pressable>
  );
}
