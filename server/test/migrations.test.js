import { createDatabase } from './support/database.js';
import { runScript } from './support/processes.js';

let database;

const runMigrations = async (scriptName) => {
  const result = await runScript(scriptName, [], { DATABASE_URL: database.url });
  expect(result).toMatchObject({ exitCode: 0 });
};

const listTables = async () => {
  const rows = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname IN ('public', 'pgboss') ORDER BY 1",
  );
  return rows.map(({ tablename }) => tablename);
};

const undoAllMigrations = async () => {
  while ((await database.query('TABLE "SequelizeMeta"')).length > 0) {
    await runMigrations('migrate:undo');
  }
};

beforeEach(async () => {
  database = await createDatabase();
  await runMigrations('migrate');
});

afterEach(() => database.drop());

it('creates no company and no account', async () => {
  expect(await database.query('SELECT id FROM companies UNION SELECT uid FROM users')).toEqual([]);
});

it('goes down to an empty database and up again to the same tables', async () => {
  const tables = await listTables();

  await undoAllMigrations();
  expect(await listTables()).toEqual(['SequelizeMeta']);

  await runMigrations('migrate');
  expect(await listTables()).toEqual(tables);
});
