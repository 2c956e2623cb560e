import { databaseUrl, ensureDatabase, withDatabaseName } from '../../../dev/database';
import { ensureWebBuild } from '../../../dev/web-build';

export default async function setUp() {
  await ensureDatabase(withDatabaseName(databaseUrl(), 'postgres'));
  ensureWebBuild();
}
