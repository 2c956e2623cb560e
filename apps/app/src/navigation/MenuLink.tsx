import type { MouseEvent, ReactNode } from 'react';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { useHref } from './hooks';
import { useOpenSection } from './menu';
import type { ScreenName } from './screens';

interface MenuLinkProps extends Omit<TouchableProps, 'onPress'> {
  to: ScreenName;
  current: boolean;
}

/** A real link in a browser, so that it can be copied or opened in a new tab. */
export function MenuLink({ to, current, ...rest }: MenuLinkProps): ReactNode {
  const open = useOpenSection();
  const href = useHref()(to);
  const follow = (event: MouseEvent): void => {
    if (event.metaKey || event.ctrlKey || event.shiftKey || event.altKey) return;
    event.preventDefault();
    open(to);
  };
  const behaviour = href
    ? { href, onClickCapture: follow, 'aria-current': current ? 'page' : undefined }
    : { onPress: () => open(to), 'aria-selected': current };
  return <Touchable role="link" {...behaviour} {...rest} />;
}
