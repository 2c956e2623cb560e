import type { StatementLine } from '@timesheet/core/api/statements';
import { lineLabel, statementNumber } from '@timesheet/core/billing/words';
import { CSV_TYPE, csvFile, type CsvColumn } from '../../files/csv';
import type { Context } from '../../http/context';
import { streamed, type Download } from '../../http/download';
import { getStatement } from './read-statements';
import { WORDS } from './words';

export async function statementCsv(ctx: Context, id: string): Promise<Download> {
  const statement = await getStatement(ctx, id);
  const { language } = ctx.actor;
  const words = WORDS[language];
  const number = statementNumber(statement.number);
  const columns: CsvColumn<StatementLine>[] = [
    {
      title: words.statement,
      text: () => (statement.voidedAt ? `${number} (${words.void})` : number),
    },
    { title: words.client, text: () => statement.clientName },
    { title: words.orderReference, text: () => statement.orderReference },
    { title: words.from, text: () => statement.from },
    { title: words.to, text: () => statement.to },
    { title: words.person, text: (line) => line.personName },
    { title: words.site, text: (line) => line.siteName },
    { title: words.mission, text: (line) => line.missionTitle },
    { title: words.item, text: (line) => lineLabel(line, language) },
    { title: words.minutes, figure: (line) => line.minutes },
    { title: words.rate, figure: (line) => line.rate },
    { title: words.amount, figure: (line) => line.amount },
    { title: words.currency, text: () => statement.currency },
  ];
  return {
    name: `${number}.csv`,
    type: CSV_TYPE,
    body: streamed(ctx, () => csvFile(columns, [statement.lines], language)),
  };
}
