import { isExpected, type Standing } from '@timesheet/core/clock/crew';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Input } from '../../ui/Input';
import { Row, Stack } from '../../ui/Layout';
import { fold } from '../../ui/OptionList';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { STATUS_TONES } from '../clock/StatusChip';
import { useClockText } from '../clock/text';
import { useKioskText } from './text';

const MOST_TILES = 48;
const TILE_WIDTH = 280;

interface NameGridProps {
  standings: Standing[];
  onPick: (personId: string) => void;
}

/** The site's people, with those who are expected today first. */
export function NameGrid({ standings, onPick }: NameGridProps): ReactNode {
  const styles = useStyles();
  const t = useKioskText();
  const clockText = useClockText();
  const [search, setSearch] = useState('');
  const columns = Math.min(4, Math.max(1, Math.floor(useWindowDimensions().width / TILE_WIDTH)));
  const found = standings
    .filter(({ person }) => fold(person.name).includes(fold(search.trim())))
    .sort((a, b) => Number(isExpected(b)) - Number(isExpected(a)));

  return (
    <Stack>
      <Input
        role="searchbox"
        icon={Search}
        label={t('search')}
        placeholder={t('search')}
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      <Text variant="heading" level={2}>
        {t(found.length > 0 ? 'whoAreYou' : 'noMatch')}
      </Text>
      <Row wrap gap="none" align="stretch" style={styles.grid}>
        {found.slice(0, MOST_TILES).map(({ person, status }) => (
          <View key={person.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <Touchable onPress={() => onPick(person.id)} style={styles.tile}>
              <Avatar name={person.name} size={48} />
              <Stack gap="none" grow>
                <Text variant="strong" numberOfLines={2}>
                  {person.name}
                </Text>
                {status !== 'out' && (
                  <Text variant="label" tone={STATUS_TONES[status]}>
                    {clockText(status)}
                  </Text>
                )}
              </Stack>
            </Touchable>
          </View>
        ))}
      </Row>
      {found.length > MOST_TILES && (
        <Text tone="muted">{t('more', { count: found.length - MOST_TILES })}</Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ color, space, radius }) => ({
  grid: { margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: color.border.default,
    backgroundColor: color.surface.base,
  },
}));
