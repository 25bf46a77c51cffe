import initSqlJs from 'sql.js';
import { SqlJsDriver } from '../dev/standIns/SqlJsDriver';

// .ci/run sets SQLITE_LIBRARY to SQLite 3.9.2, the version of Android 7.
const sqlEngine = process.env.SQLITE_LIBRARY
  ? Promise.resolve({
      Database: require('./AndroidSqliteDatabase').AndroidSqliteDatabase,
    })
  : initSqlJs();

export function createTestSqlDriver() {
  return new SqlJsDriver(sqlEngine);
}
