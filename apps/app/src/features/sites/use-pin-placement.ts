import { useMutation } from '@tanstack/react-query';
import { siteRoutes } from '@timesheet/core/api/sites';
import type { Position } from '@timesheet/core/sites/distance';
import { printPosition } from '@timesheet/core/sites/parse-position';
import { useRef } from 'react';
import { useApi } from '../../api/use-api';
import { usePlatform } from '../../platform/platform';
import type { SiteForm } from './site-form';

type Outcome = 'placed' | 'approximate' | 'noMatch' | 'noFix';

interface PinPlacement {
  /** Moves the pin to the typed address. */
  findAddress: () => void;
  /** The same, but leaves alone a pin that a person placed. */
  followAddress: () => void;
  locateMe: () => void;
  placeByHand: (position: Position) => void;
  outcome: Outcome | undefined;
  isBusy: boolean;
  error: Error | null;
}

export function usePinPlacement(form: SiteForm): PinPlacement {
  const call = useApi();
  const { location } = usePlatform();
  const found = useRef({ address: '', position: '' });
  const place = (position: Position): void =>
    form.setValue('position', printPosition(position), { shouldDirty: true, shouldValidate: true });

  async function lookUp(): Promise<Outcome> {
    const { address, position: before } = form.getValues();
    if (address.trim() === '') return 'noMatch';
    found.current.address = address;
    const { match } = await call(siteRoutes.geocode, { query: { address } });
    if (!match) return 'noMatch';
    if (form.getValues('position') !== before) return 'placed';
    place(match);
    found.current.position = printPosition(match);
    return match.approximate ? 'approximate' : 'placed';
  }

  async function locate(): Promise<Outcome> {
    const fix = await location.locate();
    if (fix) place(fix);
    return fix ? 'placed' : 'noFix';
  }

  const search = useMutation({
    networkMode: 'always',
    mutationFn: (find: () => Promise<Outcome>) => find(),
  });
  return {
    findAddress: () => search.mutate(lookUp),
    followAddress: () => {
      const { address, position } = form.getValues();
      const isOurs = position === '' || position === found.current.position;
      if (isOurs && address !== found.current.address) search.mutate(lookUp);
    },
    locateMe: () => search.mutate(locate),
    placeByHand: (position) => {
      search.reset();
      place(position);
    },
    outcome: search.data,
    isBusy: search.isPending,
    error: search.error,
  };
}
