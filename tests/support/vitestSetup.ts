import * as fc from 'fast-check';
import { beforeEach } from 'vitest';

const ZONE = 'Europe/London';

process.env.TZ = ZONE;
beforeEach(() => void (process.env.TZ = ZONE));

fc.configureGlobal({ seed: 20260610, numRuns: 60 });
