import type * as HealthConnect from 'react-native-health-connect';
import type { GlucoseSample } from '@/lib/glucose/readings/samples';
import { HealthError, MAX_SAMPLES_PER_READ } from './types';
import type { HealthFailure, HealthSource, Permission } from './types';

export type HealthConnectRecord = HealthConnect.RecordResult<'BloodGlucose'>;

export type HealthConnectApi = Pick<
  typeof HealthConnect,
  'SdkAvailabilityStatus' | 'getSdkStatus' | 'initialize' | 'requestPermission' | 'getGrantedPermissions'
> & { readRecords: typeof HealthConnect.readRecords<'BloodGlucose'> };

const READ_GLUCOSE = { accessType: 'read', recordType: 'BloodGlucose' } as const;
const READ_IN_BACKGROUND = { accessType: 'read', recordType: 'BackgroundAccessPermission' } as const;

/** The most that Health Connect allows; fewer calls spare its rate limit. */
const PAGE_SIZE = 5000;

/** Pages may come short, but a store that needs more than this is paging for ever. */
const MAX_PAGES = (2 * MAX_SAMPLES_PER_READ) / PAGE_SIZE;

function failureFor(error: unknown): HealthFailure {
  const { code, message = '' } = error as { code?: string; message?: string };
  if (code === 'PERMISSION_ERROR') return 'denied';
  // A rate limit has no code of its own.
  return /quota|rate.?limit/i.test(message) ? 'rateLimited' : 'failed';
}

function permissionIn(granted: readonly { accessType: string; recordType: string }[]): Permission {
  const found = granted.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === READ_GLUCOSE.recordType,
  );
  return found ? 'granted' : 'denied';
}

/** RECORDING_METHOD_MANUAL_ENTRY and SpecimenSource.CAPILLARY_BLOOD. Importing them would load the native module. */
const TYPED_IN = 3;
const FROM_A_FINGER = 2;

function toSample({ time, zoneOffset, level, specimenSource, metadata }: HealthConnectRecord): GlucoseSample {
  return {
    id: metadata?.id ?? '',
    timestamp: time,
    valueMgdl: level.inMilligramsPerDeciliter,
    source: metadata?.dataOrigin ?? '',
    offsetMinutes: zoneOffset ? zoneOffset.totalSeconds / 60 : undefined,
    manual: metadata?.recordingMethod === TYPED_IN || specimenSource === FROM_A_FINGER,
  };
}

export function createHealthConnectSource(api: HealthConnectApi): HealthSource {
  let initialised = false;

  async function call<T>(work: () => Promise<T>): Promise<T> {
    try {
      const { SDK_AVAILABLE, SDK_UNAVAILABLE } = api.SdkAvailabilityStatus;
      const status = await api.getSdkStatus();
      if (status !== SDK_AVAILABLE)
        throw new HealthError(status === SDK_UNAVAILABLE ? 'missing' : 'outdated');
      initialised ||= await api.initialize();
      return await work();
    } catch (error) {
      throw error instanceof HealthError ? error : new HealthError(failureFor(error), { cause: error });
    }
  }

  async function readPages(from: Date, to: Date): Promise<GlucoseSample[]> {
    // Health Connect leaves out the end itself.
    const endTime = new Date(to.getTime() + 1).toISOString();
    const timeRangeFilter = { operator: 'between', startTime: from.toISOString(), endTime } as const;
    const samples: GlucoseSample[] = [];
    let pageToken: string | undefined;
    for (let pages = 0; pages < MAX_PAGES; pages++) {
      const page = await api.readRecords('BloodGlucose', { timeRangeFilter, pageSize: PAGE_SIZE, pageToken });
      for (const record of page.records) samples.push(toSample(record));
      if (samples.length > MAX_SAMPLES_PER_READ) break;
      // The last token is null or empty, whatever the types say.
      if (!page.pageToken) return samples;
      pageToken = page.pageToken;
    }
    throw new HealthError('tooLarge');
  }

  return {
    hasPermission: () => call(async () => permissionIn(await api.getGrantedPermissions())),

    requestPermission: () =>
      call(async () => {
        const permission = permissionIn(await api.requestPermission([READ_GLUCOSE]));
        // Asked apart, because older phones lack it and the app works without it.
        if (permission === 'granted') await api.requestPermission([READ_IN_BACKGROUND]).catch(() => []);
        return permission;
      }),

    readGlucose: (from, to) => call(() => readPages(from, to)),
  };
}
