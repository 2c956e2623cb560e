import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { createSignal, useSignal } from '../../ui/signal';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { getBigButtonRadius } from './BigButton';
import { useClockText } from './text';

/** Clock out replaces Clock in under the finger, so a second tap within this time is ignored. */
export const DOUBLE_TAP_GUARD_MS = 1200;

const visibility = createSignal(false);
let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Call only after the outbox has committed the punch. */
export function showPunchConfirmation(): void {
  visibility.set(true);
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => visibility.set(false), DOUBLE_TAP_GUARD_MS);
}

/**
 * Covers its parent, a row of punch buttons, during the double-tap guard. It follows a signal rather
 * than props, so that it is painted without waiting for the rest of the screen to render.
 */
export function PunchConfirmation(): ReactNode {
  const { color, isPhone } = useTheme();
  const styles = useStyles();
  const t = useClockText();
  if (!useSignal(visibility)) return null;
  return (
    <Row justify="center" gap="md" testID="punch-confirmation" style={styles.overlay}>
      <Icon icon={Check} color={color.success.onSolid} size={isPhone ? 30 : 22} />
      <Text variant={isPhone ? 'title' : 'action'} color={color.success.onSolid}>
        {t('saved')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  overlay: {
    position: 'absolute',
    // One pixel larger, or the anti-aliased corners of the buttons would show around it.
    inset: -1,
    borderRadius: getBigButtonRadius(theme),
    backgroundColor: theme.color.success.solid,
  },
}));
