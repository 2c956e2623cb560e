import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Layout';
import { Text } from './Text';
import { makeStyles, useTheme } from './theme';
import { RING_INSIDE } from './Touchable';
import { useKitText } from './words';

interface DetailPanelProps {
  title: string;
  onClose: () => void;
  /** Icon buttons in a desktop panel's header, such as previous and next. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** One record of a list: a panel on the right of a desktop, a sheet on a phone. */
export function DetailPanel({ actions, ...panel }: DetailPanelProps): ReactNode {
  const styles = useStyles();
  const t = useKitText();
  if (useTheme().isPhone) return <Dialog {...panel} />;
  const { title, onClose, footer, children } = panel;
  return (
    <View role="complementary" aria-label={title} style={styles.panel}>
      <Row gap="xxs" style={styles.header}>
        <Text grow level={2} weight="500" tone="secondary" numberOfLines={2}>
          {title}
        </Text>
        {actions}
        <IconButton icon={X} label={t('close')} variant="ghost" onPress={onClose} />
      </Row>
      <ScrollView tabIndex={0} {...RING_INSIDE} contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer ? (
        <Row wrap style={styles.footer}>
          {footer}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ color, space, layout, gutter }) => ({
  panel: {
    width: layout.detailPanel,
    borderLeftWidth: 1,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
  },
  header: {
    height: layout.header,
    paddingLeft: gutter,
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderColor: color.border.subtle,
  },
  body: { gap: space.xl, padding: gutter },
  footer: {
    paddingHorizontal: gutter,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: color.border.default,
  },
}));
