import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Stack } from './Layout';
import { Text, TextOrView } from './Text';
import { makeStyles } from './theme';

interface EmptyStateProps {
  icon?: IconType;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack align="center" justify="center" padding="xxl" style={styles.frame}>
      {icon && (
        <View style={styles.badge}>
          <Icon icon={icon} size={24} />
        </View>
      )}
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <TextOrView tone="muted" align="center">
          {message}
        </TextOrView>
      </Stack>
      {action}
    </Stack>
  );
}

const useStyles = makeStyles(({ color, space, radius }) => ({
  frame: { flexGrow: 1 },
  badge: { padding: space.md, borderRadius: radius.pill, backgroundColor: color.chart.track },
  words: { width: '100%', maxWidth: 380 },
}));
