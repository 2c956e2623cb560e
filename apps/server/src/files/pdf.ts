import { createRequire } from 'node:module';
import type { Language } from '@timesheet/core/languages';
import type * as PdfMake from 'pdfmake';
import type { Content, CustomTableLayout, TableCell, TFontDictionary } from 'pdfmake/interfaces';

export const PDF_TYPE = 'application/pdf';

const INK = '#141927';
const MUTED = '#60687B';
const RULE = '#DDE0E7';
const TINT = '#F2F3F6';
const MARGIN = 36;

const RULED: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: () => RULE,
  paddingTop: () => 3.5,
  paddingBottom: () => 3.5,
};

/** Loaded on first use, since most processes never draw a page. It may read its fonts and nothing else. */
function loadPdfMake(): typeof PdfMake {
  const require = createRequire(import.meta.url);
  const pdfMake = require('pdfmake') as typeof PdfMake;
  const fonts = require('pdfmake/fonts/Roboto') as TFontDictionary;
  pdfMake.setFonts(fonts);
  pdfMake.setTableLayouts({ ruled: RULED });
  pdfMake.setUrlAccessPolicy(() => false);
  pdfMake.setLocalAccessPolicy((path) => Object.values(fonts.Roboto ?? {}).includes(path));
  return pdfMake;
}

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

/** French figures are grouped by a narrow space, which the font lacks. */
function withPlainSpaces(content: Content[]): Content[] {
  return JSON.parse(JSON.stringify(content).replaceAll('\u202f', '\u00a0')) as Content[];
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

export function renderPdf({
  companyName,
  title,
  subtitle,
  language,
  landscape,
  handOut,
  content,
}: PdfDocument): Promise<Buffer> {
  const heading: Content[] = [
    { text: companyName, style: 'muted', fontSize: 10 },
    { text: title, fontSize: 18, bold: true, margin: [0, 4, 0, 2] },
    { text: subtitle, style: 'muted', fontSize: 10, marginBottom: 14 },
  ];
  return loadPdfMake()
    .createPdf({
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
      content: [...(handOut ? [] : heading), ...withPlainSpaces(content)],
      footer: (page, pages) => ({
        columns: [
          `${title} · ${subtitle}`,
          { text: `${page} / ${pages}`, alignment: 'right', width: 60 },
        ],
        style: 'muted',
        fontSize: 7.5,
        margin: [MARGIN, 12, MARGIN, 0],
      }),
    })
    .getBuffer();
}
