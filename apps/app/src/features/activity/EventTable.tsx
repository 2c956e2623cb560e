import type { Activity } from '@timesheet/core/api/activity';
import { dateIn } from '@timesheet/core/time/zones';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useSession } from '../../session/session';
import { DataTable } from '../../ui/DataTable';
import { Row } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text, TextOrView } from '../../ui/Text';
import { EventMark, Sentence, useOpenEvent } from './EventParts';
import { useActivityText } from './text';
import { useDescribe } from './use-describe';

export function EventTable({
  events,
  isAudit,
  onEndReached,
}: {
  events: Activity[];
  isAudit: boolean;
  onEndReached: () => void;
}): ReactNode {
  const t = useActivityText();
  const format = useFormat();
  const describe = useDescribe();
  const openEvent = useOpenEvent();
  const { timeZone } = useSession().company;
  const open = isAudit ? undefined : openEvent;
  const placeOf = ({ siteName, missionTitle }: Activity): string[] =>
    [siteName ?? [], missionTitle ?? []].flat();
  const muted = (parts: string[], lineCount?: number): ReactNode => (
    <Text tone="muted" numberOfLines={lineCount}>
      {parts.join(' · ')}
    </Text>
  );
  const sentence = (event: Activity): ReactNode => (
    <Row>
      <EventMark change={event.change} />
      <Sentence {...describe(event)} />
    </Row>
  );
  return (
    <DataTable
      label={t('title')}
      rows={events}
      keyOf={({ id }) => String(id)}
      groupOf={({ at }) => ({ title: format.date(dateIn(at, timeZone), 'long') })}
      onRowPress={open}
      onEndReached={onEndReached}
      columns={[
        { title: t('when'), width: 104, render: ({ at }) => muted([format.time(at)]) },
        { title: t('what'), flex: 3, render: sentence },
        { title: t('details'), flex: 3, render: (event) => muted(describe(event).details) },
        !isAudit && { title: t('where'), flex: 3, render: (event) => muted(placeOf(event), 2) },
      ]}
      renderRow={(event) => {
        const { details, ...words } = describe(event);
        return (
          <ListRow
            leading={<EventMark change={event.change} />}
            title={<Sentence {...words} />}
            subtitle={
              <>
                <Text variant="caption" tone="muted">
                  {[format.time(event.at), ...details].join(' · ')}
                </Text>
                <TextOrView variant="caption" tone="muted" numberOfLines={1}>
                  {placeOf(event).join(' · ')}
                </TextOrView>
              </>
            }
            onPress={open && (() => open(event))}
          />
        );
      }}
    />
  );
}
