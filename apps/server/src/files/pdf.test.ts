import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { sourceScripts } from '../../../../dev/source-scripts';
import { pdfText } from '../../../../test/support/pdf';
import { createPdfBody, pdfTable } from './pdf';

test('a long table repeats its header and numbers its pages', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => `Row ${index}`);
  const writeBody = createPdfBody({
    companyName: 'Acme',
    title: 'Rota',
    subtitle: 'January',
    language: 'en',
    content: [pdfTable([{ title: 'Person', cell: (row) => row }], rows)],
  });
  const sink = new PassThrough();
  const [bytes] = await Promise.all([buffer(sink), writeBody(sink, { scripts: sourceScripts })]);
  expect(await pdfText({ bytes })).toMatch(/Person Row 0 .* 1 \/ 2 Person .* Row 59 .* 2 \/ 2/);
});
