import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useFormat } from '../../i18n/format';
import { Button, IconButton } from '../../ui/Button';
import { DataTable } from '../../ui/DataTable';
import { Row } from '../../ui/Layout';
import { useTheme } from '../../ui/theme';
import { NoShifts } from './NoShifts';
import { PhoneNotes } from './PhoneNotes';
import type { BoardBodyProps } from './props';
import { useBoardText } from './text';
import { TileRow } from './TileRow';
import { compareTiles, type Tile } from './tiles';

/** The board on a phone: the same shifts and the same actions, as a list. */
export function ShiftList({ model, actions }: BoardBodyProps): ReactNode {
  const t = useBoardText();
  const format = useFormat();
  const { gutter, space } = useTheme();
  const [keys, setKeys] = useState<Set<string> | null>(null);
  const { view, drawn, rows } = model;
  const bySite = view.by === 'sites';
  const tiles = useMemo(
    () => (bySite ? rows.flatMap((row) => row.tiles) : [...drawn].sort(compareTiles)),
    [bySite, rows, drawn],
  );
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
            <PhoneNotes model={model} actions={actions} />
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
