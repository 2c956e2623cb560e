import { open } from '@op-engineering/op-sqlite';
import type { DeviceStore } from '../store';
import { createSqlStore } from './sql-store';

export function openStore(): DeviceStore {
  return createSqlStore(open({ name: 'timesheet.sqlite' }));
}
