import koffi from 'koffi';

const SQLITE_OK = 0;
const SQLITE_ROW = 100;
const SQLITE_DONE = 101;
const SQLITE_TEXT = 3;
const SQLITE_NULL = 5;
const SQLITE_TRANSIENT = -1;

const library = koffi.load(process.env.SQLITE_LIBRARY);
const sqlite = {
  open: library.func('int sqlite3_open(const char *, _Out_ void **)'),
  errmsg: library.func('const char *sqlite3_errmsg(void *)'),
  prepare: library.func(
    'int sqlite3_prepare_v2(void *, const char *, int, _Out_ void **, void *)',
  ),
  bindNull: library.func('int sqlite3_bind_null(void *, int)'),
  bindInt64: library.func('int sqlite3_bind_int64(void *, int, int64_t)'),
  bindDouble: library.func('int sqlite3_bind_double(void *, int, double)'),
  bindText: library.func(
    'int sqlite3_bind_text(void *, int, const char *, int, intptr_t)',
  ),
  step: library.func('int sqlite3_step(void *)'),
  columnCount: library.func('int sqlite3_column_count(void *)'),
  columnType: library.func('int sqlite3_column_type(void *, int)'),
  columnDouble: library.func('double sqlite3_column_double(void *, int)'),
  columnText: library.func('const char *sqlite3_column_text(void *, int)'),
  finalize: library.func('int sqlite3_finalize(void *)'),
};

/** On Android, only INSERT, UPDATE and DELETE bind typed values. Others bind text, with '' for null. */
function convertParameters(sql, parameters) {
  return /^\s*(insert|update|delete)\s/i.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
}

function bindParameter(statement, position, value) {
  if (value === null) {
    return sqlite.bindNull(statement, position);
  }
  if (typeof value === 'string') {
    return sqlite.bindText(statement, position, value, -1, SQLITE_TRANSIENT);
  }
  return Number.isInteger(value)
    ? sqlite.bindInt64(statement, position, value)
    : sqlite.bindDouble(statement, position, value);
}

function readRow(statement) {
  return Array.from({ length: sqlite.columnCount(statement) }, (_, index) => {
    switch (sqlite.columnType(statement, index)) {
      case SQLITE_NULL:
        return null;
      case SQLITE_TEXT:
        return sqlite.columnText(statement, index);
      default:
        return sqlite.columnDouble(statement, index);
    }
  });
}

/**
 * An in-memory database on the shared library at SQLITE_LIBRARY, with the `exec` method of
 * sql.js. It binds parameters as react-native-sqlite-storage does on Android.
 */
export class AndroidSqliteDatabase {
  constructor() {
    const output = [null];
    const resultCode = sqlite.open(':memory:', output);
    [this.connection] = output;
    this.checkResultCode(resultCode);
  }

  exec(sql, parameters = []) {
    const output = [null];
    this.checkResultCode(
      sqlite.prepare(this.connection, sql, -1, output, null),
    );
    const [statement] = output;
    try {
      convertParameters(sql, parameters).forEach((value, index) =>
        this.checkResultCode(bindParameter(statement, index + 1, value)),
      );
      const values = [];
      while (this.checkResultCode(sqlite.step(statement)) === SQLITE_ROW) {
        values.push(readRow(statement));
      }
      return [{ values }];
    } finally {
      sqlite.finalize(statement);
    }
  }

  checkResultCode(resultCode) {
    if (![SQLITE_OK, SQLITE_ROW, SQLITE_DONE].includes(resultCode)) {
      throw new Error(sqlite.errmsg(this.connection));
    }
    return resultCode;
  }
}
