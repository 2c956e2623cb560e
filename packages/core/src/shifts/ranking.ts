import type { Candidate } from '../api/staffing';
import { covers, type DateRange } from '../time/dates';
import { absenceMinutes } from './absences';
import type { Profile } from './concerns';

/** From this many recent shifts, a person knows the site. */
const REGULAR_FROM = 5;

/** The contract minutes in `week` that approved absences and jobs other than `jobId` leave. */
export function getContractLeftMin(
  person: Profile & { contractMin: number | null },
  week: DateRange,
  jobId: string,
): number | null {
  if (person.contractMin === null) return null;
  const used = [
    ...person.jobs
      .filter(({ id, workDate }) => id !== jobId && covers(week, workDate))
      .map(({ workedMin }) => workedMin),
    ...person.absences
      .filter(({ status }) => status === 'approved')
      .map((absence) => absenceMinutes(absence, week)),
  ];
  return used.reduce((left, minutes) => left - minutes, person.contractMin);
}

function ranksOf(
  { concerns, isOffice, leftMin, siteShifts, cost }: Candidate,
  plannedMin: number,
): number[] {
  const contractRank = leftMin === null ? 1 : leftMin >= plannedMin ? 0 : 1 + plannedMin - leftMin;
  return [
    Number(concerns.some(({ kind }) => kind === 'absent')),
    concerns.length,
    // Office staff are a last resort, unless they do work shifts here.
    Number(isOffice && siteShifts === 0),
    contractRank,
    Number(siteShifts < REGULAR_FROM) + Number(siteShifts === 0),
    Number(cost ?? Number.MAX_SAFE_INTEGER),
    -(leftMin ?? 0),
  ];
}

function compareRanks(a: number[], b: number[]): number {
  const index = a.findIndex((rank, position) => rank !== b[position]);
  return index === -1 ? 0 : (a[index] ?? 0) - (b[index] ?? 0);
}

/** Fewest concerns first, then room in the contract, then knowing the site, then the lowest cost. */
export function rankCandidates<Person extends Candidate>(
  people: Person[],
  plannedMin: number,
): Person[] {
  return people
    .map((person) => ({ person, ranks: ranksOf(person, plannedMin) }))
    .sort((a, b) => compareRanks(a.ranks, b.ranks))
    .map(({ person }) => person);
}
