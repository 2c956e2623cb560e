import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonSizeContext } from './Button';
import { Icon, type IconType } from './Icon';
import { Row, Stack } from './Layout';
import { TextOrView } from './Text';
import { makeStyles, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconType;
  /** An avatar or a dot, in place of the icon. */
  leading?: ReactNode;
  /** A figure or a chip. */
  trailing?: ReactNode;
  /** Buttons. They sit outside the part that is pressed. */
  actions?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
}

/** A line of a `<Card flush>`. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  selected,
  onPress,
}: ListRowProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon icon={icon} /> : leading}
      <Stack gap="none" grow>
        <TextOrView weight={isPhone ? '600' : '500'}>{title}</TextOrView>
        <TextOrView variant="caption" tone="muted">
          {subtitle}
        </TextOrView>
      </Stack>
      <TextOrView tone="secondary" align="right" tabular>
        {trailing}
      </TextOrView>
      {onPress && !actions && <Icon icon={ChevronRight} tone="muted" size={isPhone ? 20 : 14} />}
    </>
  );
  return (
    <Row gap="none" style={selected && styles.selected}>
      {onPress ? (
        <Touchable flush aria-current={selected} onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {actions ? (
        <Row style={styles.actions}>
          <ButtonSizeContext value="small">{actions}</ButtonSizeContext>
        </Row>
      ) : null}
    </Row>
  );
}

/** A name and its value, on one line. */
export function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row justify="between" gap="lg">
      <TextOrView
        variant={useTheme().isPhone ? 'caption' : 'body'}
        tone="muted"
        style={styles.factLabel}
      >
        {label}
      </TextOrView>
      <TextOrView weight="500" align="right" tabular style={styles.factValue}>
        {children}
      </TextOrView>
    </Row>
  );
}

const useStyles = makeStyles(({ color, space, size, isPhone }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: isPhone ? space.md : space.sm,
  },
  factLabel: { flexShrink: 0, maxWidth: '60%' },
  // Lets one long word, such as an address, break.
  factValue: { minWidth: 0 },
  selected: { backgroundColor: color.surface.selected },
  actions: { paddingRight: space.lg, paddingVertical: space.xs },
}));
