import { runTransaction, type SqlConnection } from './connection';

const CREATE_PLAN_TABLES = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    theme TEXT NOT NULL CHECK (theme IN ('LIGHT', 'DARK', 'SYSTEM')),
    onboardingSeen INTEGER NOT NULL CHECK (onboardingSeen IN (0, 1)),
    setupComplete INTEGER NOT NULL CHECK (setupComplete IN (0, 1))
  ) STRICT;
  INSERT INTO settings VALUES (1, 'SYSTEM', 0, 0);

  CREATE TABLE moves (
    id TEXT PRIMARY KEY,
    singleton INTEGER NOT NULL DEFAULT 1 UNIQUE CHECK (singleton = 1),
    movingDate TEXT NOT NULL CHECK (movingDate IS date(movingDate)),
    createdAt TEXT NOT NULL,
    focusFragileFirst INTEGER NOT NULL CHECK (focusFragileFirst IN (0, 1)),
    focusHeavyEarly INTEGER NOT NULL CHECK (focusHeavyEarly IN (0, 1)),
    focusEssentialsLast INTEGER NOT NULL CHECK (focusEssentialsLast IN (0, 1))
  ) STRICT;

  CREATE TABLE rooms (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    nameKey TEXT NOT NULL UNIQUE,
    sortOrder INTEGER NOT NULL UNIQUE,
    isPreset INTEGER NOT NULL CHECK (isPreset IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE items (
    id TEXT PRIMARY KEY,
    roomId TEXT NOT NULL REFERENCES rooms (id) DEFERRABLE INITIALLY DEFERRED,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    category TEXT NOT NULL CHECK (category IN ('FRAGILE', 'HEAVY', 'GENERAL')),
    priority TEXT NOT NULL CHECK (priority IN ('HIGH', 'MEDIUM', 'LOW')),
    quantity INTEGER NOT NULL CHECK (quantity BETWEEN 1 AND 999),
    note TEXT CHECK (length(note) BETWEEN 1 AND 200),
    packed INTEGER NOT NULL CHECK (packed = (packedAt IS NOT NULL)),
    packedAt TEXT,
    sortOrder INTEGER NOT NULL UNIQUE,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX itemsByRoom ON items (roomId);

  CREATE TABLE milestones (
    id TEXT PRIMARY KEY,
    key TEXT NOT NULL UNIQUE CHECK (key IN ('SORTING', 'FRAGILE', 'HEAVY', 'FINAL')),
    title TEXT NOT NULL,
    sortOrder INTEGER NOT NULL UNIQUE,
    done INTEGER NOT NULL CHECK (done = (doneAt IS NOT NULL)),
    doneAt TEXT
  ) STRICT;
`;

const ADD_BOXES = `
  CREATE TABLE boxes (
    id TEXT PRIMARY KEY,
    number INTEGER NOT NULL UNIQUE CHECK (number >= 1),
    roomId TEXT REFERENCES rooms (id) DEFERRABLE INITIALLY DEFERRED,
    label TEXT CHECK (length(label) BETWEEN 1 AND 30),
    isOpen INTEGER NOT NULL CHECK (isOpen = 0 OR (isOpen = 1 AND roomId IS NOT NULL)),
    openFirst INTEGER NOT NULL CHECK (openFirst IN (0, 1)),
    arrived INTEGER NOT NULL CHECK (arrived IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX openBoxByRoom ON boxes (roomId) WHERE isOpen;

  ALTER TABLE moves ADD COLUMN nextBoxNumber INTEGER NOT NULL DEFAULT 1 CHECK (nextBoxNumber >= 1);

  ALTER TABLE items ADD COLUMN boxId TEXT
    REFERENCES boxes (id) DEFERRABLE INITIALLY DEFERRED CHECK (boxId IS NULL OR packed);
  CREATE INDEX itemsByBox ON items (boxId);
`;

/** The entry at index N upgrades schema version N to N + 1. Released entries never change. */
const MIGRATIONS = [CREATE_PLAN_TABLES, ADD_BOXES];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {}

/** Throws `NewerSchemaError` for a database that a later app version wrote. */
export async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new NewerSchemaError(`user_version ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
  return version;
}

export async function runMigrations(connection: SqlConnection, fromVersion: number): Promise<void> {
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < fromVersion) continue;
    await runTransaction(connection, async () => {
      await connection.execAsync(sql);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
