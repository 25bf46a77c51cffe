export function failCommits(sqlDriver) {
  sqlDriver.shouldFail = statement => statement === 'commit';
}

/** The rows of every table, by table name. */
export async function dumpDatabase(sqlDriver) {
  const tables = {};
  for (const [name] of await sqlDriver.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    tables[name] = await sqlDriver.execute(`SELECT * FROM ${name}`);
  }
  return tables;
}
