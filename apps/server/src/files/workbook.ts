import type { Sheet } from 'write-excel-file/node';
import type { Download } from '../http/download';

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** `sheets` must be plain JSON: a cell's type follows from its value, and text is never a formula. */
export function createWorkbookBody(sheets: Sheet<Buffer>[]): Download['body'] {
  const json = JSON.stringify(sheets);
  return async (sink, { scripts }) => {
    sink.end(await scripts.run('render-workbook', json));
  };
}
