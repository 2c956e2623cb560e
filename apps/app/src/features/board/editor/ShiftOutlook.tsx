import { planRoutes, type Repeat, type ShiftValues } from '@timesheet/core/api/plan';
import type { RouteInput } from '@timesheet/core/api/route';
import { staffingRoutes } from '@timesheet/core/api/staffing';
import { checkShiftTimes, plannedMinutes } from '@timesheet/core/shifts/rules';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../../api/queries';
import { useErrorText } from '../../../i18n/error-text';
import { useFormat } from '../../../i18n/format';
import { Banner } from '../../../ui/Banner';
import { Text } from '../../../ui/Text';
import { toCandidateQuery } from '../../schedule/CandidatePicker';
import { useConcernText } from '../../schedule/concern-text';
import { OutcomePreview } from './OutcomePreview';
import {
  toRepeat,
  toSeriesEdit,
  toShiftValues,
  useShiftEntry,
  type ShiftPartProps,
} from './shift-form';
import { useEditorText } from './text';

const LIVE = { keepPrevious: true, persist: false };

function PersonConcerns({
  shiftId,
  userId,
  values,
}: {
  shiftId?: string;
  userId: string;
  values: ShiftValues;
}): ReactNode {
  const describe = useConcernText();
  const query = { ...toCandidateQuery({ ...values, id: shiftId }), userId };
  const [person] = useApiQuery(staffingRoutes.candidates, { query }, LIVE).data?.items ?? [];
  return person?.concerns.map((concern) => {
    const { label, sentence } = describe(concern);
    return (
      <Banner
        key={sentence}
        tone={concern.kind === 'busy' ? 'danger' : 'warning'}
        title={label}
        message={sentence}
      />
    );
  });
}

function RepeatPreview({ body }: { body: Omit<Repeat, 'preview'> }): ReactNode {
  return (
    <OutcomePreview
      query={useApiQuery(planRoutes.repeat, { body: { ...body, note: '', preview: true } }, LIVE)}
    />
  );
}

function SeriesPreview({
  input,
}: {
  input: RouteInput<typeof planRoutes.editFollowing>;
}): ReactNode {
  return <OutcomePreview query={useApiQuery(planRoutes.editFollowing, input, LIVE)} />;
}

/** What saving the form as it stands would mean: its hours, what it breaks, and what it would skip. */
export function ShiftOutlook({ form, source: { edited, like }, model }: ShiftPartProps): ReactNode {
  const t = useEditorText();
  const format = useFormat();
  const errorText = useErrorText();
  const entry = useShiftEntry(form);
  if (!entry) return null;

  const values = toShiftValues(entry, model.zoneOf);
  const broken = checkShiftTimes(values);
  if (broken)
    return (
      <Text tone="danger" aria-live="polite">
        {errorText(broken.problem)}
      </Text>
    );

  const zone = format.zoneLabel(values.start, model.zoneOf(values.siteId));
  const facts = [
    t('planned', { hours: format.hours(plannedMinutes(values)) }),
    entry.endTime < entry.startTime && t('nextDay'),
    plannedMinutes(values) !== plannedMinutes(toShiftValues(entry, () => 'UTC')) &&
      t('clockChange'),
    zone && t('siteTime', { zone }),
  ];
  const repeat = toRepeat(entry, like?.shift.seriesId);
  return (
    <>
      <Text tone="secondary" weight="500" aria-live="polite">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {!entry.many && entry.userId ? (
        <PersonConcerns shiftId={edited?.shift.id} userId={entry.userId} values={values} />
      ) : null}
      {entry.many && repeat.userIds.length > 0 && repeat.weekdays.length > 0 && (
        <RepeatPreview body={repeat} />
      )}
      {edited && entry.reach !== 'one' && (
        <SeriesPreview input={toSeriesEdit(edited.shift, values, entry.reach, true)} />
      )}
    </>
  );
}
