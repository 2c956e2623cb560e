import { DIMENSIONS, type Dimension } from '@timesheet/core/api/dashboard';
import { useClientOptions } from '../clients/use-client-options';
import { useSegmentOptions } from '../segments/use-segment-options';

/** The dimensions to report by. Omits `client` and `segment` when the company has none. */
export function useDimensions(): Dimension[] {
  const isInUse = {
    person: true,
    site: true,
    client: useClientOptions({}).hasAny,
    segment: useSegmentOptions({}).hasAny,
  };
  return DIMENSIONS.filter((dimension) => isInUse[dimension]);
}
