import { ApiError, notFound } from '@timesheet/core/api/error';
import {
  MAX_XERO_INVOICES,
  type Statement,
  type StatementLine,
  type XeroOptions,
} from '@timesheet/core/api/statements';
import { lineLabel, statementNumber } from '@timesheet/core/billing/words';
import { createFormat } from '@timesheet/core/format';
import { addDays, type LocalDate } from '@timesheet/core/time/dates';
import { sql } from 'kysely';
import { CSV_TYPE, csvHeader, csvRows, type CsvColumn } from '../../files/csv';
import type { Context } from '../../http/context';
import { streamed, type Download } from '../../http/download';
import { listStatements, readLines } from './read-statements';

type Row = Statement & StatementLine;

const blank = (...titles: string[]): CsvColumn<Row>[] =>
  titles.map((title) => ({ title, text: () => '' }));

/** Xero's sales invoice template. Decimal hours would not multiply out, so each line is one item. */
function xeroColumns({ actor, company }: Context, options: XeroOptions): CsvColumn<Row>[] {
  const format = createFormat(actor.language, company, company.timeZone);
  const spell = (date: LocalDate): string => {
    const [year, month, day] = date.split('-');
    return (options.dateOrder === 'mdy' ? [month, day, year] : [day, month, year]).join('/');
  };
  const describe = (row: Row): string => {
    const what = [row.personName, row.siteName, row.missionTitle, lineLabel(row, actor.language)];
    const time = format.duration(Math.abs(row.minutes));
    return `${what.filter(Boolean).join(' - ')} (${spell(row.from)} - ${spell(row.to)}): ${time} h x ${row.rate}`;
  };
  return [
    { title: '*ContactName', text: (row) => row.clientName },
    ...blank('EmailAddress', 'POAddressLine1', 'POAddressLine2', 'POAddressLine3'),
    ...blank('POAddressLine4', 'POCity', 'PORegion', 'POPostalCode', 'POCountry'),
    { title: '*InvoiceNumber', text: (row) => statementNumber(row.number) },
    { title: 'Reference', text: (row) => row.orderReference },
    { title: '*InvoiceDate', text: (row) => spell(row.issuedOn) },
    { title: '*DueDate', text: (row) => spell(addDays(row.issuedOn, options.dueDays)) },
    ...blank('Total', 'InventoryItemCode'),
    { title: '*Description', text: describe },
    { title: '*Quantity', figure: () => 1 },
    { title: '*UnitAmount', figure: (row) => row.amount },
    ...blank('Discount'),
    { title: '*AccountCode', text: () => options.accountCode },
    { title: '*TaxType', text: () => options.taxType },
    ...blank('TaxAmount', 'TrackingName1', 'TrackingOption1', 'TrackingName2', 'TrackingOption2'),
    { title: 'Currency', text: (row) => row.currency },
    ...blank('BrandingTheme'),
  ];
}

export async function xeroCsv(ctx: Context, options: XeroOptions): Promise<Download> {
  const { firstNumber, lastNumber } = options;
  const inForce = sql<boolean>`number BETWEEN ${firstNumber} AND ${lastNumber} AND voided_at IS NULL`;
  const { items, nextCursor } = await listStatements(ctx, inForce, { limit: MAX_XERO_INVOICES });
  if (items.length === 0) notFound('firstNumber');
  if (nextCursor)
    throw new ApiError('too_many_invoices', {
      field: 'lastNumber',
      values: { max: MAX_XERO_INVOICES },
    });

  const columns = xeroColumns(ctx, options);
  return {
    name: `xero-${firstNumber}-${lastNumber}.csv`,
    type: CSV_TYPE,
    body: streamed(ctx, async function* (db) {
      yield csvHeader(columns);
      for (const statement of items.toReversed()) {
        const lines = await readLines(db, statement.id);
        yield csvRows(
          columns,
          lines.map((line) => ({ ...statement, ...line })),
        );
      }
    }),
  };
}
