import { CommonActions, useLinkProps, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { RING_INSIDE } from '../ui/Touchable';
import { useUnsavedRouteKeys } from '../ui/use-unsaved-changes';
import { useHref } from './hooks';
import type { ScreenName } from './screens';

/**
 * A browser's Back retraces every step. On a phone, Back from a tab leads Home and then out.
 * With `hasUnsavedChanges` a browser resets the stack too, since only a removal triggers the guard.
 */
function getMenuAction(name: ScreenName, hasUnsavedChanges: boolean): NavigationAction {
  if (Platform.OS === 'web' && !hasUnsavedChanges) return CommonActions.navigate(name);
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
  const action = getMenuAction(to, useUnsavedRouteKeys().length > 0);
  const link = useLinkProps({ href: useHref()(to), action });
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
