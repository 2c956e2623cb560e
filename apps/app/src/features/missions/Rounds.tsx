import { missionRoutes, type MissionDetail, type Round } from '@timesheet/core/api/missions';
import type { Task } from '@timesheet/core/api/tasks';
import { Fragment, type ReactNode } from 'react';
import { useApiPages } from '../../api/queries';
import { useFormat } from '../../i18n/format';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Divider } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { QueryState } from '../../ui/QueryState';
import { useTheme } from '../../ui/theme';
import { useTasksText } from '../tasks/text';
import { useMissionsText } from './text';

interface RoundsProps {
  mission: MissionDetail;
  repeating: Task[];
}

function RoundRow({ mission, repeating, round }: RoundsProps & { round: Round }): ReactNode {
  const t = useMissionsText();
  const tasksText = useTasksText();
  const format = useFormat();
  const { isPhone } = useTheme();
  const open = repeating.flatMap(({ id, label }) => (round.doneTaskIds.includes(id) ? [] : label));
  const isMissed = open.length > 0 && Date.parse(round.end) < Date.now();
  const openTone = isMissed ? 'warning' : 'neutral';
  const total = repeating.length;
  const when = `${format.date(round.workDate)}, ${format.timeRange(round.start, round.end, mission.timeZone)}`;
  return (
    <ListRow
      leading={!isPhone && <Avatar name={round.userName} />}
      title={round.userName}
      subtitle={isMissed ? `${when}\n${t('notDone', { labels: open.join(', ') })}` : when}
      trailing={
        <Chip
          tone={open.length > 0 ? openTone : 'success'}
          label={tasksText('doneOf', { count: total - open.length, total })}
        />
      }
    />
  );
}

/** How the tasks that repeat went on each shift. */
export function Rounds(props: RoundsProps): ReactNode {
  const t = useMissionsText();
  const input = { params: { id: props.mission.id }, query: { limit: 10 } };
  const rounds = useApiPages(missionRoutes.rounds, input);
  return (
    <Card flush title={t('rounds')}>
      <QueryState query={rounds} empty={<EmptyState title={t('noRounds')} />}>
        {(rows) =>
          rows.map((round, index) => (
            <Fragment key={round.id}>
              {index > 0 && <Divider />}
              <RoundRow {...props} round={round} />
            </Fragment>
          ))
        }
      </QueryState>
      {rounds.hasNextPage && (
        <Button
          variant="ghost"
          size="large"
          label={t('earlier')}
          loading={rounds.isFetchingNextPage}
          onPress={rounds.loadMore}
        />
      )}
    </Card>
  );
}
