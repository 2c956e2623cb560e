import type { PunchType } from '@timesheet/core/clock/actions';
import type { Standing } from '@timesheet/core/clock/crew';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useSession } from '../../session/session';
import { Row, Stack } from '../../ui/Layout';
import { Menu } from '../../ui/Menu';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { CheckMark } from '../../ui/Toggles';
import { Touchable } from '../../ui/Touchable';
import { Situation } from '../clock/Situation';
import { useClockText } from '../clock/text';
import { usePunchButtons } from '../clock/use-punch-buttons';
import { useCrewText } from './text';

interface CrewRowProps {
  standing: Standing;
  isTicked: boolean;
  onTick: (isTicked: boolean) => void;
  onPunch: (type: PunchType) => void;
  onSetEnd: () => void;
}

export function CrewRow({
  standing,
  isTicked,
  onTick,
  onPunch,
  onSetEnd,
}: CrewRowProps): ReactNode {
  const styles = useStyles();
  const t = useCrewText();
  const clockText = useClockText();
  const { person, status, entry } = standing;
  const { name } = person;
  const isSelf = useSession().user.id === person.id;
  const punches = usePunchButtons(status).map(({ label, icon, type }) => ({
    label,
    icon,
    onPress: () => onPunch(type),
  }));
  const setEnd = entry && { label: clockText('setEnd'), icon: Pencil, onPress: onSetEnd };

  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        flush
        role="checkbox"
        aria-checked={isTicked}
        onPress={() => onTick(!isTicked)}
        style={styles.person}
      >
        <CheckMark checked={isTicked} />
        <Stack gap="none" grow>
          <Text weight="600" numberOfLines={2}>
            {isSelf ? t('you', { name }) : name}
          </Text>
          <Situation standing={standing} />
        </Stack>
      </Touchable>
      <Menu
        iconOnly
        icon={Ellipsis}
        variant="ghost"
        label={t('onlyFor', { name })}
        items={status === 'forgotten' ? [setEnd] : [...punches, setEnd]}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { paddingRight: space.sm },
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
}));
