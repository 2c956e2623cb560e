import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorText } from '../i18n/error-text';
import { Icon } from './Icon';
import { createSignal, useSignal } from './signal';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useKitText } from './words';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message?: string;
  error?: unknown;
  action?: ToastAction;
  /** A `performance.now()` timestamp. The bar remounts whenever a dialog opens or closes. */
  expiresAt: number;
}

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;
const MAX_SHORT_MESSAGE_LENGTH = 80;

const current = createSignal<Toast | null>(null);

/** Says that something was done, and may offer to undo it. */
export function toast(message: string, action?: ToastAction): void {
  const isShort = !action && message.length <= MAX_SHORT_MESSAGE_LENGTH;
  const durationMs = isShort ? SHORT_DURATION_MS : LONG_DURATION_MS;
  current.set({ message, action, expiresAt: performance.now() + durationMs });
}

/** For a failure that has no form to show it in: `onError: toastError`. */
export function toastError(error: unknown): void {
  current.set({ error, expiresAt: performance.now() + LONG_DURATION_MS });
}

const dismiss = (): void => current.set(null);

function ToastBar({ shown }: { shown: Toast }): ReactNode {
  const { color } = useTheme();
  const styles = useStyles();
  const t = useKitText();
  const errorText = useErrorText();
  const { action } = shown;
  const isError = shown.message === undefined;
  const message = shown.message ?? errorText(shown.error);
  const ink = isError ? color.danger.onSolid : color.text.onInverse;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(dismiss, shown.expiresAt - performance.now());
    return () => clearTimeout(timer);
  }, [shown, message]);

  const act = (): void => {
    dismiss();
    action?.onPress();
  };
  return (
    <View style={[styles.bar, isError && styles.failed]}>
      <Text weight="500" color={ink} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.button}>
          <Text weight="700" color={ink} style={styles.underlined}>
            {action.label}
          </Text>
        </Touchable>
      )}
      <Touchable aria-label={t('dismiss')} onPress={dismiss} style={styles.button}>
        <Icon icon={X} color={ink} size={16} />
      </Touchable>
    </View>
  );
}

/** At the top of a phone, where it hides neither the tabs nor the pinned buttons. */
export function CurrentToast(): ReactNode {
  const shown = useSignal(current);
  const { isPhone, space } = useTheme();
  const { top } = useSafeAreaInsets();
  const place = isPhone ? { top: top + space.sm } : { bottom: space.xxl };
  return (
    <View aria-live="polite" style={[useStyles().place, place]}>
      {shown && <ToastBar shown={shown} />}
    </View>
  );
}

const useStyles = makeStyles(({ color, space, radius, size, shadow, isPhone }) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: isPhone ? '100%' : undefined,
    maxWidth: 560,
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.control,
    backgroundColor: color.surface.inverse,
    ...shadow.popover,
  },
  failed: { backgroundColor: color.danger.solid },
  message: { flexGrow: 1, paddingVertical: space.xs, paddingRight: space.sm },
  button: {
    minHeight: size.control,
    minWidth: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  underlined: { textDecorationLine: 'underline' },
}));
