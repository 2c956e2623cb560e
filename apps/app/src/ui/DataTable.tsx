import type { ReactNode } from 'react';
import { Button, ButtonSizeContext } from './Button';
import { Stack } from './Layout';
import { Cards } from './table/Cards';
import { Grid } from './table/Grid';
import type { Column, TableProps } from './table/lines';
import { useTheme } from './theme';
import { useKitText } from './words';

export type { Column };

interface DataTableProps<Item> extends Omit<TableProps<Item>, 'columns'> {
  /** Falsy columns are left out, so that `seesCost && {...}` works. */
  columns: readonly (Column<Item> | false | null | undefined)[];
  /** Gives an inline table a button that calls `onEndReached`. */
  hasMore?: boolean;
}

/** A real table on a desktop, cards or rows on a phone. It fills a `<Screen scroll={false}>`. */
export function DataTable<Item>({ columns, hasMore, ...rest }: DataTableProps<Item>): ReactNode {
  const { isPhone } = useTheme();
  const t = useKitText();
  const table = { ...rest, columns: columns.filter((column) => !!column) };
  return (
    <ButtonSizeContext value={isPhone ? 'control' : 'small'}>
      {isPhone ? <Cards {...table} /> : <Grid {...table} />}
      {table.inline && hasMore && (
        <Stack padding="xs">
          <Button variant="link" label={t('showMore')} onPress={table.onEndReached} />
        </Stack>
      )}
    </ButtonSizeContext>
  );
}
