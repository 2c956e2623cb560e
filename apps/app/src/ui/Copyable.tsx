import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { defineText } from '../i18n/define-text';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { makeStyles } from './theme';
import { toast } from './toast';

const useText = defineText('copyable', {
  en: { copy: 'Copy: {{label}}', copied: 'Copied', failed: 'Select the text to copy it.' },
  fr: {
    copy: 'Copier : {{label}}',
    copied: 'Copié',
    failed: 'Sélectionnez le texte pour le copier.',
  },
});

/** A code or a link, to be read out or copied. */
export function Copyable({ label, value }: { label: string; value: string }): ReactNode {
  const t = useText();
  const copy = async (): Promise<void> =>
    toast(t((await setStringAsync(value)) ? 'copied' : 'failed'));
  return (
    <Row role="group" aria-label={label} style={useStyles().box}>
      <Stack gap="xxs" grow>
        <Text aria-hidden variant="caption" tone="secondary">
          {label}
        </Text>
        <Text selectable tabular weight="500">
          {value}
        </Text>
      </Stack>
      <IconButton
        icon={Copy}
        variant="ghost"
        label={t('copy', { label })}
        onPress={() => void copy()}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ color, space, radius }) => ({
  box: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: color.surface.sunken,
  },
}));
