import type { Roster } from '@timesheet/core/api/clock';
import type { PunchType } from '@timesheet/core/clock/actions';
import { actionFor, concernedBy, type Standing } from '@timesheet/core/clock/crew';
import { useState, type ReactNode } from 'react';
import { useOnline } from '../../api/use-api';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Layout';
import { fold } from '../../ui/OptionList';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Checkbox } from '../../ui/Toggles';
import { OfflineNote } from '../clock/ClockNote';
import { EndTimeDialog, type CloseAction } from '../clock/EndTimeDialog';
import { PunchError } from '../clock/PunchError';
import { useClockText } from '../clock/text';
import { PersonPicker } from '../people/PersonPicker';
import { SyncBadge } from '../sync/SyncBadge';
import { CrewButtons } from './CrewButtons';
import { CrewRow } from './CrewRow';
import { useCrewText } from './text';
import { useCrew } from './use-crew';

/** Past this, those who are not expected are found by searching. */
const LONG_LIST = 20;

interface CrewClockProps {
  roster: Roster;
  readAtMs: number;
  toolbar: ReactNode;
}

export function CrewClock({ roster, readAtMs, toolbar }: CrewClockProps): ReactNode {
  const { layout, space } = useTheme();
  const t = useCrewText();
  const clockText = useClockText();
  const isOnline = useOnline();
  const { today, others, ticked, forgottenGroup, tick, clearExceptions, add, puncher } = useCrew(
    roster,
    readAtMs,
  );
  const [closing, setClosing] = useState<Standing[]>([]);
  const [search, setSearch] = useState('');
  const found = (people: Standing[]): Standing[] =>
    people.filter(({ person }) => fold(person.name).includes(fold(search.trim())));
  const forgottenCount = ticked.filter(({ status }) => status === 'forgotten').length;
  const tickedToday = today.filter((one) => ticked.includes(one)).length;

  async function punch(type: PunchType, people: Standing[]): Promise<void> {
    const requests = people.map((one) => ({ person: one.person, action: actionFor(one, type) }));
    if (await puncher.tap(requests)) clearExceptions();
  }

  function closeEntries(action: CloseAction): Promise<void> {
    return puncher.save(
      closing.flatMap(({ person, entry }) =>
        entry ? { person, action: { ...action, entryId: entry.id } } : [],
      ),
    );
  }

  const row = (one: Standing): ReactNode => (
    <CrewRow
      key={one.person.id}
      standing={one}
      isTicked={ticked.includes(one)}
      onTick={(isTicked) => tick([one], isTicked)}
      onPunch={(type) => void punch(type, [one])}
      onSetEnd={() => setClosing([one])}
    />
  );
  const footer = (
    <Stack
      gap="sm"
      style={{ width: '100%', maxWidth: layout.form - 2 * space.xl, alignSelf: 'center' }}
    >
      <PunchError error={puncher.error} />
      {forgottenGroup.length > 0 && (
        <Banner
          tone="warning"
          message={t('forgotten', { count: forgottenCount })}
          action={<Button label={clockText('setEnd')} onPress={() => setClosing(forgottenGroup)} />}
        />
      )}
      <CrewButtons
        ticked={ticked}
        isGuarded={puncher.isGuarded}
        onPunch={(type, people) => void punch(type, people)}
      />
    </Stack>
  );

  return (
    <Screen
      narrow
      title={t('title')}
      subtitle={toolbar ? undefined : roster.site.name}
      actions={<SyncBadge />}
      toolbar={toolbar}
      footer={footer}
    >
      {today.length + others.length > LONG_LIST && (
        <SearchField wide value={search} onChange={setSearch} />
      )}
      <Card flush>
        <Row justify="between" style={{ paddingHorizontal: space.lg, paddingVertical: space.xs }}>
          <Checkbox
            label={t('everyone')}
            checked={tickedToday === today.length || (tickedToday > 0 && 'mixed')}
            onChange={(isTicked) => tick(today, isTicked)}
          />
          <Text variant="caption" tone="secondary" aria-live="polite">
            {t('atWork', { at: concernedBy('clock_out', today).length, of: today.length })}
          </Text>
        </Row>
        {found(today).map(row)}
      </Card>
      {found(others).length > 0 && (
        <Card flush title={t('others')}>
          {found(others)
            .filter((one, index) => index < LONG_LIST || ticked.includes(one))
            .map(row)}
        </Card>
      )}
      {isOnline && (
        <Row>
          <PersonPicker label={t('add')} onPick={add} />
        </Row>
      )}
      <OfflineNote />
      {closing[0]?.entry && (
        <EndTimeDialog
          entry={closing[0].entry}
          names={closing.map(({ person }) => person.name)}
          save={closeEntries}
          onClose={() => setClosing([])}
        />
      )}
    </Screen>
  );
}
