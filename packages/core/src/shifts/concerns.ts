import type { DayLimit } from '../api/availability';
import type { BoardAbsence } from '../api/board';
import type { HeldSkill, Skill } from '../api/skills';
import type { Concern } from '../api/staffing';
import { checkWorkingTime } from '../labour/check-working-time';
import type { LabourWarning } from '../labour/warning';
import type { Terms, Work } from '../labour/work';
import { addDays, covers, weekdayOf, type LocalDate } from '../time/dates';
import { addMinutes, overlaps, type Instant } from '../time/instants';
import { dateIn, spanAt } from '../time/zones';

/** A shift to be worked, as the working-time rules see it, and the skills that it takes. */
export interface Job extends Work {
  workDate: LocalDate;
  requires: Skill[];
}

/** What decides whether a person can take a job. */
export interface Profile {
  active: boolean;
  limits: DayLimit[];
  skills: HeldSkill[];
  absences: Required<BoardAbsence>[];
  /** Their plan at every site, for whole weeks and two days either side. */
  jobs: Job[];
  /** What they worked before that, for limits on the average week. */
  earlierWeeks: { date: LocalDate; minutes: number }[];
  terms: Terms;
}

function lastDateOf({ end, timeZone }: Job): LocalDate {
  return dateIn(addMinutes(end, -1), timeZone);
}

function absenceConcerns({ absences }: Profile, job: Job): Concern[] {
  const met = absences.filter(
    (absence) => covers(absence, job.workDate) || covers(absence, lastDateOf(job)),
  );
  if (met.length === 0) return [];
  return [{ kind: met.some(({ status }) => status === 'approved') ? 'absent' : 'leave_requested' }];
}

/** Hours may run past midnight. A day with no limit allows a night shift, unless the next day is off. */
function availabilityConcerns({ limits }: Profile, job: Job): Concern[] {
  if (limits.length === 0) return [];
  const limitOn = (date: LocalDate): DayLimit | undefined =>
    limits.find(({ weekday }) => weekday === weekdayOf(date));
  const fitsHoursOf = (date: LocalDate): boolean => {
    const hours = limitOn(date)?.hours;
    const window = hours && spanAt(date, hours.from, hours.to, job.timeZone);
    return !!window && window.start <= job.start && job.end <= window.end;
  };
  if (fitsHoursOf(job.workDate) || fitsHoursOf(addDays(job.workDate, -1))) return [];
  const nextDay = limitOn(lastDateOf(job));
  const limit = limitOn(job.workDate) ?? (nextDay?.hours === null ? nextDay : undefined);
  return limit ? [{ kind: 'unavailable', limit }] : [];
}

function skillConcerns({ skills }: Profile, { requires, workDate }: Job): Concern[] {
  return requires.flatMap(({ id, name }): Concern | [] => {
    const held = skills.find((skill) => skill.id === id);
    const isValid = held && (held.expiresOn ?? workDate) >= workDate;
    return isValid ? [] : { kind: 'skill', name, expiredOn: held?.expiresOn ?? null };
  });
}

/** Whether the person is free, available and qualified. */
export function fitConcerns(profile: Profile, job: Job): Concern[] {
  if (!profile.active) return [{ kind: 'deactivated' }];
  const clashes = profile.jobs.some((other) => other.id !== job.id && overlaps(other, job));
  return [
    ...(clashes ? [{ kind: 'busy' } as const] : []),
    ...absenceConcerns(profile, job),
    ...availabilityConcerns(profile, job),
    ...skillConcerns(profile, job),
  ];
}

export function isBusy(concerns: Concern[]): boolean {
  return concerns.some(({ kind }) => kind === 'busy');
}

type WorkingTimeConcern = Extract<Concern, { kind: 'working_time' }>;

const toConcern = (warning: LabourWarning): WorkingTimeConcern => ({
  kind: 'working_time',
  warning,
});

/** Everything against the person taking the job: the fit, and the limits that it breaks or worsens. */
export function concernsOfTaking(profile: Profile, job: Job): Concern[] {
  const fit = fitConcerns(profile, job);
  if (isBusy(fit)) return fit;
  const others = profile.jobs.filter(({ id }) => id !== job.id);
  const warningsOf = (jobs: Job[]): LabourWarning[] =>
    checkWorkingTime(jobs, profile.terms, profile.earlierWeeks);
  const keyOf = ({ code, date, actualMin }: LabourWarning): string =>
    `${code} ${date} ${actualMin}`;
  const known = new Set(warningsOf(others).map(keyOf));
  const caused = warningsOf([...others, job]).filter((warning) => !known.has(keyOf(warning)));
  return [...fit, ...caused.map(toConcern)];
}

/** The limits that the job breaks on its own, whatever else its person works. */
export function getInherentConcerns(job: Job, terms: Terms): WorkingTimeConcern[] {
  return checkWorkingTime([job], terms).map(toConcern);
}

/** A limit that the shift breaks for anyone, such as too short a break, was its planner's choice. */
export function mayClaim(profile: Profile, job: Job): boolean {
  if (fitConcerns(profile, job).length > 0) return false;
  const inherent = new Set(
    getInherentConcerns(job, profile.terms).map(({ warning }) => warning.code),
  );
  return concernsOfTaking(profile, job).every(
    (concern) => concern.kind === 'working_time' && inherent.has(concern.warning.code),
  );
}

/**
 * The concerns about each job that the person already has, by its id. Skills and availability are
 * known as of today, so they say nothing of a job that is over.
 */
export function concernsOfPlan(profile: Profile, now: Instant): Map<string, Concern[]> {
  const warnings = checkWorkingTime(profile.jobs, profile.terms, profile.earlierWeeks);
  return new Map(
    profile.jobs.map((job) => [
      job.id,
      [
        ...(job.end > now ? fitConcerns(profile, job) : absenceConcerns(profile, job)),
        ...warnings.filter(({ workId }) => workId === job.id).map(toConcern),
      ],
    ]),
  );
}
