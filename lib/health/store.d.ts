import type { HealthStore } from './types';

/** Metro picks store.ios.ts, store.android.ts or store.web.ts. */
export declare const healthStore: HealthStore;
