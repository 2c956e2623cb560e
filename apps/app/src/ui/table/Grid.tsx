import { type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { Text, TextOrView } from '../Text';
import { makeStyles } from '../theme';
import { Checkbox } from '../Toggles';
import { Touchable } from '../Touchable';
import { useKitText } from '../words';
import { linesOf, type Column, type Line, type TableProps } from './lines';
import { GroupTitle, RowCheckbox } from './parts';

const MIN_SHARE_WIDTH = 72;

interface CellsProps<Item> {
  table: TableProps<Item>;
  role?: 'cell' | 'columnheader';
  checkbox?: ReactNode;
  children: (column: Column<Item>) => ReactNode;
}

function Cells<Item>({ table, role = 'cell', checkbox, children }: CellsProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <>
      {table.selection && (
        <View role={role} style={styles.checkCell}>
          {checkbox}
        </View>
      )}
      {table.columns.map((column, index) => {
        const { width, flex = 1, align } = column;
        return (
          <View
            key={index}
            role={role}
            style={[styles.cell, width ? { width } : { flex }, align === 'right' && styles.right]}
          >
            {children(column)}
          </View>
        );
      })}
    </>
  );
}

function HeaderRow<Item>({ table }: { table: TableProps<Item> }): ReactNode {
  const styles = useStyles();
  const t = useKitText();
  const { selection, rows, keyOf } = table;
  const count = rows.filter((item) => selection?.keys.has(keyOf(item))).length;
  const selectAll = (
    <Checkbox
      hideLabel
      label={t('selectAll')}
      checked={count > 0 && (count === rows.length || 'mixed')}
      onChange={(all) => selection?.onChange(new Set(all ? rows.map(keyOf) : []))}
    />
  );
  return (
    <View role="row" style={[styles.row, table.inline && styles.tinted]}>
      <Cells table={table} role="columnheader" checkbox={selectAll}>
        {({ title, align, hideTitle }) => (
          <Text variant="label" tone="muted" align={align} style={hideTitle && styles.unseen}>
            {title}
          </Text>
        )}
      </Cells>
    </View>
  );
}

/** Keeps in sight a row that the keyboard has moved to. Only a browser's views can scroll themselves. */
function reveal(row: View | null): void {
  (row as Partial<Element> | null)?.scrollIntoView?.({ block: 'nearest' });
}

function BodyRow<Item>({
  table,
  line,
}: {
  table: TableProps<Item>;
  line: Line<Item>;
}): ReactElement {
  const styles = useStyles();
  if ('group' in line) {
    return (
      <View role="row" style={[styles.row, styles.tinted, styles.group]}>
        <View role="cell" style={styles.cell}>
          <GroupTitle {...line.group} />
        </View>
      </View>
    );
  }
  const { selection, onRowPress, activeKey } = table;
  const isActive = line.key === activeKey;
  const style = [
    styles.row,
    (isActive || selection?.keys.has(line.key)) && styles.selected,
    isActive && styles.active,
  ];
  const cells = (
    <Cells table={table} checkbox={selection && <RowCheckbox selection={selection} line={line} />}>
      {({ render, align }) => (
        <TextOrView tabular={align === 'right'} align={align} numberOfLines={2}>
          {render(line.item)}
        </TextOrView>
      )}
    </Cells>
  );
  return onRowPress ? (
    <Touchable
      role="row"
      aria-current={isActive}
      ref={isActive ? reveal : undefined}
      onPress={() => onRowPress(line.item)}
      style={style}
      hoverStyle={!isActive && styles.tinted}
    >
      {cells}
    </Touchable>
  ) : (
    <View role="row" style={style}>
      {cells}
    </View>
  );
}

/** The desktop table. `FlatList` keeps rows in reading order, which a recycling list does not. */
export function Grid<Item>(table: TableProps<Item>): ReactNode {
  const styles = useStyles();
  const { label, columns, inline, onEndReached } = table;
  const lines = linesOf(table);
  const minWidth = columns.reduce(
    (sum, { width, flex = 1 }) => sum + (width ?? flex * MIN_SHARE_WIDTH),
    0,
  );
  return (
    <ScrollView
      horizontal
      style={inline ? styles.inline : styles.fill}
      contentContainerStyle={{ width: '100%', minWidth }}
    >
      <View role="table" aria-label={label} style={styles.fill}>
        <HeaderRow table={table} />
        {inline ? (
          <View role="rowgroup" tabIndex={0}>
            {lines.map((line) => (
              <BodyRow key={line.key} table={table} line={line} />
            ))}
          </View>
        ) : (
          <FlatList
            role="rowgroup"
            tabIndex={0}
            data={lines}
            renderItem={({ item }) => <BodyRow table={table} line={item} />}
            initialNumToRender={30}
            maxToRenderPerBatch={30}
            windowSize={5}
            onEndReached={onEndReached}
            onEndReachedThreshold={1}
          />
        )}
        {columns.some((column) => column.footer !== undefined) && (
          <View role="row" style={[styles.row, styles.tinted, styles.footer]}>
            <Cells table={table}>
              {({ footer, align }) => (
                <TextOrView variant="strong" tabular align={align}>
                  {footer}
                </TextOrView>
              )}
            </Cells>
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ color, space, size }) => ({
  fill: { flex: 1 },
  inline: { flexGrow: 0, marginBottom: -1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderColor: color.border.subtle,
  },
  tinted: { backgroundColor: color.surface.subtle },
  group: { minHeight: size.control },
  selected: { backgroundColor: color.surface.selected },
  active: { boxShadow: `inset 2px 0 0 ${color.brand.solid}` },
  footer: { minHeight: size.large, borderTopWidth: 1, borderTopColor: color.border.default },
  cell: { paddingHorizontal: space.sm, paddingVertical: 6, justifyContent: 'center' },
  right: { alignItems: 'flex-end' },
  checkCell: { width: size.control, alignItems: 'flex-end' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
}));
