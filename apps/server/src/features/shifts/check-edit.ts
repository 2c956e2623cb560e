import { ApiError } from '@timesheet/core/api/error';
import type { PlanShift, ShiftEdit, ShiftValues } from '@timesheet/core/api/plan';
import type { Problem } from '@timesheet/core/problems/catalogue';
import { asPublished } from '@timesheet/core/shifts/edits';
import { checkShiftTimes } from '@timesheet/core/shifts/rules';
import type { Actor } from '../../http/context';
import { hasSite } from '../sites/scope';
import { findMissingReference, type References } from './references';

export interface Fault {
  problem: Problem;
  field?: string;
}

export function toError({ problem, field }: Fault): ApiError {
  return new ApiError(problem, { field });
}

/** A deactivated person, site or mission may stay on the shift as published, but not be given anew. */
export function checkValues(
  actor: Actor,
  values: ShiftValues,
  references: References,
  published: ShiftValues | null = null,
): Fault | null {
  const missingField = findMissingReference(actor, values, references);
  if (missingField) return { problem: 'not_found', field: missingField };

  const { userId, siteId, missionId } = values;
  const site = references.sites.get(siteId);
  const person = userId ? references.people.get(userId) : null;
  const mission = missionId ? references.missions.get(missionId) : null;
  if (person?.active === false && userId !== published?.userId) {
    return { problem: 'shift_person_inactive', field: 'userId' };
  }
  if (site?.active === false && siteId !== published?.siteId)
    return { problem: 'shift_site_inactive', field: 'siteId' };
  if (mission?.active === false && missionId !== published?.missionId) {
    return { problem: 'shift_mission_inactive', field: 'missionId' };
  }
  return checkShiftTimes(values);
}

export function checkEdit(
  actor: Actor,
  edit: ShiftEdit,
  before: PlanShift | null,
  references: References,
): Fault | null {
  if (before) {
    if (!hasSite(actor, (before.was ?? before).siteId)) return { problem: 'not_found' };
    if (!hasSite(actor, before.siteId)) return { problem: 'shift_moving_away' };
    if (edit.version !== before.version) return { problem: 'stale_version' };
    if (before.state === 'cancelled' && !edit.values) return { problem: 'wrong_status' };
  } else if (edit.version !== undefined || !edit.values) {
    return { problem: 'not_found' };
  }
  return edit.values && checkValues(actor, edit.values, references, asPublished(before));
}
