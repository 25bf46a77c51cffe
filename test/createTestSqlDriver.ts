import initSqlJs from 'sql.js';
import { SqlJsDriver } from '../dev/standIns/SqlJsDriver';

const sqlJs = initSqlJs();

export function createTestSqlDriver() {
  return new SqlJsDriver(sqlJs);
}
