import { json } from 'node:stream/consumers';
import writeExcelFile, { type Sheet } from 'write-excel-file/node';

const sheets = (await json(process.stdin)) as Sheet<Buffer>[];
const workbook = writeExcelFile(sheets, { fontFamily: 'Calibri', fontSize: 11 });
process.stdout.write(await workbook.toBuffer());
