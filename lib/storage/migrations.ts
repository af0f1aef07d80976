import { StorageError } from './errors';
import type { Sql } from './sql';
import { inTransaction } from './transaction';

/** Migration n takes `user_version` from n − 1 to n. Once released, one is never edited: add the next. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE readings (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    epochMs INTEGER NOT NULL,
    timestamp TEXT GENERATED ALWAYS AS (strftime('%Y-%m-%dT%H:%M:%fZ', epochMs / 1000.0, 'unixepoch')) VIRTUAL,
    offsetMinutes INTEGER NOT NULL,
    valueMgdl REAL NOT NULL,
    source TEXT NOT NULL
  );
  CREATE INDEX readingsByTime ON readings (epochMs, offsetMinutes);
  CREATE TABLE sources (name TEXT PRIMARY KEY) WITHOUT ROWID;
  CREATE TABLE skippedSamples (key TEXT PRIMARY KEY) WITHOUT ROWID;

  CREATE TABLE days (date TEXT PRIMARY KEY, usable INTEGER NOT NULL, slots TEXT NOT NULL);
  CREATE INDEX usableDays ON days (usable, date);

  CREATE TABLE scores (
    date TEXT PRIMARY KEY,
    score INTEGER,
    tir REAL NOT NULL,
    tbr REAL NOT NULL,
    cv REAL NOT NULL,
    coverage REAL NOT NULL,
    final INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE forecasts (
    date TEXT NOT NULL,
    "window" TEXT NOT NULL,
    p25 INTEGER NOT NULL,
    p75 INTEGER NOT NULL,
    tirEstimate REAL NOT NULL,
    spikeRisk TEXT NOT NULL,
    basisDays INTEGER NOT NULL,
    actualTir REAL,
    spikeDays INTEGER NOT NULL,
    lowDays INTEGER NOT NULL,
    dayType TEXT NOT NULL,
    afterwards INTEGER NOT NULL,
    PRIMARY KEY (date, "window")
  ) WITHOUT ROWID;

  CREATE TABLE reports (
    date TEXT PRIMARY KEY,
    headline TEXT NOT NULL,
    body TEXT NOT NULL,
    dayType TEXT NOT NULL,
    similarDays TEXT NOT NULL,
    generatedAt TEXT NOT NULL,
    settled INTEGER NOT NULL
  );

  CREATE TABLE insights (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    title TEXT NOT NULL,
    detail TEXT NOT NULL,
    "window" TEXT,
    effectSize REAL NOT NULL,
    priority INTEGER NOT NULL,
    firstSeen TEXT NOT NULL,
    state TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    subject TEXT NOT NULL,
    couldBeChance INTEGER NOT NULL,
    evidence TEXT NOT NULL,
    lastSeen TEXT NOT NULL,
    pinned INTEGER NOT NULL,
    dismissedOn TEXT
  );

  CREATE TABLE answers (
    date TEXT PRIMARY KEY,
    exercise INTEGER,
    alcohol INTEGER,
    illness INTEGER,
    stress INTEGER,
    lateMeal INTEGER,
    answeredAt TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE progress (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    seq INTEGER NOT NULL,
    asOf INTEGER,
    rules TEXT,
    staleFrom TEXT,
    staleTo TEXT,
    insightsAt INTEGER
  );
  `,
  `
  ALTER TABLE readings RENAME TO oldReadings;
  CREATE TABLE readings (
    epochMs INTEGER NOT NULL,
    valueMgdl NUMERIC NOT NULL,
    id TEXT NOT NULL UNIQUE,
    timestamp TEXT GENERATED ALWAYS AS (replace(datetime(epochMs / 1000.0, 'unixepoch', 'subsec'), ' ', 'T') || 'Z') VIRTUAL,
    offsetMinutes INTEGER NOT NULL,
    source TEXT NOT NULL,
    manual INTEGER NOT NULL,
    PRIMARY KEY (epochMs, valueMgdl, id)
  ) WITHOUT ROWID;
  -- An offset of 0 gives way to the one that the phone's zone had at the time.
  INSERT INTO readings (epochMs, valueMgdl, id, source, manual, offsetMinutes)
    SELECT epochMs, valueMgdl, id, source, 0,
      iif(offsetMinutes = 0, (unixepoch(epochMs / 1000, 'unixepoch', 'localtime') - epochMs / 1000) / 60, offsetMinutes)
    FROM oldReadings ORDER BY epochMs;
  DROP TABLE oldReadings;

  ALTER TABLE sources RENAME name TO id;
  ALTER TABLE sources ADD ownName TEXT;
  CREATE TABLE verdicts (
    utcDay INTEGER NOT NULL,
    source TEXT NOT NULL,
    verdict TEXT NOT NULL,
    readings INTEGER NOT NULL,
    PRIMARY KEY (utcDay, source, verdict)
  ) WITHOUT ROWID;
  CREATE TABLE present (id INTEGER PRIMARY KEY CHECK (id = 1), lately TEXT NOT NULL, notices TEXT NOT NULL);

  CREATE TABLE leftOutDays (date TEXT PRIMARY KEY) WITHOUT ROWID;

  ALTER TABLE reports DROP settled;
  -- Format 1 took a forecast made during its window for one made in advance.
  UPDATE forecasts SET afterwards = 1;

  CREATE TABLE stale (
    what TEXT NOT NULL,
    first INTEGER NOT NULL,
    last INTEGER NOT NULL,
    PRIMARY KEY (what, first, last)
  ) WITHOUT ROWID;
  INSERT INTO stale SELECT value, 0, 999999 FROM json_each('["slots", "outcomes", "forecasts", "insights"]');

  -- With no progress, the next sync reads the last 30 days again, and so learns which samples are manual.
  DROP TABLE progress;
  CREATE TABLE progress (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastSyncAt INTEGER,
    readTo INTEGER,
    unread TEXT NOT NULL,
    accessLost INTEGER NOT NULL,
    analysedAt INTEGER,
    analysedOn TEXT,
    insightsAt INTEGER
  );
  `,
];

export async function upgradeFormat(sql: Sql, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const [{ user_version: version }] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  if (version > migrations.length) throw new StorageError('newer');
  for (let next = version + 1; next <= migrations.length; next++) {
    await inTransaction(sql, () => sql.exec(`${migrations[next - 1]}; PRAGMA user_version = ${next}`));
  }
}
