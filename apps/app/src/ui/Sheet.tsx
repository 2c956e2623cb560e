import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonSizeContext, IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text, TextOrView } from './Text';
import { makeStyles, useTheme } from './theme';
import { RING_INSIDE } from './Touchable';
import { useIsCovered } from './use-is-covered';
import { useReturnFocus } from './use-return-focus';
import { useKitText } from './words';

const WIDTHS = { small: 400, medium: 520, large: 760 };

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  size?: keyof typeof WIDTHS;
  /** Buttons, the main one last. */
  footer?: ReactNode;
  /** False when the content scrolls itself. It then has no padding. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Closes on a press outside, without being a stop for the keyboard or a screen reader. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      {...Platform.select<object>({
        web: { onClick: onPress },
        default: { onResponderRelease: onPress },
      })}
    />
  );
}

/** A stop for the keyboard only while there is something to scroll. */
function Body({ children }: { children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      {...RING_INSIDE}
      tabIndex={contentHeight > height + 1 ? 0 : undefined}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, content) => setContentHeight(content)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().body}
    >
      {children}
    </ScrollView>
  );
}

/**
 * The frame of every dialog. React Native's `Modal` traps the focus and answers Escape and Back. It
 * is not animated, since iOS cannot present one modal while another is still leaving.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  size = 'medium',
  footer,
  scroll = true,
  children,
  above,
}: SheetProps & { above?: ReactNode }): ReactNode {
  const { isPhone, space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const t = useKitText();
  useReturnFocus();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={useIsCovered()}

      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}
      >
        <Backdrop onPress={onClose} />
        <View
          style={[
            styles.sheet,
            isPhone ? { paddingBottom: insets.bottom } : { maxWidth: WIDTHS[size] },
          ]}
        >
          <ButtonSizeContext value="control">
            <Row style={styles.header}>
              <Stack gap="none" grow>
                <Text variant="action" level={2}>
                  {title}
                </Text>
                <TextOrView variant="caption" tone="muted">
                  {subtitle}
                </TextOrView>
              </Stack>
              <IconButton icon={X} label={t('close')} variant="ghost" onPress={onClose} />
            </Row>
            {scroll ? <Body>{children}</Body> : children}
          </ButtonSizeContext>
          {footer ? (
            <Row wrap justify="end" style={styles.footer}>
              <ButtonSizeContext value={isPhone ? 'footer' : 'control'}>{footer}</ButtonSizeContext>
            </Row>
          ) : null}
        </View>
        {above}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ color, space, radius, shadow, layout, gutter, isPhone }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: isPhone ? 'flex-end' : 'center',
    paddingHorizontal: isPhone ? 0 : space.xxl,
    backgroundColor: color.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: layout.form,
    flexShrink: 1,
    marginBottom: isPhone ? 0 : space.xxl,
    backgroundColor: color.surface.base,
    borderColor: color.border.default,
    borderWidth: isPhone ? 0 : 1,
    borderRadius: radius.card,
    ...(isPhone && { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 }),
    ...shadow.popover,
  },
  header: {
    paddingLeft: gutter,
    paddingRight: isPhone ? space.xs : space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  body: { gap: space.lg, paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom: space.xl },
  footer: {
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: color.border.subtle,
  },
}));
