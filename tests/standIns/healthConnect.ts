import type { GlucoseSample } from '@/lib/glucose/readings/samples';
import type { HealthConnectApi, HealthConnectRecord } from '@/lib/health/healthConnect';

export interface HealthConnectPhone {
  sdkStatus: 1 | 2 | 3;
  /** What the user answers when the dialog shows. */
  allows: boolean;
  granted: boolean;
  denials: number;
  hasBackgroundReads: boolean;
  /** The app is not in front. */
  behind: boolean;
  /** Reads left before the rate limit. */
  quota: number;
  lastToken: null | '';
  pagesForEver: boolean;
  /** What the store holds now: a test deletes a sample by taking it out. */
  samples: (GlucoseSample & { fromMeter?: boolean })[];
}

function nativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

function toRecord(sample: HealthConnectPhone['samples'][number]): HealthConnectRecord {
  const { id, timestamp, valueMgdl, source, offsetMinutes, manual, fromMeter } = sample;
  return {
    time: timestamp.replace('.000Z', 'Z'),
    // The native side sends null where the types say undefined.
    zoneOffset: offsetMinutes === undefined ? (null as never) : { id: '', totalSeconds: offsetMinutes * 60 },
    level: { inMilligramsPerDeciliter: valueMgdl, inMillimolesPerLiter: valueMgdl / 18 },
    specimenSource: fromMeter ? 2 : 1,
    mealType: 0,
    relationToMeal: 0,
    metadata: { id, dataOrigin: source, recordingMethod: manual ? 3 : 2 },
  };
}

/** Behaves as the library's Kotlin source and Health Connect's documentation say. */
export function healthConnectStandIn(phone: HealthConnectPhone): HealthConnectApi {
  let initialised = false;

  function grants(): Awaited<ReturnType<HealthConnectApi['getGrantedPermissions']>> {
    if (!initialised) throw nativeError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
    return phone.granted ? [{ accessType: 'read', recordType: 'BloodGlucose' }] : [];
  }

  return {
    SdkAvailabilityStatus: {
      SDK_UNAVAILABLE: 1,
      SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
      SDK_AVAILABLE: 3,
    },
    getSdkStatus: async () => phone.sdkStatus,

    async initialize() {
      if (phone.sdkStatus !== 3) throw nativeError('SERVICE_UNAVAILABLE', 'Service not available');
      return (initialised = true);
    },

    getGrantedPermissions: async () => grants(),

    async requestPermission(wanted) {
      grants();
      if (wanted.some(({ accessType }) => accessType !== 'read')) throw new Error('Asked to write');
      if (wanted.some(({ recordType }) => recordType === 'BackgroundAccessPermission')) {
        if (!phone.hasBackgroundReads) throw nativeError('SDK_VERSION_ERROR', 'Not supported');
        return wanted;
      }
      // After two denials no dialog appears.
      if (!phone.granted && phone.denials < 2) {
        if (phone.allows) phone.granted = true;
        else phone.denials++;
      }
      return grants();
    },

    async readRecords(_type, { timeRangeFilter, pageSize = 1000, pageToken }) {
      if (grants().length === 0) throw nativeError('PERMISSION_ERROR', 'Caller lacks READ_BLOOD_GLUCOSE');
      if (phone.behind && !phone.hasBackgroundReads)
        throw nativeError('PERMISSION_ERROR', 'Caller must be in foreground');
      if (phone.quota-- <= 0) throw nativeError('UNDERLYING_ERROR', 'API call quota exceeded');
      if (pageSize > 5000 || pageToken === '' || timeRangeFilter.operator !== 'between') {
        throw nativeError('ARGUMENT_VALIDATION_ERROR', 'Bad request');
      }
      if (phone.pagesForEver) return { records: [], pageToken: 'again' };
      const [start, end] = [timeRangeFilter.startTime, timeRangeFilter.endTime].map(Date.parse);
      const found = phone.samples.filter(
        ({ timestamp }) => Date.parse(timestamp) >= start && Date.parse(timestamp) < end,
      );
      const first = Number(pageToken ?? 0);
      const next = first + pageSize;
      return {
        records: found.slice(first, next).map(toRecord),
        pageToken: next < found.length ? String(next) : (phone.lastToken as never),
      };
    },
  };
}
