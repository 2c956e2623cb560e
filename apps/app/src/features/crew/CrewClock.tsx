import type { Roster } from '@timesheet/core/api/clock';
import type { PunchType } from '@timesheet/core/clock/actions';
import { actionFor, concernedBy, crewStatus, type Standing } from '@timesheet/core/clock/crew';
import { useState, type ReactNode } from 'react';
import { useOnline } from '../../api/use-api';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Layout';
import { fold } from '../../ui/OptionList';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Checkbox } from '../../ui/Toggles';
import { BigButton } from '../clock/BigButton';
import { PunchError } from '../clock/ClockButtons';
import { OfflineNote } from '../clock/ClockNote';
import { EndTimeDialog } from '../clock/EndTimeDialog';
import { usePunchButtons, usePunchFace } from '../clock/use-punch-buttons';
import { PersonPicker } from '../people/PersonPicker';
import { SyncBadge } from '../sync/SyncBadge';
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
  const isOnline = useOnline();
  const { today, others, ticked, tick, clearExceptions, add, puncher } = useCrew(roster, readAtMs);
  const [closing, setClosing] = useState<Standing | null>(null);
  const [search, setSearch] = useState('');
  const found = (people: Standing[]): Standing[] =>
    people.filter(({ person }) => fold(person.name).includes(fold(search.trim())));
  const tickedToday = today.filter((one) => ticked.includes(one)).length;

  async function punch(type: PunchType, people: Standing[]): Promise<void> {
    const requests = people.map((one) => ({ person: one.person, action: actionFor(one, type) }));
    if (await puncher.tap(requests)) clearExceptions();
  }

  const row = (one: Standing): ReactNode => (
    <CrewRow
      key={one.person.id}
      standing={one}
      isTicked={ticked.includes(one)}
      onTick={(isTicked) => tick([one], isTicked)}
      onPunch={(type) => void punch(type, [one])}
      onSetEnd={() => setClosing(one)}
    />
  );
  const offers = usePunchButtons(crewStatus(ticked));
  const faceOf = usePunchFace();
  // At a handover one crew leaves as another arrives, and the smaller needs its button too.
  const forTheRest = (['clock_in', 'end_break', 'clock_out'] as const).map((type) => {
    const people = concernedBy(type, ticked);
    const { label, icon } = faceOf(type);
    if (people.length === 0 || offers.some((offer) => offer.type === type)) return null;
    return (
      <Button
        key={type}
        grow={false}
        size="control"
        icon={icon}
        label={`${label} · ${t('people', { count: people.length })}`}
        disabled={puncher.isGuarded}
        onPress={() => void punch(type, people)}
      />
    );
  });
  const buttons = offers.map(({ type, ...face }, place) => {
    const people = concernedBy(type, ticked);
    return (
      <BigButton
        key={place}
        {...face}
        hint={t('people', { count: people.length })}
        disabled={puncher.isGuarded || people.length === 0}
        onPress={() => void punch(type, people)}
      />
    );
  });
  const footer = (
    <Stack
      gap="sm"
      style={{ width: '100%', maxWidth: layout.form - 2 * space.xl, alignSelf: 'center' }}
    >
      <PunchError error={puncher.error} />
      {ticked.length === 0 && (
        <Text tone="muted" align="center">
          {t('nobody')}
        </Text>
      )}
      {forTheRest}
      <Row gap="md" align="stretch">
        {buttons}
      </Row>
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
            .filter((one, place) => place < LONG_LIST || ticked.includes(one))
            .map(row)}
        </Card>
      )}
      {isOnline && (
        <Row>
          <PersonPicker label={t('add')} onPick={add} />
        </Row>
      )}
      <OfflineNote />
      {closing?.entry && (
        <EndTimeDialog
          entry={closing.entry}
          save={(action) => puncher.save([{ person: closing.person, action }])}
          onClose={() => setClosing(null)}
        />
      )}
    </Screen>
  );
}
