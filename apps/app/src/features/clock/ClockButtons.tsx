import type { PunchType } from '@timesheet/core/clock/actions';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { BigButton } from './BigButton';
import { PunchConfirmation } from './PunchConfirmation';
import type { Clock } from './use-clock';
import { usePunchButtons } from './use-punch-buttons';

interface ClockButtonsProps {
  clock: Clock;
  small?: boolean;
  /** More buttons for the same row. */
  children?: ReactNode;
}

export function ClockButtons({ clock, small, children }: ClockButtonsProps): ReactNode {
  const { status, suggested, isGuarded } = clock;
  const press = (type: PunchType): void =>
    type === 'clock_in' || type === 'arrive' ? clock.start(suggested) : clock.tap({ type });

  // Keyed by index, so that the keyboard's focus stays when Clock in becomes Break.
  return (
    <Row gap={small ? 'sm' : 'md'} align="stretch" wrap={small}>
      {usePunchButtons(status).map(({ type, alone, ...face }, index) => {
        const button = { ...face, disabled: isGuarded, onPress: () => press(type) };
        const hint = type === 'arrive' ? suggested?.siteName : undefined;
        return small ? (
          <Button key={index} {...button} grow variant={alone ? 'secondary' : face.variant} />
        ) : (
          <BigButton key={index} {...button} alone={alone} hint={hint} />
        );
      })}
      {children}
      {!small && <PunchConfirmation />}
    </Row>
  );
}
