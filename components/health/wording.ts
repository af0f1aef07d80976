import type { Topic } from '@/components/common/Topics';
import { DELETE_ALL, NOTHING_DELETED } from '@/components/common/wording';
import { HISTORY_DAYS } from '@/lib/glucose/readings/history';
import { DEXCOM_DELAY_HOURS } from '@/lib/glucose/readings/latest';

const DEXCOM_DELAY = `Dexcom readings arrive ${DEXCOM_DELAY_HOURS} hours late`;

export const STORE_NAMES = { appleHealth: 'Apple Health', healthConnect: 'Health Connect' };

export type StoreKind = keyof typeof STORE_NAMES;

export type Remedy = 'openSettings' | 'install' | 'update' | 'retry' | 'help' | 'sources';

export const REMEDY_LABELS: Record<Remedy, string> = {
  openSettings: 'Open Settings',
  install: 'Get Health Connect',
  update: 'Update Health Connect',
  retry: 'Try again',
  help: 'Get help',
  sources: 'See sources',
};

export interface Wording {
  title: string;
  text: string;
  remedies: Remedy[];
  showsCause?: boolean;
}

export type Problem = keyof ReturnType<typeof wordingsFor>;

/** Every state that stands between the user and fresh readings, with its next step. */
function wordingsFor(kind: StoreKind) {
  const store = STORE_NAMES[kind];
  const onIphone = kind === 'appleHealth';
  const triesAgain = 'Readings may be missing. The app tries again every few minutes while it is open.';
  const noRecentData = 'No recent data from your CGM';
  return {
    denied: {
      title: onIphone ? 'Health access seems to be off' : 'Health access is off',
      text: `No glucose is coming from ${store}, so no new readings arrive. What is stored stays here to read.`,
      remedies: ['openSettings', 'retry', 'help'],
    },
    missing: {
      title: `${store} is not available`,
      text: onIphone
        ? 'This device has no health store, and the app has no other way to your readings.'
        : 'The app gets your readings from Health Connect, which needs Android 9 or later.',
      remedies: onIphone ? ['retry'] : ['install', 'retry'],
    },
    outdated: {
      title: 'Health Connect needs installing or updating',
      text: 'Get the latest version from Google Play, then come back here.',
      remedies: ['update', 'retry'],
    },
    locked: {
      title: `${store} was locked`,
      text: 'It opens a moment after you unlock the phone.',
      remedies: ['retry'],
    },
    interrupted: {
      title: 'The sync was interrupted',
      text: `${store} stops sharing when you leave this app. Access is still on.`,
      remedies: ['retry'],
    },
    rateLimited: {
      title: `${store} is busy`,
      text: 'It limits how often apps may read. Try again in a few minutes.',
      remedies: ['retry'],
    },
    timedOut: {
      title: `${store} did not answer`,
      text: triesAgain,
      remedies: ['retry', 'help'],
    },
    failed: {
      title: `${store} could not be read`,
      text: triesAgain,
      remedies: ['retry', 'help'],
    },
    tooLarge: {
      title: 'One week had too many samples',
      text: `It could not be read. Look in ${store} for an app that writes the same readings over and over, then use Re-sync in Settings.`,
      remedies: ['help'],
    },
    full: {
      title: 'The phone’s storage is full',
      text: 'Nothing new can be saved, so your figures may be out of date. Free some space, then try again.',
      remedies: ['retry'],
    },
    unreadable: {
      title: 'Your stored data could not be read',
      text: `${NOTHING_DELETED} Try again, or restart the phone. If that does not help, “${DELETE_ALL}” starts afresh.`,
      remedies: ['retry'],
      showsCause: true,
    },
    program: {
      title: 'The app ran into an error',
      text: 'The fault is in the app, and nothing has been deleted. Some figures may be out of date. If it keeps happening, please send us the cause.',
      remedies: ['retry'],
      showsCause: true,
    },
    newer: {
      title: 'Your data is from a newer version',
      text: `Update the app to open it. ${NOTHING_DELETED}`,
      remedies: ['retry'],
    },
    empty: {
      title: noRecentData,
      text: `${store} has no glucose readings from the last ${HISTORY_DAYS} days. Your CGM’s app has to be set to write them there.`,
      remedies: ['help'],
    },
    noneCount: {
      title: noRecentData,
      text: `None of the glucose values from ${store} could be taken for a working sensor’s.`,
      remedies: ['sources', 'help'],
    },
    stopped: {
      title: noRecentData,
      text: `Check that your CGM’s app is running and still shares glucose with ${store}.`,
      remedies: ['help'],
    },
    delayed: {
      title: DEXCOM_DELAY,
      text: `That is how Dexcom shares with ${store}. For your level now, use the Dexcom app.`,
      remedies: [],
    },
  } satisfies Record<string, Wording>;
}

export function wordingFor(problem: Problem, kind: StoreKind): Wording {
  return wordingsFor(kind)[problem];
}

export const ACCESS_STEPS: Record<StoreKind, string> = {
  appleHealth:
    'Settings opens on this app’s own page. Go back to its main list, choose Privacy & Security, Health and this app, then turn on Blood Glucose.',
  healthConnect: 'In Health Connect, go to App permissions, choose this app and allow Blood glucose.',
};

const BRIDGES: Record<StoreKind, string> = {
  appleHealth: 'xDrip4iOS',
  healthConnect: 'Juggluco, xDrip+ or GlucoDataHandler',
};

export function sensorCaveats(kind: StoreKind): string {
  return `${DEXCOM_DELAY}. FreeStyle Libre needs a bridge app, such as ${BRIDGES[kind]}.`;
}

export function writerHelp(kind: StoreKind): Topic[] {
  const store = STORE_NAMES[kind];
  return [
    { title: 'Dexcom', text: `In the Dexcom app, open Connections and turn on ${store}. ${DEXCOM_DELAY}.` },
    {
      title: 'FreeStyle Libre',
      text: `Abbott’s apps do not appear to write to ${store}. People use a bridge app such as ${BRIDGES[kind]}, with its ${store} option on.`,
    },
    {
      title: 'Other apps',
      text: `Any app that writes blood glucose to ${store} works. A reading written twice counts once.`,
    },
  ];
}
