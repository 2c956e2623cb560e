import type { Shift } from '@timesheet/core/api/shifts';
import { staffingRoutes, type Candidate, type CandidateQuery } from '@timesheet/core/api/staffing';
import { groupBy } from '@timesheet/core/lists';
import { placeOf } from '@timesheet/core/shifts/place';
import { plannedMinutes } from '@timesheet/core/shifts/rules';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { useApiList } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { toastError } from '../../ui/toast';
import { useCandidateText } from './candidate-text';
import { useConcernText } from './concern-text';
import { dayAndTimes, roundHours } from './shift-look';

type ShiftToFill = Pick<Shift, 'siteId' | 'missionId' | 'start' | 'end' | 'breakMin'> & {
  id?: string;
};

export function toCandidateQuery({
  id,
  siteId,
  missionId,
  start,
  end,
  breakMin,
}: ShiftToFill): CandidateQuery {
  return { shiftId: id, siteId, missionId: missionId ?? undefined, start, end, breakMin };
}

export function CandidateReasons({
  candidate,
  plannedMin,
}: {
  candidate: Candidate;
  plannedMin: number;
}): ReactNode {
  const t = useCandidateText();
  const format = useFormat();
  const { leftMin, siteShifts, cost, concerns } = candidate;
  const facts = [
    leftMin !== null &&
      (leftMin >= plannedMin
        ? t('left', { hours: roundHours(format, leftMin) })
        : t('over', { hours: roundHours(format, plannedMin - leftMin) })),
    t('known', { count: siteShifts }),
    cost && format.money(cost),
  ];
  return (
    <>
      <Text variant="caption" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {concerns.map(useConcernText()).map(({ sentence }) => (
        <Text key={sentence} variant="caption" tone="warning">
          {sentence}
        </Text>
      ))}
    </>
  );
}

interface CandidatePickerProps {
  shift: ShiftToFill & Pick<Shift, 'siteName' | 'missionTitle' | 'timeZone'>;
  /** The dialog closes once this has succeeded. */
  onPick: (candidate: Candidate) => unknown;
  onClose: () => void;
}

export function CandidatePicker({ shift, onPick, onClose }: CandidatePickerProps): ReactNode {
  const t = useCandidateText();
  const format = useFormat();
  const { isPhone } = useTheme();
  const [search, setSearch] = useState('');
  const [pickedId, setPickedId] = useState<string | null>(null);
  const query = useApiList(
    staffingRoutes.candidates,
    { query: { ...toCandidateQuery(shift), search } },
    { keepPrevious: true, persist: false },
  );

  async function pick(candidate: Candidate): Promise<void> {
    if (pickedId) return;
    setPickedId(candidate.id);
    try {
      await onPick(candidate);
      onClose();
    } catch (error) {
      toastError(error);
      setPickedId(null);
    }
  }

  const toRow = (candidate: Candidate): ReactNode => (
    <ListRow
      key={candidate.id}
      leading={!isPhone && <Avatar name={candidate.name} size={28} />}
      title={candidate.name}
      subtitle={<CandidateReasons candidate={candidate} plannedMin={plannedMinutes(shift)} />}
      actions={
        <Button
          label={t('assign')}
          aria-label={t('assignNamed', { name: candidate.name })}
          loading={pickedId === candidate.id}
          onPress={() => void pick(candidate)}
        />
      }
    />
  );

  return (
    <Dialog
      title={t('title')}
      subtitle={`${dayAndTimes(format, shift)} · ${placeOf(shift)}`}
      onClose={onClose}
    >
      <SearchField wide label={t('search')} value={search} onChange={setSearch} />
      <QueryState
        query={query}
        empty={<EmptyState icon={UserSearch} title={t(search ? 'noMatch' : 'nobody')} />}
      >
        {(candidates) =>
          [
            ...groupBy(candidates, ({ concerns }): 'fit' | 'unfit' =>
              concerns.length === 0 ? 'fit' : 'unfit',
            ),
          ].map(([group, people]) => (
            <Card key={group} flush title={t(group)}>
              {people.map(toRow)}
            </Card>
          ))
        }
      </QueryState>
    </Dialog>
  );
}
