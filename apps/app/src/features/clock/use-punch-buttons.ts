import type { PunchType } from '@timesheet/core/clock/actions';
import type { ClockState } from '@timesheet/core/clock/local-entry';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import type { BigButtonProps } from './BigButton';
import { useClockText } from './text';

const FACES = {
  clock_in: { word: 'clockIn', icon: LogIn },
  arrive: { word: 'arrive', icon: MapPin },
  start_break: { word: 'startBreak', icon: Coffee },
  end_break: { word: 'endBreak', icon: Play },
  clock_out: { word: 'clockOut', icon: LogOut },
} as const;

const OFFERS: Record<ClockState['status'], [PunchType, BigButtonProps['variant']][]> = {
  out: [['clock_in', 'primary']],
  forgotten: [['clock_in', 'primary']],
  working: [
    ['start_break', 'secondary'],
    ['clock_out', 'inverse'],
  ],
  on_break: [
    ['end_break', 'primary'],
    ['clock_out', 'secondary'],
  ],
  travelling: [
    ['arrive', 'primary'],
    ['clock_out', 'secondary'],
  ],
};

type PunchButton = Pick<BigButtonProps, 'label' | 'icon' | 'variant' | 'alone'> & {
  type: PunchType;
};

export function usePunchFace(): (type: PunchType) => Pick<BigButtonProps, 'label' | 'icon'> {
  const t = useClockText();
  return (type) => ({ label: t(FACES[type].word), icon: FACES[type].icon });
}

/** The punches that make sense next, the same on a phone, for a crew and at a kiosk. */
export function usePunchButtons(status: ClockState['status']): PunchButton[] {
  const faceOf = usePunchFace();
  const alone = OFFERS[status].length === 1;
  return OFFERS[status].map(([type, variant]) => ({ ...faceOf(type), type, variant, alone }));
}
