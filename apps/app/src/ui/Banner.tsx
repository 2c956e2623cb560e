import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ButtonSizeContext } from './Button';
import { Icon, type IconType } from './Icon';
import { Row, Stack } from './Layout';
import { TextOrView } from './Text';
import { makeStyles, useTheme, type Tone } from './theme';

const ICONS = {
  brand: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone?: Tone;
  icon?: IconType;
  title?: string;
  message?: ReactNode;
  /** A button that leads to the fix. */
  action?: ReactNode;
}

export function Banner({ tone = 'neutral', icon, title, message, action }: BannerProps): ReactNode {
  const { color, isPhone } = useTheme();
  const styles = useStyles();
  const variant = isPhone ? 'caption' : 'body';
  return (
    <Row
      wrap
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.banner,
        { backgroundColor: color[tone].soft, borderColor: color[tone].border },
      ]}
    >
      <Row align="start" style={styles.words}>
        <Icon icon={icon ?? ICONS[tone]} tone={tone} size={isPhone ? 20 : 17} />
        <Stack gap="xxs" grow>
          <TextOrView variant={variant} weight="600" tone={tone}>
            {title}
          </TextOrView>
          <TextOrView variant={variant} tone={tone}>
            {message}
          </TextOrView>
        </Stack>
      </Row>
      <ButtonSizeContext value="small">{action}</ButtonSizeContext>
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius, isPhone }) => ({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: isPhone ? space.md : space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
}));
