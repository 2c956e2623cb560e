export const ROLES = ['admin', 'manager', 'payroll', 'employee', 'client'] as const;
export type Role = (typeof ROLES)[number];

/** A request comes from a person or from a paired kiosk. */
export type ActorRole = Role | 'kiosk';

export const ADMINS = ['admin'] as const;
/** Everyone who works for the company, and so can clock. */
export const STAFF = ['admin', 'manager', 'payroll', 'employee'] as const;
export const PLANNERS = ['admin', 'manager'] as const;
export const VALIDATORS = ['admin', 'manager', 'client'] as const;
export const PAYROLL = ['admin', 'payroll'] as const;
/** The roles that may see rates and amounts. */
export const OFFICE = ['admin', 'manager', 'payroll'] as const;

export function hasRole(actor: { role: ActorRole }, roles: readonly ActorRole[]): boolean {
  return roles.includes(actor.role);
}
