import type { Database } from '../interfaces/Database';

/** Entry `n` upgrades format version `n` to `n + 1`. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      is_draft INTEGER NOT NULL,
      is_unreadable INTEGER NOT NULL DEFAULT 0,
      applied_seq INTEGER NOT NULL,
      thumbnail TEXT NOT NULL,
      data TEXT NOT NULL
    )`,
    `CREATE TABLE tracks (
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      id TEXT NOT NULL,
      position INTEGER NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (project_id, id)
    )`,
    `CREATE TABLE clips (
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      id TEXT NOT NULL,
      track_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (project_id, id)
    )`,
    `CREATE TABLE note_maps (
      project_id TEXT NOT NULL,
      clip_id TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (project_id, clip_id),
      FOREIGN KEY (project_id, clip_id) REFERENCES clips ON DELETE CASCADE
    )`,
    `CREATE TABLE assets (
      id TEXT PRIMARY KEY,
      file_uri TEXT NOT NULL,
      data TEXT NOT NULL
    )`,
    `CREATE TABLE project_assets (
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      asset_id TEXT NOT NULL REFERENCES assets,
      PRIMARY KEY (project_id, asset_id)
    )`,
    'CREATE INDEX project_assets_by_asset ON project_assets (asset_id)',
    `CREATE TABLE history_entries (
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      seq INTEGER NOT NULL,
      label TEXT NOT NULL,
      patch TEXT NOT NULL,
      inverse TEXT NOT NULL,
      PRIMARY KEY (project_id, seq)
    )`,
    `CREATE TABLE jobs (
      project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      kind TEXT NOT NULL,
      status TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (project_id, kind)
    )`,
    `CREATE TABLE feedback_messages (
      id TEXT PRIMARY KEY,
      created_at INTEGER NOT NULL,
      text TEXT NOT NULL,
      log TEXT
    )`,
  ],
];

/** Configures the connection and applies each missing migration in its own transaction. */
export async function prepareDatabase(database: Database): Promise<void> {
  await database.executeQuery('PRAGMA journal_mode = WAL');
  await database.executeQuery('PRAGMA foreign_keys = ON');
  const [{ user_version: storedVersion }] = await database.executeQuery<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(`Database format ${storedVersion} is newer than format ${MIGRATIONS.length}`);
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    const statements = [...MIGRATIONS[version], `PRAGMA user_version = ${version + 1}`];
    await database.executeTransaction(statements.map(sql => ({ sql })));
  }
}
