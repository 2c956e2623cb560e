import type { InviteState, Person } from '@timesheet/core/api/people';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { usePeopleText } from './text';

const TONES: Record<Exclude<InviteState, 'joined'> | 'inactive', Tone> = {
  not_invited: 'neutral',
  invited: 'brand',
  expired: 'warning',
  inactive: 'neutral',
};

/** Only the exceptions stand out. */
export function AccessChip({ person }: { person: Person }): ReactNode {
  const t = usePeopleText();
  const state = person.active ? person.inviteState : 'inactive';
  if (state === 'joined') return <Text tone="muted">{t(state)}</Text>;
  return <Chip tone={TONES[state]} label={t(state)} />;
}
