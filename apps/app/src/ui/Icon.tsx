import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toneColor, type TextTone } from './Text';
import { useTheme, type Tone } from './theme';

/** A default import from `lucide-react-native/icons/NAME`. */
export type IconType = LucideIcon;

interface IconProps {
  icon: IconType;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Icons are decoration: the word beside them, or their button's label, carries the meaning. */
export function Icon({ icon: Glyph, size, tone = 'secondary', color }: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size ?? theme.size.icon} color={color ?? toneColor(theme, tone)} />
    </View>
  );
}

/** An icon on a tinted disc, to lead a line of a list. */
export function IconBadge({ icon, tone }: { icon: IconType; tone: Tone }): ReactNode {
  const { color, radius, isPhone } = useTheme();
  return (
    <View
      style={{
        padding: isPhone ? 9 : 7,
        borderRadius: radius.pill,
        backgroundColor: color[tone].soft,
      }}
    >
      <Icon icon={icon} tone={tone} size={isPhone ? 18 : 14} />
    </View>
  );
}
