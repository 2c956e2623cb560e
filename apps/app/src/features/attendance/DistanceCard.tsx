import type { Entry } from '@timesheet/core/api/entries';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useFormat } from '../../i18n/format';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { useFlagText } from '../entries/flag-text';
import { useEntriesText } from '../entries/text';
import { useDecisionText } from './decision-text';

const RADIUS = 26;
const CENTRE = RADIUS + 2;
/** To scale up to here: a punch in another town would leave the drawing. */
const FURTHEST = 1.7 * RADIUS;

/** Where the punches were made, against the site's radius. */
export function DistanceCard({ entry }: { entry: Entry }): ReactNode {
  const styles = useStyles();
  const { color } = useTheme();
  const t = useDecisionText();
  const words = useEntriesText();
  const flagText = useFlagText();
  const format = useFormat();
  const { distanceM, radiusM } = entry;
  if (distanceM === null) return null;

  const isOff = entry.flags.includes('off_site');
  const tone = isOff ? 'warning' : 'neutral';
  const punchX = CENTRE + Math.min(FURTHEST, (RADIUS * distanceM) / radiusM);
  const punches = [
    { punch: words('clockIn'), metres: entry.inDistanceM },
    { punch: words('clockOut'), metres: entry.outDistanceM },
  ].filter(({ metres }) => metres !== null);

  return (
    <View style={[styles.card, isOff && { borderColor: color.warning.border }]}>
      <Row gap="xs" style={[styles.header, { backgroundColor: color[tone].soft }]}>
        <Icon icon={MapPin} size={14} tone={tone} />
        <Text grow variant="label" weight="600" tone={tone}>
          {isOff ? `${flagText('off_site')} ${format.distance(distanceM)}` : t('onSite')}
        </Text>
        <Text variant="caption" tone={tone}>
          {t('radius', { distance: format.distance(radiusM) })}
        </Text>
      </Row>
      <Row padding="sm">
        <Svg aria-hidden width={CENTRE + FURTHEST + 8} height={2 * CENTRE}>
          <Circle
            cx={CENTRE}
            cy={CENTRE}
            r={RADIUS}
            fill={color.surface.base}
            stroke={color.border.input}
            strokeDasharray="3 3"
          />
          <Line
            x1={CENTRE}
            y1={CENTRE}
            x2={punchX}
            y2={CENTRE}
            stroke={color[tone].text}
            strokeWidth={1.5}
          />
          <Circle cx={CENTRE} cy={CENTRE} r={3} fill={color.text.primary} />
          <Circle
            cx={punchX}
            cy={CENTRE}
            r={5}
            fill={isOff ? color.warning.solid : color.success.solid}
            stroke={color[tone].text}
          />
        </Svg>
        <Stack gap="xxs" grow>
          {punches.map(({ punch, metres }) => (
            <Text key={punch} variant="caption" tone="secondary">
              {t('punchPlace', { punch, distance: format.distance(metres) })}
            </Text>
          ))}
        </Stack>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ color, space }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 12,
    borderColor: color.border.default,
    backgroundColor: color.surface.subtle,
  },
  header: { paddingHorizontal: space.md, paddingVertical: 7 },
}));
