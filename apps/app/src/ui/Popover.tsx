import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { Modal, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { Backdrop, Sheet } from './Sheet';
import { makeStyles, useTheme } from './theme';
import { useIsCovered } from './use-is-covered';
import { useReturnFocus } from './use-return-focus';

const MAX_HEIGHT = 380;
const MARGIN = 8;
const NOWHERE = { x: 0, y: 0, width: 0, height: 0 };

interface PopoverState {
  /** For the control that opens it. */
  ref: RefObject<View | null>;
  /** Where that control is, while the popover is open. */
  anchor: LayoutRectangle | null;
  open: () => void;
  close: () => void;
}

export function usePopover(): PopoverState {
  const { isPhone } = useTheme();
  const ref = useRef<View>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  const open = (): void => {
    if (isPhone) setAnchor(NOWHERE);
    else ref.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  };
  return { ref, anchor, open, close: () => setAnchor(null) };
}

interface PopoverProps {
  title: string;
  anchor: LayoutRectangle;
  onClose: () => void;
  minWidth?: number;
  /** Buttons under the phone's sheet. */
  footer?: ReactNode;
  children: ReactNode;
}

function Anchored({ title, anchor, onClose, minWidth = 240, children }: PopoverProps): ReactNode {
  const window = useWindowDimensions();
  useReturnFocus();
  const width = Math.max(anchor.width, minWidth);
  const fitsRightwards = anchor.x + width + MARGIN <= window.width;
  const left = fitsRightwards ? anchor.x : Math.max(MARGIN, anchor.x + anchor.width - width);
  const roomBelow = window.height - anchor.y - anchor.height;
  const opensBelow = roomBelow >= Math.min(MAX_HEIGHT, anchor.y);
  const edge = opensBelow
    ? { top: anchor.y + anchor.height }
    : { bottom: window.height - anchor.y };
  const maxHeight = Math.min(MAX_HEIGHT, (opensBelow ? roomBelow : anchor.y) - 2 * MARGIN);
  return (
    <Modal transparent aria-label={title} aria-hidden={useIsCovered()} onRequestClose={onClose}>
      <Backdrop onPress={onClose} />
      <View style={[useStyles().popover, { left, width, maxHeight }, edge]}>{children}</View>
    </Modal>
  );
}

/** Beside its control on a desktop, a sheet on a phone. */
export function Popover(props: PopoverProps): ReactNode {
  return useTheme().isPhone ? <Sheet {...props} scroll={false} /> : <Anchored {...props} />;
}

const useStyles = makeStyles(({ color, space, radius, shadow }) => ({
  popover: {
    position: 'absolute',
    marginVertical: space.xs,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
    ...shadow.popover,
  },
}));
