import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonSizeContext, IconButton } from './Button';
import { Row } from './Layout';
import { capitalised, Text, TextOrView } from './Text';
import { makeStyles, useTheme } from './theme';
import { RING_INSIDE } from './Touchable';
import { useKitText } from './words';

/** The navigator provides the way back on a screen that the menu does not list. */
export const BackContext = createContext<(() => void) | null>(null);

interface HeaderProps {
  title: string;
  /** After the title on a desktop, above it on a phone. */
  subtitle?: string;
  /** At the far end of the title. */
  actions?: ReactNode;
  /** The main button: last in a desktop's header, pinned under the thumb on a phone. */
  primary?: ReactNode;
  onBack?: () => void;
}

function Header({ title, subtitle, actions, primary, onBack }: HeaderProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const t = useKitText();
  const goBack = onBack ?? use(BackContext);
  return (
    <Row wrap style={styles.header}>
      <Row gap={isPhone ? 'md' : 'sm'} style={[styles.lead, goBack && styles.shrinkingLead]}>
        {goBack && (
          <IconButton
            icon={ArrowLeft}
            label={t('back')}
            variant={isPhone ? 'secondary' : 'ghost'}
            onPress={goBack}
          />
        )}
        <View style={styles.titles}>
          <Text variant={isPhone && goBack ? 'action' : 'title'} level={1} numberOfLines={2}>
            {title}
          </Text>
          <TextOrView
            variant={isPhone ? 'label' : 'body'}
            tone={isPhone ? 'secondary' : 'muted'}
            numberOfLines={2}
          >
            {subtitle && capitalised(subtitle)}
          </TextOrView>
        </View>
      </Row>
      {actions || (primary && !isPhone) ? (
        <Row wrap style={styles.actions}>
          {actions}
          {!isPhone && primary}
        </Row>
      ) : null}
    </Row>
  );
}

interface ScreenProps extends HeaderProps {
  /** Tabs, filters and search, under the header. */
  toolbar?: ReactNode;
  /** A `DetailPanel`, or nothing. */
  detail?: ReactNode;
  /** Pinned at the bottom. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a `DataTable` does. It then has no padding. */
  scroll?: boolean;
  /** Keeps a form or a short list at a readable width. */
  narrow?: boolean;
  children?: ReactNode;
}

export function Screen({
  toolbar,
  detail,
  footer,
  scroll = true,
  narrow,
  children,
  ...header
}: ScreenProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const pinned = isPhone && header.primary;
  return (
    <View style={[styles.screen, isPhone && safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header {...header} />
        {toolbar ? (
          <Row wrap style={styles.toolbar}>
            {toolbar}
          </Row>
        ) : null}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            {...RING_INSIDE}
            keyboardShouldPersistTaps="handled"
            style={styles.page}
            contentContainerStyle={[styles.content, narrow && styles.narrow]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer || pinned ? (
          <View style={styles.footer}>
            <ButtonSizeContext value={isPhone ? 'footer' : 'control'}>
              {footer}
              {pinned}
            </ButtonSizeContext>
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {detail}
    </View>
  );
}

const useStyles = makeStyles(({ color, space, layout, gutter, isPhone }) => ({
  screen: {
    flex: 1,
    flexDirection: 'row',
    backgroundColor: isPhone ? color.surface.canvas : color.surface.base,
  },
  fill: { flex: 1 },
  header: {
    minHeight: layout.header,
    paddingHorizontal: gutter,
    paddingVertical: isPhone ? space.md : space.sm,
    borderBottomWidth: isPhone ? 0 : 1,
    borderColor: color.border.subtle,
  },
  lead: { flexGrow: 1, flexShrink: 1 },
  // A record's name can be any length. It wraps down to this width before the actions do.
  shrinkingLead: { flexBasis: isPhone ? 190 : 320 },
  titles: isPhone
    ? { flexShrink: 1, flexDirection: 'column-reverse', paddingLeft: space.xs }
    : { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  actions: { flexShrink: 1 },
  toolbar: {
    paddingHorizontal: gutter,
    paddingTop: isPhone ? 0 : space.sm,
    paddingBottom: isPhone ? space.md : space.sm,
    borderBottomWidth: isPhone ? 0 : 1,
    borderColor: color.border.default,
  },
  page: { flex: 1, backgroundColor: isPhone ? color.surface.canvas : color.surface.subtle },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: gutter,
    paddingTop: isPhone ? space.xxs : space.lg,
    paddingBottom: space.xl,
  },
  narrow: { width: '100%', maxWidth: layout.form, alignSelf: 'center' },
  footer: {
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderTopWidth: isPhone ? 0 : 1,
    borderColor: color.border.default,
  },
}));
