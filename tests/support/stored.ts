import { createStorage } from '@/lib/storage/createStorage';
import { headlessApp } from '@/scripts/support/headlessApp';
import { memoryKeyValues, nodeSqlFile } from '@/scripts/support/nodeStorage';

/** A headless app whose tables can be read directly, and whose every storage step passes through `onStep`. */
export async function inspectableApp(samples, { onStep = () => {}, path, items = new Map() } = {}) {
  const file = nodeSqlFile(path);
  const keyValues = memoryKeyValues(items);
  let sql;
  const watched =
    (step) =>
    async (text, ...params) => {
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
    const SEEN = 'WHERE date <= (SELECT analysedOn FROM progress)';
    return JSON.stringify({
      readings: await query('SELECT * FROM readings ORDER BY id'),
      skipped: await query('SELECT * FROM skippedSamples'),
      verdicts: await query('SELECT * FROM verdicts'),
      present: await query('SELECT * FROM present'),
      days: await query('SELECT * FROM days ORDER BY date'),
      scores: await query(`SELECT * FROM scores ${SEEN}`),
      forecasts: without(await query(`SELECT * FROM forecasts ${SEEN}`), 'afterwards'),
    });
  }

  const resyncAt = (time) => (app.setTime(time), app.sync.refresh({ deep: true }));
  const failureAt = async (time) => (await app.syncAt(time)).failure;
  const countReadings = async () =>
    (await app.storage.read(({ readings }) => readings.between({ first: 0, last: 9e15 }))).length;
  const scoreOn = async (date) => (await app.snapshot()).scores.find((day) => day.date === date);

  /** Routes the app's reads through `change(read, from, to)`. */
  function interceptReads(change) {
    const read = app.health.readGlucose.bind(app.health);
    app.health.readGlucose = (from, to) => change(() => read(from, to), from.getTime(), to.getTime());
  }

  return {
    ...app,
    items,
    query,
    exec: (text) => sql.exec(text),
    figures,
    resyncAt,
    failureAt,
    countReadings,
    scoreOn,
    interceptReads,
  };
}

export async function importedAt(samples, now) {
  const app = await inspectableApp(samples);
  await app.syncAt(now);
  return app;
}
