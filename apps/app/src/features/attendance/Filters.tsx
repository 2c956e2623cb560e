import type { Entry } from '@timesheet/core/api/entries';
import { weekOf } from '@timesheet/core/time/dates';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { useParams } from '../../navigation/hooks';
import { useSession } from '../../session/session';
import { useToday } from '../../session/use-today';
import { Button } from '../../ui/Button';
import { DateRangePicker } from '../../ui/DateRangePicker';
import { Row } from '../../ui/Layout';
import { SearchField } from '../../ui/SearchField';
import { useTheme } from '../../ui/theme';
import { useFlagText } from '../entries/flag-text';
import { SiteFilter } from '../sites/SiteFilter';
import { useAttendanceText } from './text';
import type { AttendanceFilter, FilterName } from './use-attendance-filter';

export function FilterControls({
  filter: { query, change },
}: {
  filter: AttendanceFilter;
}): ReactNode {
  const t = useAttendanceText();
  const { weekStartsOn } = useSession().company;
  const today = useToday();
  return (
    <>
      <DateRangePicker
        value={
          query.from ? { from: query.from, to: query.to ?? today } : weekOf(today, weekStartsOn)
        }
        label={query.from ? undefined : t('anyDate')}
        onChange={change}
        today={today}
        weekStartsOn={weekStartsOn}
      />
      <SiteFilter value={query.siteId} onChange={(siteId) => change({ siteId })} />
      <SearchField
        narrow
        label={t('search')}
        value={useParams<'search'>().search ?? ''}
        onChange={(search) => change({ search: search || undefined })}
      />
    </>
  );
}

interface ActiveFiltersProps {
  filter: AttendanceFilter;
  /** Any entry of the list, which knows the names behind the filter's ids. */
  sample: Entry | undefined;
}

/** The filters that no control in sight shows or can clear, such as those of a dashboard's link. */
export function ActiveFilters({
  filter: { asked, change },
  sample,
}: ActiveFiltersProps): ReactNode {
  const t = useAttendanceText();
  const flagText = useFlagText();
  const format = useFormat();
  const { isPhone } = useTheme();
  const { from, to, missionId, hasClient, flag, flagged } = asked;
  const missionLabel =
    missionId === 'none' ? t('noMission') : (sample?.missionTitle ?? t('missionId'));
  const dates = [from, to].map((date) => (date ? format.date(date, 'short') : '…')).join(' – ');
  const labels: [FilterName[], string | false | undefined][] = [
    [['from', 'to'], (from ?? to) && dates],
    [['siteId'], isPhone && asked.siteId && (sample?.siteName ?? t('siteId'))],
    [['search'], isPhone && asked.search],
    [['userId'], asked.userId && (sample?.userName ?? t('userId'))],
    [['missionId'], missionId && missionLabel],
    [['hasClient'], hasClient !== undefined && t(hasClient ? 'hasClient' : 'noClient')],
    [['clientId'], asked.clientId && t(asked.clientId === 'none' ? 'noClient' : 'clientId')],
    [['segmentId'], asked.segmentId && t(asked.segmentId === 'none' ? 'noSegment' : 'segmentId')],
    [['flag'], flag && flagText(flag)],
    [['flagged'], flagged !== undefined && t(flagged ? 'flagged' : 'clean')],
  ];
  if (!labels.some(([, label]) => label)) return null;

  return (
    <Row wrap style={{ width: '100%' }}>
      {labels.map(([names, label]) =>
        label ? (
          <Button
            key={names[0]}
            size="small"
            label={label}
            aria-label={t('removeFilter', { name: label })}
            iconAfter={X}
            onPress={() => change(Object.fromEntries(names.map((name) => [name, undefined])))}
          />
        ) : null,
      )}
    </Row>
  );
}
