import type { Caller, World } from './world';

// Spelled out here, and not taken from core, so that a slip in the route table cannot pass.
export const CALLERS = ['admin', 'manager', 'payroll', 'employee', 'client', 'kiosk'] as const;
export type CallerRole = (typeof CALLERS)[number];

export const EVERYONE: CallerRole[] = ['admin', 'manager', 'payroll', 'employee', 'client'];
export const STAFF: CallerRole[] = ['admin', 'manager', 'payroll', 'employee'];
export const OFFICE: CallerRole[] = ['admin', 'manager', 'payroll'];
export const PLANNERS: CallerRole[] = ['admin', 'manager'];
export const PAYROLL: CallerRole[] = ['admin', 'payroll'];
export const ADMIN: CallerRole[] = ['admin'];

/** For an id that the device makes up. It is the same in both companies, so it belongs to neither. */
export const NEW_ID = '00000000-0000-4000-8000-000000000001';

export interface Input {
  params?: object;
  query?: object;
  body?: object;
}

export interface AccessCase {
  /** Those who are served. Every other role must get 403. */
  roles: CallerRole[] | 'anyone';
  /** A request that succeeds, naming every id that the route takes. It may depend on who asks. */
  input?: Input | ((me: Caller) => Input);
  /** Served roles for whom this very request is refused all the same, with the problem. */
  refusals?: Partial<Record<CallerRole, string>>;
  /** The outsiders who may rightly reach these records. */
  sharedWith?: (keyof World['outsiders'])[];
  /** For a route that skips an id out of scope instead of refusing: whether the answer shows that. */
  skipped?: (answer, id: string) => boolean;
  servesDeactivated?: true;
}

/**
 * The default export of each file in cases/. It gets a company of its own, adds the records that
 * its routes need, and lists the routes as `'METHOD /path'`. The requests under test are rolled
 * back, so one record can serve them all.
 */
export type Cases = (world: World) => Promise<Record<string, AccessCase>>;
