import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/Button';
import { useShortcuts } from '../../ui/use-shortcuts';

interface Step {
  label: string;
  /** Undefined at that end of the list. */
  onPress: (() => void) | undefined;
}

/** A detail panel's previous and next buttons, with their keyboard shortcuts. */
export function PanelStepper({ previous, next }: { previous: Step; next: Step }): ReactNode {
  useShortcuts({
    ArrowUp: previous.onPress,
    k: previous.onPress,
    ArrowDown: next.onPress,
    j: next.onPress,
  });
  return (
    <>
      <IconButton variant="ghost" icon={ChevronUp} disabled={!previous.onPress} {...previous} />
      <IconButton variant="ghost" icon={ChevronDown} disabled={!next.onPress} {...next} />
    </>
  );
}
