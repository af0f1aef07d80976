import { mkdtempSync, readdirSync, rmSync, writeFileSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { memoryKeyValues, nodeSqlFile } from '@/scripts/support/nodeStorage';
import { at, DAY, feed, sampleAt, TODAY } from '@/tests/support/fixtures';
import { importedAt, inspectableApp } from '@/tests/support/stored';
import { createStorage } from './createStorage';
import { migrate, MIGRATIONS } from './migrations';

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
    await migrate(sql, steps.slice(0, 1));
    await migrate(sql, steps);
    await migrate(sql, steps);
    expect([await versionOf(sql), await sql.all('SELECT * FROM a')]).toEqual([2, [{ x: 1, y: 2 }]]);
  });

  it('leave no trace of one that fails', async () => {
    const sql = await nodeSqlFile().open();
    await expect(migrate(sql, ['CREATE TABLE a (x)', 'DROP TABLE a; NONSENSE'])).rejects.toThrow();
    expect([await versionOf(sql), await sql.all('SELECT * FROM a')]).toEqual([1, []]);
  });

  it('refuse data from a newer version', async () => {
    const sql = await nodeSqlFile().open();
    await migrate(sql, [...MIGRATIONS, 'SELECT 1']);
    await expect(migrate(sql)).rejects.toMatchObject({ failure: 'newer' });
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
    const count = () => storage.read(({ readings }) => readings.lastSeq());
    await expect(count()).rejects.toMatchObject({ failure: 'unreadable' });
    expect(readFileSync(path, 'utf8')).toBe(damage);
    await storage.erase();
    expect(readdirSync(folder)).toEqual([]);
    expect(await count()).toBe(0);
  });

  it('fills in missing settings, but never guesses at damaged ones', async () => {
    const settingsFrom = (json) =>
      createStorage(nodeSqlFile(), memoryKeyValues(new Map([['settings', json]]))).settings();
    expect(await settingsFrom('{"unit":"mmol"}')).toMatchObject({
      unit: 'mmol',
      lowMgdl: 70,
      wakeWeekend: '08:30',
    });
    await expect(settingsFrom('{"lowMgdl":"x"}')).rejects.toMatchObject({ failure: 'unreadable' });
    await expect(settingsFrom('{')).rejects.toMatchObject({ failure: 'unreadable' });
  });
});
