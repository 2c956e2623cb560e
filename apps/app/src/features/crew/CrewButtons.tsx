import type { PunchType } from '@timesheet/core/clock/actions';
import { concernedBy, crewStatus, type Standing } from '@timesheet/core/clock/crew';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { BigButton } from '../clock/BigButton';
import { PunchConfirmation } from '../clock/PunchConfirmation';
import { usePunchButtons, usePunchFace } from '../clock/use-punch-buttons';
import { useCrewText } from './text';

const SECONDARY_TYPES = ['clock_in', 'end_break', 'clock_out'] as const;

interface CrewButtonsProps {
  ticked: Standing[];
  isGuarded: boolean;
  onPunch: (type: PunchType, people: Standing[]) => void;
}

export function CrewButtons({ ticked, isGuarded, onPunch }: CrewButtonsProps): ReactNode {
  const t = useCrewText();
  const getFace = usePunchFace();
  const mainButtons = usePunchButtons(crewStatus(ticked));
  // At a handover one crew leaves as another arrives, and the smaller one needs a button too.
  const secondaryTypes = SECONDARY_TYPES.filter(
    (type) =>
      concernedBy(type, ticked).length > 0 && !mainButtons.some((button) => button.type === type),
  );

  return (
    <>
      {ticked.length === 0 && (
        <Text tone="muted" align="center">
          {t('nobody')}
        </Text>
      )}
      {secondaryTypes.map((type) => {
        const people = concernedBy(type, ticked);
        const { label, icon } = getFace(type);
        return (
          <Button
            key={type}
            grow={false}
            size="control"
            icon={icon}
            label={`${label} · ${t('people', { count: people.length })}`}
            disabled={isGuarded}
            onPress={() => onPunch(type, people)}
          />
        );
      })}
      <Row gap="md" align="stretch">
        {mainButtons.map(({ type, ...face }, index) => {
          const people = concernedBy(type, ticked);
          return (
            <BigButton
              key={index}
              {...face}
              muted={people.length === 0}
              hint={t('people', { count: people.length })}
              disabled={isGuarded || people.length === 0}
              onPress={() => onPunch(type, people)}
            />
          );
        })}
        <PunchConfirmation />
      </Row>
    </>
  );
}
