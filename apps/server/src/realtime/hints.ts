import type { Topic } from '@timesheet/core/api/topics';
import {
  ADMINS,
  OFFICE,
  PAYROLL,
  PLANNERS,
  ROLES,
  STAFF,
  type ActorRole,
} from '@timesheet/core/roles';

/** Who may see a change: the people named, and the topic's roles at the sites named. */
export interface Audience {
  userIds?: readonly string[];
  /** Left out for a change that belongs to no site; client users then hear nothing. */
  siteIds?: readonly string[];
  /** Replaces the topic's usual roles. */
  roles?: readonly ActorRole[];
}

export interface Hint extends Audience {
  companyId: string;
  topic: Topic;
}

const WITH_CLIENTS = [...OFFICE, 'client'] as const;

const USUAL_ROLES: Record<Topic, readonly ActorRole[]> = {
  absences: OFFICE,
  account: [],
  clients: OFFICE,
  company: ROLES,
  entries: WITH_CLIENTS,
  kiosks: ADMINS,
  messages: [],
  missions: OFFICE,
  notices: [],
  payPeriods: PAYROLL,
  people: OFFICE,
  rates: OFFICE,
  segments: OFFICE,
  shifts: WITH_CLIENTS,
  sites: ROLES,
  skills: PLANNERS,
  statements: OFFICE,
  vacancies: STAFF,
};

export function rolesOf(hint: Hint): readonly ActorRole[] {
  return hint.roles ?? USUAL_ROLES[hint.topic];
}

export function reachesSitesOf(
  hint: Hint,
  viewer: { role: ActorRole; siteIds: string[] | null },
): boolean {
  if (!hint.siteIds) return viewer.role !== 'client' || hint.topic === 'company';
  return hint.siteIds.some((siteId) => viewer.siteIds?.includes(siteId) ?? true);
}
