import { PIN_LENGTH } from '@timesheet/core/api/kiosks';
import { addMinutes, toInstant } from '@timesheet/core/time/instants';
import { wallClock } from '@timesheet/core/time/zones';
import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useErrorText } from '../../i18n/error-text';
import { usePlatform } from '../../platform/platform';
import { StoreError } from '../../sync/ledger';
import { Icon } from '../../ui/Icon';
import { Input } from '../../ui/Input';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { checkPin, type PinHolder } from './check-pin';
import { useKioskText } from './text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
/** The punch buttons appear where the keys were, so a last digit tapped twice must not reach them. */
const LAST_TAP_GUARD_MS = 300;

interface PinPadProps {
  holder: PinHolder;
  zone: string;
  onRight: () => void;
  onKey: () => void;
}

export function PinPad({ holder, zone, onRight, onKey }: PinPadProps): ReactNode {
  const styles = useStyles();
  const t = useKioskText();
  const errorText = useErrorText();
  const { store, haptics } = usePlatform();
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function getPinError(typed: string): Promise<string | null> {
    try {
      const { isRight, lockedUntil } = await checkPin(
        store.kv,
        holder,
        typed,
        toInstant(Date.now()),
      );
      if (lockedUntil)
        return t('locked', { time: wallClock(addMinutes(lockedUntil, 1), zone).time });
      return isRight ? null : t('wrongPin');
    } catch (cause) {
      return errorText(new StoreError(cause));
    }
  }

  async function changePin(typed: string): Promise<void> {
    if (pin.length === PIN_LENGTH) return;
    onKey();
    setPin(typed);
    setErrorMessage(null);
    if (typed.length < PIN_LENGTH) return;
    const pinError = await getPinError(typed);
    if (pinError === null) {
      setTimeout(onRight, LAST_TAP_GUARD_MS);
      return;
    }
    haptics.signal('failure');
    setErrorMessage(pinError);
    setPin('');
  }

  const renderDigitKey = (digit: string): ReactNode => (
    <Touchable key={digit} style={styles.key} onPress={() => void changePin(pin + digit)}>
      <Text variant="title" weight="600">
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <Stack>
      <Text
        role={errorMessage ? 'alert' : undefined}
        tone={errorMessage ? 'danger' : 'secondary'}
        weight="500"
        align="center"
      >
        {errorMessage ?? t('enterPin')}
      </Text>
      {/* Shows dots of its own: a password field would make the browser offer to save the PIN. */}
      <Input
        autoFocus
        label={t('enterPin')}
        inputMode="none"
        autoComplete="off"
        caretHidden
        value={'●'.repeat(pin.length)}
        style={styles.dots}
        onChangeText={(shown) =>
          void changePin(
            (pin.slice(0, shown.split('●').length - 1) + shown.replace(/\D/g, '')).slice(
              0,
              PIN_LENGTH,
            ),
          )
        }
      />
      <Stack gap="sm">
        {DIGIT_ROWS.map((digits) => (
          <Row key={digits.join()}>{digits.map(renderDigitKey)}</Row>
        ))}
        <Row>
          <View style={[styles.key, styles.transparentKey]} />
          {renderDigitKey('0')}
          <Touchable
            aria-label={t('erase')}
            style={[styles.key, styles.transparentKey]}
            onPress={() => void changePin(pin.slice(0, -1))}
          >
            <Icon icon={Delete} size={28} />
          </Touchable>
        </Row>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles(({ color, radius }) => ({
  dots: { textAlign: 'center', letterSpacing: 12 },
  key: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: color.surface.sunken,
  },
  transparentKey: { backgroundColor: 'transparent' },
}));
