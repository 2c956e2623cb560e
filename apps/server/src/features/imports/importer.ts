import type { Counts, Review } from '@timesheet/core/api/imports';
import type { Reading, Row } from '@timesheet/core/imports/reading';
import type { Table } from '@timesheet/core/imports/table';
import type { Language } from '@timesheet/core/languages';
import type { LocalDate } from '@timesheet/core/time/dates';
import type { Context } from '../../http/context';

export interface Source {
  table: Table;
  rows: Row[];
  reading: Reading;
  language: Language;
  today: LocalDate;
  confirm: boolean;
}

/** Plans the rows and, if they are sound, writes them by the functions that the forms use. */
export type Importer = (
  ctx: Context,
  source: Source,
) => Promise<Counts & Pick<Review, 'preview' | 'dates'>>;
