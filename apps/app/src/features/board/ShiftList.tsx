import { unique } from '@timesheet/core/lists';
import { placeOf } from '@timesheet/core/shifts/place';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Button, IconButton } from '../../ui/Button';
import { Chip, Dot } from '../../ui/Chip';
import { DataTable } from '../../ui/DataTable';
import { Row, Stack } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useAbsenceName } from '../absences/text';
import { useConcernText } from '../schedule/concern-text';
import { shiftHue } from '../schedule/shift-look';
import { Attention } from './Attention';
import { useShownBudget } from './budget-text';
import { NoShifts } from './NoShifts';
import type { BoardBodyProps } from './props';
import { useBoardText } from './text';
import type { Tile } from './tiles';

function TileRow({
  tile,
  showsDate,
  onPress,
}: {
  tile: Tile;
  showsDate: boolean;
  onPress?: () => void;
}): ReactElement {
  const t = useBoardText();
  const format = useFormat();
  const theme = useTheme();
  const describe = useConcernText();
  const { shift, person, site, missionTitle, concerns } = tile;
  const times = format.timeRange(shift.start, shift.end, site.timeZone);
  const details = (
    <Stack gap="xs">
      <Text variant="caption" tone="secondary" tabular>
        {[showsDate && format.date(shift.workDate, 'day'), times, format.hours(shift.plannedMin)]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Row>
        <Dot shape="square" color={shiftHue(theme, shift).border} />
        <Text variant="caption" tone="muted">
          {placeOf({ missionTitle, siteName: site.name })}
        </Text>
      </Row>
      <Row wrap gap="xs">
        {shift.state !== 'published' && <Chip label={t(shift.state)} />}
        {shift.state === 'published' && person?.unseen && (
          <Chip icon={EyeOff} label={t('only_unseen')} />
        )}
        {unique(concerns.map((concern) => describe(concern).label)).map((label) => (
          <Chip key={label} tone="warning" icon={TriangleAlert} label={label} />
        ))}
      </Row>
    </Stack>
  );
  return <ListRow title={person?.name ?? t('openShift')} subtitle={details} onPress={onPress} />;
}

/** Warnings, requests, and who is away on the dates shown. */
function Notes({ model, actions }: Required<BoardBodyProps>): ReactNode {
  const nameOf = useAbsenceName();
  const budget = useShownBudget(model);
  const { gutter, space } = useTheme();
  const { from, to } = model.view.shown;
  return (
    <View style={{ flex: 1 }}>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ alignItems: 'center', gap: space.sm, paddingHorizontal: gutter }}
      >
        <Attention model={model} actions={actions} />
        {budget && (
          <Chip icon={Wallet} tone={budget.isOver ? 'warning' : 'neutral'} label={budget.words} />
        )}
        {model.rows.flatMap(({ person, absences }) =>
          absences
            .filter((absence) => absence.from <= to && absence.to >= from)
            .map((absence) => (
              <Chip
                key={absence.id}
                icon={TreePalm}
                label={`${person?.name} · ${nameOf(absence)}`}
              />
            )),
        )}
      </ScrollView>
    </View>
  );
}

/** The board on a phone: the same shifts and the same actions, as a list. */
export function ShiftList({ model, actions }: BoardBodyProps): ReactNode {
  const t = useBoardText();
  const format = useFormat();
  const { gutter, space } = useTheme();
  const [keys, setKeys] = useState<Set<string> | null>(null);
  const { view, drawn } = model;
  const bySite = view.by === 'sites';
  const tiles = bySite ? model.rows.flatMap((row) => row.tiles) : drawn;
  const chosen = drawn.flatMap(({ shift }) => (keys?.has(shift.id) ? shift : []));
  const labelOf = ({ shift, person, site }: Tile): string =>
    `${person?.name ?? t('openShift')}, ${format.dateTime(shift.start, site.timeZone)}`;
  const renderRow = (tile: Tile): ReactElement => (
    <TileRow
      tile={tile}
      showsDate={bySite && view.unit !== 'day'}
      onPress={actions && !keys ? () => actions.open({ kind: 'edit', tile }) : undefined}
    />
  );
  const finish = (action: () => void) => (): void => {
    action();
    setKeys(null);
  };

  return (
    <>
      {actions && (
        <Row
          gap={keys ? 'sm' : 'none'}
          style={{
            paddingLeft: keys ? gutter : 0,
            paddingRight: gutter,
            paddingVertical: space.xs,
          }}
        >
          {keys ? (
            <>
              <Button
                grow
                label={t('moveOrCopy')}
                disabled={chosen.length === 0}
                onPress={finish(() => actions.open({ kind: 'move', shifts: chosen }))}
              />
              <IconButton
                icon={Trash2}
                label={t('delete')}
                disabled={chosen.length === 0}
                onPress={finish(() => actions.remove(chosen))}
              />
            </>
          ) : (
            <Notes model={model} actions={actions} />
          )}
          {(keys !== null || tiles.length > 0) && (
            <IconButton
              variant="ghost"
              icon={keys ? X : ListChecks}
              label={t(keys ? 'done' : 'select')}
              onPress={() => setKeys(keys ? null : new Set())}
            />
          )}
        </Row>
      )}
      {tiles.length === 0 ? (
        <NoShifts model={model} actions={actions} />
      ) : (
        <DataTable
          label={t('title')}
          columns={[{ title: t('title'), render: renderRow }]}
          rows={tiles}
          keyOf={({ shift }) => shift.id}
          renderRow={renderRow}
          groupOf={
            bySite || view.unit !== 'day'
              ? ({ shift, site }) => ({
                  title: bySite ? site.name : format.date(shift.workDate, 'long'),
                })
              : undefined
          }
          selection={keys ? { keys, onChange: setKeys, labelOf } : undefined}
        />
      )}
    </>
  );
}
