import type { GlucoseSample } from '@/lib/glucose/readings/samples';
import { GLUCOSE_TYPE, type HealthKitApi, type HealthKitSample } from '@/lib/health/healthKit';

export interface HealthKitPhone {
  available: boolean;
  asked: boolean;
  /** What the user answers, or has since set. The app is never told. */
  allows: boolean;
  locked: boolean;
  /** Reads can still fail just after unlocking. */
  justUnlocked: boolean;
  /** What the store holds now: a test deletes a sample by taking it out. */
  samples: (GlucoseSample & { zone?: string })[];
}

const MOLAR_UNIT = 'mmol<180.15588000005408>/l';

function toHealthKit(
  sample: HealthKitPhone['samples'][number],
  unit: HealthKitSample['unit'],
): HealthKitSample {
  const date = new Date(sample.timestamp);
  return {
    uuid: sample.id,
    quantityType: GLUCOSE_TYPE,
    sampleType: { identifier: GLUCOSE_TYPE } as HealthKitSample['sampleType'],
    quantity: unit === 'mg/dL' ? sample.valueMgdl : sample.valueMgdl / 18.015588,
    unit,
    startDate: date,
    endDate: date,
    hasUndeterminedDuration: false,
    metadata: {
      ...(sample.zone && { HKTimeZone: sample.zone }),
      ...(sample.manual && { HKWasUserEntered: true }),
    },
    sourceRevision: {
      operatingSystemVersion: '26.0',
      source: {
        name: 'Display name',
        bundleIdentifier: sample.source,
      } as HealthKitSample['sourceRevision']['source'],
    },
  };
}

/** Behaves as the library's Swift source and HealthKit's documentation say, for a user who prefers mmol/L. */
export function healthKitStandIn(phone: HealthKitPhone): HealthKitApi {
  return {
    isHealthDataAvailable: () => phone.available,
    isProtectedDataAvailableAsync: async () => !phone.locked,
    getRequestStatusForAuthorization: async () => (phone.asked ? 2 : 1),

    async requestAuthorization({ toRead, toShare }) {
      if (toShare?.length || toRead?.join() !== GLUCOSE_TYPE)
        throw new Error('Asked for more than reading glucose');
      return (phone.asked = true);
    },

    async queryQuantitySamples(_type, { unit = MOLAR_UNIT, limit, ascending, filter }) {
      if (!phone.asked) throw new Error('Authorization not determined');
      if (phone.locked || phone.justUnlocked) throw new Error('Protected health data is inaccessible');
      if (!phone.allows) return [];
      const { startDate = new Date(0), endDate = new Date(8e15) } = filter?.date ?? {};
      const found = phone.samples
        .map((sample) => toHealthKit(sample, unit))
        .filter((sample) => sample.startDate >= startDate && sample.startDate < endDate)
        .sort((a, b) => (+a.startDate - +b.startDate) * (ascending ? 1 : -1));
      return limit > 0 ? found.slice(0, limit) : found;
    },
  };
}
