import type * as HealthKit from '@kingstinct/react-native-healthkit';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type { GlucoseSample } from '@/lib/glucose/readings/samples';
import { HealthError, MAX_SAMPLES_PER_READ, type HealthSource, type Permission } from './types';

export const GLUCOSE_TYPE = 'HKQuantityTypeIdentifierBloodGlucose';

export type HealthKitSample = HealthKit.QuantitySampleTyped<typeof GLUCOSE_TYPE>;

export type HealthKitApi = Pick<
  typeof HealthKit,
  | 'isHealthDataAvailable'
  | 'isProtectedDataAvailableAsync'
  | 'getRequestStatusForAuthorization'
  | 'requestAuthorization'
> & { queryQuantitySamples: typeof HealthKit.queryQuantitySamples<typeof GLUCOSE_TYPE> };

const READ_GLUCOSE = { toRead: [GLUCOSE_TYPE] } as const;

/** AuthorizationRequestStatus.shouldRequest. Importing the enum would load the native module. */
const NOT_YET_ASKED = 1;

function toSample({ uuid, startDate, quantity, sourceRevision, metadata }: HealthKitSample): GlucoseSample {
  // From bundled zone data: Hermes's Intl refuses names that iOS gives, such as Asia/Kolkata and US/Eastern.
  const zone = moment.tz.zone(String(metadata?.HKTimeZone));
  return {
    id: uuid,
    timestamp: startDate.toJSON(),
    valueMgdl: quantity,
    source: sourceRevision.source.bundleIdentifier,
    sourceName: sourceRevision.source.name,
    manual: Boolean(metadata?.HKWasUserEntered),
    offsetMinutes: zone ? -zone.utcOffset(startDate.getTime()) : undefined,
  };
}

export function createHealthKitSource(api: HealthKitApi): HealthSource {
  async function call<T>(work: () => Promise<T>): Promise<T> {
    if (!api.isHealthDataAvailable()) throw new HealthError('missing');
    try {
      return await work();
    } catch (error) {
      // The store can stay sealed for a moment after unlocking, so the message counts too.
      const sealed =
        /protected health data/i.test(String(error)) || !(await api.isProtectedDataAvailableAsync());
      throw new HealthError(sealed ? 'locked' : 'failed', { cause: error });
    }
  }

  async function hasPermission(): Promise<Permission> {
    const status = await call(() => api.getRequestStatusForAuthorization(READ_GLUCOSE));
    return status === NOT_YET_ASKED ? 'denied' : 'unknown';
  }

  return {
    hasPermission,

    async requestPermission() {
      await call(() => api.requestAuthorization(READ_GLUCOSE));
      return hasPermission();
    },

    async readGlucose(from, to) {
      // A query made before the question has been asked can crash the app.
      if ((await hasPermission()) === 'denied') throw new HealthError('denied');
      const samples = await call(() =>
        api.queryQuantitySamples(GLUCOSE_TYPE, {
          unit: 'mg/dL',
          limit: MAX_SAMPLES_PER_READ + 1,
          ascending: true,
          // HealthKit leaves out the end itself.
          filter: { date: { startDate: from, endDate: new Date(to.getTime() + 1), strictStartDate: true } },
        }),
      );
      if (samples.length > MAX_SAMPLES_PER_READ) throw new HealthError('tooLarge');
      return samples.map(toSample);
    },
  };
}
