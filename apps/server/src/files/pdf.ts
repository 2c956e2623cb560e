import type { Language } from '@timesheet/core/languages';
import type { Content, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import type { Download } from '../http/download';

export const PDF_TYPE = 'application/pdf';

const INK = '#141927';
const MUTED = '#60687B';
const TINT = '#F2F3F6';
const MARGIN = 36;

export interface PdfColumn<Row> {
  title: string;
  cell: (row: Row) => Content;
  /** `'*'` shares the room that is left. By default a column fits its content. */
  width?: number | '*';
  align?: 'right';
  /** The column's cell in a last, bold row. */
  total?: string;
}

/** Its header repeats on every page. */
export function pdfTable<Row>(columns: readonly PdfColumn<Row>[], rows: readonly Row[]): Content {
  const line = (contentOf: (column: PdfColumn<Row>) => Content, style?: string): TableCell[] =>
    columns.map((column) => ({ stack: [contentOf(column)], alignment: column.align, style }));
  const body = [
    line(({ title }) => title, 'columnTitle'),
    ...rows.map((row) => line(({ cell }) => cell(row))),
  ];
  if (columns.some(({ total }) => total)) body.push(line(({ total = '' }) => total, 'total'));
  const widths = columns.map(({ width }) => width ?? 'auto');
  return { table: { headerRows: 1, dontBreakRows: true, widths, body }, layout: 'ruled' };
}

/** The input of `scripts/render-pdf.ts`. */
export interface PdfInput {
  definition: TDocumentDefinitions;
  footer: { text: string; sideMargin: number };
}

interface PdfDocument {
  companyName: string;
  title: string;
  subtitle: string;
  language: Language;
  landscape?: boolean;
  /** Leaves the heading out, for pages that go to different people. */
  handOut?: boolean;
  /** Plain data, which may use the styles `heading` and `muted`. */
  content: Content[];
}

/** Rendered after the request's transaction, so a queued file holds no database connection. */
export function createPdfBody({
  companyName,
  title,
  subtitle,
  language,
  landscape,
  handOut,
  content,
}: PdfDocument): Download['body'] {
  const heading: Content[] = [
    { text: companyName, style: 'muted', fontSize: 10 },
    { text: title, fontSize: 18, bold: true, margin: [0, 4, 0, 2] },
    { text: subtitle, style: 'muted', fontSize: 10, marginBottom: 14 },
  ];
  const input: PdfInput = {
    definition: {
      info: { title: `${title} · ${subtitle}`, author: companyName },
      language,
      pageOrientation: landscape ? 'landscape' : 'portrait',
      pageMargins: [MARGIN, MARGIN, MARGIN, MARGIN + 12],
      defaultStyle: { fontSize: 8.5, color: INK },
      styles: {
        heading: { fontSize: 11, bold: true, margin: [0, 16, 0, 6] },
        muted: { color: MUTED },
        columnTitle: { color: MUTED, bold: true, fontSize: 8, fillColor: TINT },
        total: { bold: true, fillColor: TINT },
      },
      content: [...(handOut ? [] : heading), ...content],
    },
    footer: { text: `${title} · ${subtitle}`, sideMargin: MARGIN },
  };
  // French figures are grouped by a narrow no-break space, which the font lacks.
  const json = JSON.stringify(input).replaceAll('\u202f', '\u00a0');
  return async (sink, { scripts }) => {
    sink.end(await scripts.run('render-pdf', json));
  };
}
