import { standingsAt } from '@timesheet/core/clock/crew';
import { wallClock } from '@timesheet/core/time/zones';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFormat } from '../../i18n/format';
import { LanguageChoice } from '../../navigation/PreferenceChoices';
import { useOutboxRecords } from '../../sync/hooks';
import { Row, Spacer, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { OfflineNote } from '../clock/ClockNote';
import { knownEntries } from '../clock/known-entries';
import { punchKind } from '../clock/punch-kind';
import { useNow } from '../clock/use-now';
import { SyncBadge } from '../sync/SyncBadge';
import { NameGrid } from './NameGrid';
import type { Pairing } from './use-pairing';
import { Visit } from './Visit';

function WallClock({ zone }: { zone: string }): ReactNode {
  const { date, time } = wallClock(useNow(1000), zone);
  return (
    <Stack gap="none" align="end">
      <Text variant="label" tone="secondary">
        {useFormat().date(date)}
      </Text>
      <Text variant="title" tabular>
        {time}
      </Text>
    </Stack>
  );
}

interface KioskDeskProps {
  pairing: Pairing;
  /** Someone is typing their PIN: time enough to learn what their own phone has punched. */
  onVisit: () => void;
}

export function KioskDesk({ pairing: { kiosk, readAtMs }, onVisit }: KioskDeskProps): ReactNode {
  const styles = useStyles();
  const [visitorId, setVisitorId] = useState<string | null>(null);
  const server = { items: kiosk.entries, readAtMs };
  const entries = knownEntries(server, useOutboxRecords(punchKind)).map(({ local }) => local);
  const standings = standingsAt(kiosk, entries, useNow());
  const visitor = standings.find(({ person }) => person.id === visitorId);
  const leave = useCallback(() => setVisitorId(null), []);
  const visit = (id: string): void => {
    setVisitorId(id);
    onVisit();
  };

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
        <Row gap="lg" align="start">
          <Stack gap="none" grow>
            <Text variant="label" tone="secondary" numberOfLines={1}>
              {kiosk.name}
            </Text>
            <Text variant="title" level={1} numberOfLines={2}>
              {kiosk.site.name}
            </Text>
          </Stack>
          <WallClock zone={kiosk.site.timeZone} />
        </Row>
        {visitor ? (
          <Visit key={visitorId} visitor={visitor} server={server} onLeave={leave} />
        ) : (
          <NameGrid standings={standings} onPick={visit} />
        )}
        <Spacer />
        <OfflineNote />
        <Row wrap justify="between" gap="md">
          <Stack style={styles.language}>
            <LanguageChoice />
          </Stack>
          <SyncBadge shared />
        </Row>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ color, space }) => ({
  page: { flex: 1, backgroundColor: color.surface.canvas },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1120,
    gap: space.lg,
    padding: space.xl,
  },
  language: { width: 220 },
}));
