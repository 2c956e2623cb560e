import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Row, Stack } from '../Layout';
import { Fact, ListRow } from '../ListRow';
import { TextOrView } from '../Text';
import { makeStyles } from '../theme';
import { linesOf, type Column, type Line, type TableProps } from './lines';
import { GroupTitle, RowCheckbox } from './parts';

interface ColumnsProps<Item> {
  columns: readonly Column<Item>[];
  cellOf: (column: Column<Item>) => ReactNode;
  onPress?: () => void;
}

/** The first column is the title, and each of the others is a line under it. */
function Columns<Item>({ columns, cellOf, onPress }: ColumnsProps<Item>): ReactNode {
  const [first, ...others] = columns.filter((column) => !column.hideOnPhone);
  return (
    <View>
      <ListRow title={first && cellOf(first)} onPress={onPress} />
      <Stack gap="xs" style={useStyles().facts}>
        {others.map((column, index) => {
          const cell = cellOf(column);
          if (!cell && cell !== 0) return null;
          return column.hideTitle ? (
            <TextOrView key={index}>{cell}</TextOrView>
          ) : (
            <Fact key={index} label={column.title}>
              {cell}
            </Fact>
          );
        })}
      </Stack>
    </View>
  );
}

function CardLine<Item>({
  table,
  line,
}: {
  table: TableProps<Item>;
  line: Line<Item>;
}): ReactElement {
  const styles = useStyles();
  const { columns, renderCard, renderRow, onRowPress, selection, inline } = table;
  if ('group' in line) {
    return (
      <View style={[styles.group, inline && styles.inset]}>
        <GroupTitle {...line.group} />
      </View>
    );
  }
  const { item, isFirst, isLast } = line;
  const ownCard = [styles.spaced, inline && styles.inset];
  const joined = inline
    ? !isFirst && styles.ruled
    : [styles.joined, isFirst && styles.first, isLast && styles.last];
  return (
    <Row gap="none" style={renderCard ? ownCard : joined}>
      {selection && <RowCheckbox selection={selection} line={line} />}
      <Stack grow>
        {(renderCard ?? renderRow)?.(item) ?? (
          <Columns
            columns={columns}
            cellOf={({ render }) => render(item)}
            onPress={onRowPress && (() => onRowPress(item))}
          />
        )}
      </Stack>
    </Row>
  );
}

/** The table on a phone. */
export function Cards<Item>(table: TableProps<Item>): ReactNode {
  const styles = useStyles();
  const { columns, inline, onEndReached } = table;
  const lines = linesOf(table);
  const hasTotals = columns.some((column) => column.footer !== undefined);
  const totals = <Columns columns={columns} cellOf={({ footer }) => footer} />;
  if (inline) {
    return (
      <View>
        {lines.map((line) => (
          <CardLine key={line.key} table={table} line={line} />
        ))}
        {hasTotals && <View style={[styles.ruled, styles.totals]}>{totals}</View>}
      </View>
    );
  }
  return (
    <FlashList
      data={lines}
      keyExtractor={(line) => line.key}
      getItemType={(line) => ('group' in line ? 'group' : 'item')}
      renderItem={({ item }) => <CardLine table={table} line={item} />}
      ListFooterComponent={hasTotals ? <Card flush>{totals}</Card> : null}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.inset}
    />
  );
}

const useStyles = makeStyles(({ color, space, radius, gutter }) => ({
  inset: { paddingHorizontal: gutter },
  group: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  spaced: { paddingBottom: space.md },
  ruled: { borderTopWidth: 1, borderColor: color.border.subtle },
  joined: {
    overflow: 'hidden',
    backgroundColor: color.surface.base,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: color.border.default,
    borderTopColor: color.border.subtle,
  },
  first: {
    borderTopColor: color.border.default,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: space.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  facts: { marginTop: -space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
  totals: { backgroundColor: color.surface.subtle },
}));
