import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '../../navigation/Logo';
import { LanguageChoice } from '../../navigation/PreferenceChoices';
import { PRODUCT_NAME } from '../../navigation/text';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';

interface DoorwayProps {
  title: string;
  hint?: string;
  /** The other ways in. */
  links?: ReactNode;
  children: ReactNode;
}

/** The page around each form that is filled in before signing in. */
export function Doorway({ title, hint, links, children }: DoorwayProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <Row justify="center">
            <Logo size={30} />
            <Text variant="heading">{PRODUCT_NAME}</Text>
          </Row>
          <Stack gap="xl" style={styles.card}>
            <Stack gap="xs">
              <Text variant="title" level={1}>
                {title}
              </Text>
              {hint ? <Text tone="muted">{hint}</Text> : null}
            </Stack>
            {children}
          </Stack>
          <Row wrap justify="center" gap="xs">
            {links}
          </Row>
          <Stack style={styles.language}>
            <LanguageChoice />
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ color, space, radius, gutter, isPhone }) => ({
  page: { flex: 1, backgroundColor: color.surface.canvas },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: isPhone ? 480 : 440,
    gap: isPhone ? space.lg : space.xl,
    padding: gutter,
  },
  card: {
    padding: isPhone ? space.xl : space.xxxl,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
  },
  language: { alignSelf: 'center', minWidth: isPhone ? 240 : undefined },
}));
