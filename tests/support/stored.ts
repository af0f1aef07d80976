import { createStorage } from '@/lib/storage/createStorage';
import { headlessApp } from '@/scripts/support/headlessApp';
import { memoryKeyValues, nodeSqlFile } from '@/scripts/support/nodeStorage';

/** A headless app whose tables can be read directly, and whose every storage step passes through `onStep`. */
export async function inspectableApp(samples, { onStep = () => {}, path } = {}) {
  const file = nodeSqlFile(path);
  const items = new Map();
  const keyValues = memoryKeyValues(items);
  let sql;
  const watched =
    (step) =>
    (text, ...params) => {
      if (text !== 'ROLLBACK') onStep(text);
      return step(text, ...params);
    };
  const open = async () => {
    sql = await file.open();
    return { ...sql, exec: watched(sql.exec), run: watched(sql.run), all: watched(sql.all) };
  };
  const storage = createStorage({ ...file, open }, { ...keyValues, setItem: watched(keyValues.setItem) });
  const app = await headlessApp(samples, storage);
  const query = (text) => sql.all(text);

  /** Everything that depends on the readings alone, and not on when or in what order they came. */
  async function figures() {
    const without = (rows, ...fields) =>
      rows.map((row) => Object.fromEntries(Object.entries(row).filter(([name]) => !fields.includes(name))));
    return JSON.stringify({
      readings: without(await query('SELECT * FROM readings ORDER BY id'), 'seq'),
      skipped: await query('SELECT * FROM skippedSamples'),
      days: await query('SELECT * FROM days ORDER BY date'),
      scores: await query('SELECT * FROM scores'),
      forecasts: without(await query('SELECT * FROM forecasts'), 'afterwards'),
    });
  }

  return { ...app, items, query, figures };
}

export async function importedAt(samples, now) {
  const app = await inspectableApp(samples);
  await app.syncAt(now);
  return app;
}
