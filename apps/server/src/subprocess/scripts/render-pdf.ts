import { createRequire } from 'node:module';
import { json } from 'node:stream/consumers';
import pdfMake from 'pdfmake';
import type { TFontDictionary } from 'pdfmake/interfaces';
import type { PdfInput } from '../../files/pdf';

const RULE_COLOR = '#DDE0E7';

const fonts = createRequire(import.meta.url)('pdfmake/fonts/Roboto') as TFontDictionary;
pdfMake.setFonts(fonts);
pdfMake.setUrlAccessPolicy(() => false);
pdfMake.setLocalAccessPolicy((path) => Object.values(fonts.Roboto ?? {}).includes(path));
pdfMake.setTableLayouts({
  ruled: {
    hLineWidth: (lineIndex) => (lineIndex === 0 ? 0 : 0.5),
    vLineWidth: () => 0,
    hLineColor: () => RULE_COLOR,
    paddingTop: () => 3.5,
    paddingBottom: () => 3.5,
  },
});

const input = (await json(process.stdin)) as PdfInput;
const { text, sideMargin } = input.footer;
const pdf = pdfMake.createPdf({
  ...input.definition,
  footer: (pageNumber, pageCount) => ({
    columns: [text, { text: `${pageNumber} / ${pageCount}`, alignment: 'right', width: 60 }],
    style: 'muted',
    fontSize: 7.5,
    margin: [sideMargin, 12, sideMargin, 0],
  }),
});
process.stdout.write(await pdf.getBuffer());
