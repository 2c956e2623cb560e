import { gapsOf, type Duty } from './duties';
import { checkMeals } from './meals';
import type { RuleSet } from './rule-set';
import type { LabourWarning } from './warning';
import type { Terms } from './work';

function breakDue({ minutes }: Duty, { breaks, breakDueOnReaching }: RuleSet): number {
  const due = breaks.filter(({ afterMin }) =>
    breakDueOnReaching ? minutes >= afterMin : minutes > afterMin,
  );
  return due.at(-1)?.breakMin ?? 0;
}

function checkDuty(duty: Duty, previous: Duty | undefined, rules: RuleSet): LabourWarning[] {
  const warnings: LabourWarning[] = [];
  const warn = (
    code: LabourWarning['code'],
    actualMin: number,
    limitMin: number,
    on = duty.last,
  ): void => {
    warnings.push({ code, date: duty.date, workId: on.work.id, actualMin, limitMin });
  };
  const { minDailyRestMin, maxContinuousMin, maxDailyMin } = rules;

  const restMin = previous ? duty.start - previous.end : Infinity;
  if (minDailyRestMin !== null && restMin < minDailyRestMin) {
    warn('daily_rest', restMin, minDailyRestMin, duty.first);
  }

  const breaks = gapsOf(duty).filter(({ minutes }) => minutes >= rules.shortestBreakMin);
  const breakMin = breaks.reduce((sum, { minutes }) => sum + minutes, 0);
  const dueMin = breakDue(duty, rules);
  if (breakMin < dueMin) warn('break', breakMin, dueMin);

  const stops = [...breaks.map(({ workedBefore }) => workedBefore), duty.minutes];
  const longestRun = Math.max(...stops.map((stop, index) => stop - (stops[index - 1] ?? 0)));
  if (maxContinuousMin !== null && longestRun > maxContinuousMin) {
    warn('continuous_work', longestRun, maxContinuousMin);
  }

  if (maxDailyMin !== null && duty.minutes > maxDailyMin)
    warn('daily_max', duty.minutes, maxDailyMin);
  return warnings;
}

export function checkDays(duties: readonly Duty[], terms: Terms): LabourWarning[] {
  return duties.flatMap((duty, index) => [
    ...checkDuty(duty, duties[index - 1], terms.rules),
    ...checkMeals(duty, terms),
  ]);
}
