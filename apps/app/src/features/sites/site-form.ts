import { DEFAULT_RADIUS_M, NewSite, type Site } from '@timesheet/core/api/sites';
import { toPosition } from '@timesheet/core/sites/distance';
import { parsePosition, printPosition } from '@timesheet/core/sites/parse-position';
import * as v from 'valibot';
import type { SchemaForm } from '../../ui/form/use-schema-form';

/** The server's schema, with latitude and longitude as one field that takes a paste. */
export const SiteDraft = v.object({
  ...v.omit(NewSite, ['lat', 'lng']).entries,
  position: v.pipe(
    v.string(),
    v.check((typed) => typed.trim() === '' || parsePosition(typed) !== null, 'bad_position'),
    v.transform(parsePosition),
  ),
});
export type SiteDraft = v.InferInput<typeof SiteDraft>;
export type SiteValues = v.InferOutput<typeof SiteDraft>;
export type SiteForm = SchemaForm<SiteDraft, SiteValues>;

export function draftOf(site: Partial<Site>): SiteDraft {
  const {
    name = '',
    address = '',
    radiusM = DEFAULT_RADIUS_M,
    clientId = null,
    segmentId = null,
    timeZone,
  } = site;
  const pin = toPosition(site.lat, site.lng);
  return {
    name,
    address,
    radiusM,
    clientId,
    segmentId,
    timeZone,
    position: pin ? printPosition(pin) : '',
  };
}
