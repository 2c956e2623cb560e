import type { ReactNode } from 'react';
import { ThemeContext, THEMES, useTheme } from '../../../ui/theme';
import type { BoardBodyProps } from '../props';
import { ShiftList } from '../ShiftList';

/** A tablet has the phone's list: the grid is built on a browser's drag and drop and its keyboard. */
export function BoardGrid(props: BoardBodyProps): ReactNode {
  return (
    <ThemeContext value={THEMES[useTheme().scheme].phone}>
      <ShiftList {...props} />
    </ThemeContext>
  );
}
