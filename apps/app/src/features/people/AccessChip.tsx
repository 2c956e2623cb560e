import type { InviteState, Person } from '@timesheet/core/api/people';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import type { Tone } from '../../ui/theme';
import { usePeopleText } from './text';

const TONES: Record<InviteState | 'inactive', Tone> = {
  not_invited: 'neutral',
  invited: 'brand',
  expired: 'warning',
  joined: 'success',
  inactive: 'neutral',
};

export function AccessChip({ person }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const state = person.active ? person.inviteState : 'inactive';
  return state && <Chip tone={TONES[state]} label={t(state)} />;
}
