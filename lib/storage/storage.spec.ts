import { copyFileSync, mkdtempSync, readdirSync, rmSync, writeFileSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { memoryKeyValues, nodeSqlFile } from '@/scripts/support/nodeStorage';
import { at, DAY, feed, sampleAt, TODAY } from '@/tests/support/fixtures';
import { importedAt, inspectableApp } from '@/tests/support/stored';
import { createStorage } from './createStorage';
import { upgradeFormat, MIGRATIONS } from './migrations';

const NOW = at(TODAY, 12);

let folder;
let path;
beforeEach(() => void (path = join((folder = mkdtempSync(join(tmpdir(), 'storage-'))), 'glucose.db')));
afterEach(() => rmSync(folder, { recursive: true }));

describe('migrations', () => {
  const versionOf = async (sql) => (await sql.all('PRAGMA user_version'))[0].user_version;

  it('run in order, once each, keeping what is stored', async () => {
    const sql = await nodeSqlFile().open();
    const steps = ['CREATE TABLE a (x); INSERT INTO a VALUES (1)', 'ALTER TABLE a ADD y DEFAULT 2'];
    await upgradeFormat(sql, steps.slice(0, 1));
    await upgradeFormat(sql, steps);
    await upgradeFormat(sql, steps);
    expect([await versionOf(sql), await sql.all('SELECT * FROM a')]).toEqual([2, [{ x: 1, y: 2 }]]);
  });

  it('leave no trace of one that fails', async () => {
    const sql = await nodeSqlFile().open();
    await expect(upgradeFormat(sql, ['CREATE TABLE a (x)', 'DROP TABLE a; NONSENSE'])).rejects.toThrow();
    expect([await versionOf(sql), await sql.all('SELECT * FROM a')]).toEqual([1, []]);
  });

  it('refuse data from a newer version', async () => {
    const sql = await nodeSqlFile().open();
    await upgradeFormat(sql, [...MIGRATIONS, 'SELECT 1']);
    await expect(upgradeFormat(sql)).rejects.toMatchObject({ failure: 'newer' });
  });
});

// Release 1.0.0 wrote these files in Chicago, from a bridge that stamps +00:00 and, yesterday, a second app at 58.
describe('what format 1 stored', () => {
  const KEPT = [
    'SELECT id, timestamp, valueMgdl, source FROM readings ORDER BY id',
    'SELECT * FROM answers',
    "SELECT date, headline, body, dayType, similarDays, generatedAt FROM reports WHERE date < '2026-06-10'",
    'SELECT id, type, "window", firstSeen, pinned, dismissedOn FROM insights WHERE pinned OR dismissedOn ORDER BY id',
  ];

  it('is all still there, and its figures follow today’s rules', async () => {
    process.env.TZ = 'America/Chicago';
    copyFileSync('tests/formats/1/glucose.db', path);
    const old = await nodeSqlFile(path).open();
    const before = await Promise.all(KEPT.map((query) => old.all(query)));
    expect(before.map(({ length }) => length)).toEqual([1107, 3, 2, 3]);
    expect(await old.all("SELECT score FROM scores WHERE date = '2026-06-09'")).toEqual([{ score: 100 }]);
    await old.close();

    const text = readFileSync('tests/formats/1/settings.json', 'utf8');
    const app = await inspectableApp([], { path, items: new Map([['settings', text]]) });
    await app.syncAt(at(TODAY, 9));
    expect(await Promise.all(KEPT.map((query) => app.query(query)))).toEqual(before);
    const { lastSyncAt, accessLost, ...settings } = JSON.parse(text);
    expect(app.storage.settings.current()).toMatchObject(settings);
    expect(await app.query('SELECT DISTINCT offsetMinutes FROM readings')).toEqual([{ offsetMinutes: -300 }]);
    expect(await app.scoreOn(TODAY - 1)).toMatchObject({ tbr: 1, score: 15 });
    const { history, reports } = await app.snapshot();
    expect([history.windowsOn(TODAY - 3).dinner.tally.inRange, reports.at(-1).date]).toEqual([0, TODAY]);
  });
});

describe('records', () => {
  it.each([
    ['readings', 'id timestamp valueMgdl source'],
    ['reports', 'date headline body dayType similarDays generatedAt'],
    ['forecasts', 'date window p25 p75 tirEstimate spikeRisk basisDays actualTir'],
    ['insights', 'id type title detail window effectSize priority firstSeen state createdAt'],
    ['scores', 'date score tir tbr cv coverage final'],
    ['answers', 'date exercise alcohol illness stress lateMeal answeredAt'],
  ])('%s bear the specification’s field names', async (table, fields) => {
    const columns = await (await importedAt([], NOW)).query(`PRAGMA table_xinfo(${table})`);
    expect(columns.map(({ name }) => name)).toEqual(expect.arrayContaining(fields.split(' ')));
  });

  it('keep another app’s text as text, and give the time in UTC', async () => {
    const text = `'); DROP TABLE readings; -- "\\ 🙂`;
    const app = await importedAt(
      [sampleAt(NOW, 92.5, { id: text, source: text, timestamp: '2026-06-10T11:59:58.123+01:00' })],
      NOW,
    );
    expect(await app.query('SELECT id, source, timestamp, valueMgdl FROM readings')).toEqual([
      { id: text, source: text, timestamp: '2026-06-10T10:59:58.123Z', valueMgdl: 92.5 },
    ]);
  });

  it('are all there when the file is opened again', async () => {
    const first = await inspectableApp(feed(NOW - 9 * DAY, NOW), { path });
    await first.syncAt(NOW);
    const second = await inspectableApp([], { path });
    second.setTime(NOW);
    expect((await second.snapshot()).forecasts).toHaveLength(10);
    expect(await second.figures()).toBe(await first.figures());
  });
});

describe('failures', () => {
  it('names a full disk, loses nothing, and goes on once there is room', async () => {
    const samples = feed(NOW - 9 * DAY, NOW + 9 * DAY);
    const app = await importedAt(samples, NOW);
    const before = await app.figures();
    await app.query('PRAGMA max_page_count = 1');
    await expect(app.syncAt(NOW + 9 * DAY)).rejects.toMatchObject({ failure: 'full' });
    expect(await app.figures()).toBe(before);
    await app.query('PRAGMA max_page_count = 100000');
    await app.syncAt(NOW + 9 * DAY);
    expect(await app.figures()).toBe(await (await importedAt(samples, NOW + 9 * DAY)).figures());
  });

  it('leaves an unreadable file alone until told to erase it', async () => {
    const damage = 'not a database '.repeat(100);
    writeFileSync(path, damage);
    const storage = createStorage(nodeSqlFile(path), memoryKeyValues());
    const count = () => storage.read(({ readings }) => readings.countSkipped());
    await expect(count()).rejects.toMatchObject({ failure: 'unreadable' });
    expect(readFileSync(path, 'utf8')).toBe(damage);
    await storage.erase();
    expect(readdirSync(folder)).toEqual([]);
    expect(await count()).toBe(0);
  });
});
