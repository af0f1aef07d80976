import { capitalise } from './words';

/** Apps whose id says little of their name. Health Connect gives only the id. */
const KNOWN_APPS: [idPart: string, name: string][] = [
  ['tk.glucodata', 'Juggluco'],
  ['eveningoutpost.dexdrip', 'xDrip+'],
  ['xdripswift', 'xDrip4iOS'],
  ['glucodatahandler', 'GlucoDataHandler'],
  ['loopkit.loop', 'Loop'],
  ['android.app.shealth', 'Samsung Health'],
  ['android.apps.fitness', 'Google Fit'],
  ['mysugr', 'mySugr'],
];

const REVERSED_DOMAIN = /^[a-z]{2,4}(\.[\w-]+)+$/;
const FILLER = /^(android|ios|apps?|mobile|github)$/i;

/** "com.dexcom.g7" reads "Dexcom G7". */
function nameFromId(id: string): string {
  const known = KNOWN_APPS.find(([part]) => id.toLowerCase().includes(part));
  if (known) return known[1];
  const parts = REVERSED_DOMAIN.test(id) ? id.split(/[._]/).slice(1) : [id.trim()];
  const words = parts.filter((part) => !FILLER.test(part)).map(capitalise);
  return words.join(' ').replace(/\bCgm/g, 'CGM') || 'Unnamed app';
}

/** A readable name for each source id. Apps that share a name are numbered. */
export function sourceNames(sources: readonly { id: string; ownName: string | null }[]): Map<string, string> {
  const names = sources.map(({ id, ownName }) => ownName ?? nameFromId(id));
  return new Map(
    sources.map(({ id }, i) => {
      const earlier = names.slice(0, i).filter((name) => name === names[i]).length;
      return [id, earlier > 0 ? `${names[i]} (${earlier + 1})` : names[i]];
    }),
  );
}
