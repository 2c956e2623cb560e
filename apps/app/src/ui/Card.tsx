import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ButtonSizeContext } from './Button';
import { Divider, Row, Stack } from './Layout';
import { Text, TextOrView } from './Text';
import { makeStyles, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

interface HeadingProps {
  title?: string;
  subtitle?: string;
  /** At the far end of the title: a small button, or a few words. */
  action?: ReactNode;
}

function Heading({ title, subtitle, action }: HeadingProps): ReactNode {
  return (
    <Row wrap justify="between" style={useStyles().heading}>
      <Row wrap align="baseline" style={useStyles().titles}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <TextOrView variant="caption" tone="muted">
          {subtitle}
        </TextOrView>
      </Row>
      <ButtonSizeContext value="heading">
        <TextOrView variant="caption" tone="secondary">
          {action}
        </TextOrView>
      </ButtonSizeContext>
    </Row>
  );
}

interface CardProps extends HeadingProps {
  /** No padding, and a line between children: for list rows and tables. */
  flush?: boolean;
  /** Colours the border. */
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({
  flush,
  tone,
  onPress,
  style,
  testID,
  children,
  ...heading
}: CardProps): ReactNode {
  const { color } = useTheme();
  const styles = useStyles();
  const isTitled = heading.title !== undefined;
  const frame = [styles.card, tone && { borderColor: color[tone].border }, style];
  const content = (
    <>
      {isTitled && (
        <View style={styles.header}>
          <Heading {...heading} />
        </View>
      )}
      {flush ? (
        Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {(isTitled || index > 0) && <Divider />}
            {child}
          </Fragment>
        ))
      ) : (
        <View style={[styles.body, isTitled && styles.underHeader]}>{children}</View>
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={frame} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View
      role={isTitled ? 'group' : undefined}
      aria-label={heading.title}
      style={frame}
      testID={testID}
    >
      {content}
    </View>
  );
}

/** A titled part of a page, a panel or a form, with no frame. */
export function Section({
  children,
  ...heading
}: HeadingProps & { title: string; children?: ReactNode }): ReactNode {
  return (
    <Stack>
      <Heading {...heading} />
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ color, space, radius, isPhone }) => ({
  card: {
    backgroundColor: color.surface.base,
    borderColor: color.border.default,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  header: {
    minHeight: isPhone ? 56 : 44,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: isPhone ? space.sm : space.xs,
  },
  heading: { rowGap: 0 },
  titles: { flexShrink: 1, rowGap: 0, paddingVertical: space.sm },
  body: { flexGrow: 1, flexShrink: 1, gap: space.md, padding: space.lg },
  underHeader: { paddingTop: 0 },
}));
