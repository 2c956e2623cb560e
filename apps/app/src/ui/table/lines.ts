import type { ReactElement, ReactNode } from 'react';

export interface Column<Item> {
  title: string;
  /** Words and numbers are set in the table's type; anything else is drawn as it is. */
  render: (item: Item) => ReactNode;
  /** A fixed width. Without one the column shares what is left, in proportion to `flex`. */
  width?: number;
  flex?: number;
  align?: 'left' | 'right';
  /** Keeps the title for screen readers alone, as over a column of buttons. */
  hideTitle?: boolean;
  hideOnPhone?: boolean;
  /** The column's cell in the last row, such as a total. */
  footer?: ReactNode;
}

export interface Group {
  title: string;
  detail?: string;
}

export interface Selection<Item> {
  keys: ReadonlySet<string>;
  onChange: (keys: Set<string>) => void;
  /** Names a row's checkbox. */
  labelOf: (item: Item) => string;
}

export interface TableProps<Item> {
  label: string;
  columns: readonly Column<Item>[];
  rows: readonly Item[];
  keyOf: (item: Item) => string;
  onRowPress?: (item: Item) => void;
  /** The row whose details are open. */
  activeKey?: string | null;
  selection?: Selection<Item>;
  /** A header is drawn wherever the title changes, so rows come sorted by group. */
  groupOf?: (item: Item) => Group;
  /** A row on a phone, as a `Card` of its own. */
  renderCard?: (item: Item) => ReactElement;
  /** A row on a phone, as a `ListRow`. With neither, a card is made from the columns. */
  renderRow?: (item: Item) => ReactElement;
  onEndReached?: () => void;
  /** Draws every row and leaves scrolling to the page, for a short table inside a card. */
  inline?: boolean;
}

export interface ItemLine<Item> {
  key: string;
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

export type Line<Item> = ItemLine<Item> | { key: string; group: Group };

/** The rows with their groups' headers between them, as one flat list. */
export function linesOf<Item>({ rows, keyOf, groupOf }: TableProps<Item>): Line<Item>[] {
  const groups = rows.map((item) => groupOf?.(item));
  const startsRun = (index: number): boolean =>
    index === 0 || index === rows.length || groups[index]?.title !== groups[index - 1]?.title;
  return rows.flatMap((item, index): Line<Item>[] => {
    const line = {
      key: keyOf(item),
      item,
      isFirst: startsRun(index),
      isLast: startsRun(index + 1),
    };
    const group = groups[index];
    return group && line.isFirst ? [{ key: `above ${line.key}`, group }, line] : [line];
  });
}
