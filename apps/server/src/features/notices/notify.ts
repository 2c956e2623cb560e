import type { NoticeContent } from '@timesheet/core/api/notices';
import { unique } from '@timesheet/core/lists';
import { sql } from 'kysely';
import { jsonb } from '../../db/expressions';
import type { CompanyContext } from '../../http/context';

interface NewNotice {
  userId: string;
  content: NoticeContent;
}

/** Leaves each person a notice in the app. Nobody is told of what they did themselves. */
export async function notify(
  { db, now, announce, actor }: CompanyContext & { actor?: { id: string } },
  notices: NewNotice[],
): Promise<void> {
  const toOthers = notices.filter(({ userId }) => userId !== actor?.id);
  if (toOthers.length === 0) return;
  await db
    .insertInto('notices')
    .columns(['sentAt', 'userId', 'content'])
    .expression(
      sql`SELECT ${now}::timestamptz, * FROM jsonb_to_recordset(${jsonb(toOthers)})
        AS ("userId" uuid, content jsonb)`,
    )
    .execute();
  announce('notices', { userIds: unique(toOthers.map(({ userId }) => userId)) });
}
