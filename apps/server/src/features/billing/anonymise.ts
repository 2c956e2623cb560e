import type { Db } from '../../db/transaction';

/** The one change that an issued statement allows. It takes a system connection. */
export async function anonymiseInStatements(
  systemDb: Db,
  { companyId, id, name }: { companyId: string; id: string; name: string },
): Promise<void> {
  await systemDb
    .updateTable('statementLines')
    .set({ personName: name })
    .where('companyId', '=', companyId)
    .where('userId', '=', id)
    .execute();
  await systemDb
    .updateTable('statementCharges')
    .set({ validatorName: name })
    .where('companyId', '=', companyId)
    .where('validatorId', '=', id)
    .execute();
}
