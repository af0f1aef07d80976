import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { parseDecimal } from '@/lib/format/numbers';
import type { FakeSample } from '@/lib/health/FakeHealthSource';

interface TraceRow {
  time?: string;
  mgdl?: string;
  source?: string;
  arrives?: string;
}

const ISO_TIME = /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+-]\d\d:?\d\d)$/;

/** `what` names the time in the error. Other spellings are refused, since their meaning would be a guess. */
export function parseTime(text: string, what: string): { epochMs: number; offsetMinutes: number } {
  const [, local] = ISO_TIME.exec(text) ?? [];
  const epochMs = Date.parse(text);
  if (!local || Number.isNaN(epochMs)) {
    throw new Error(
      `${what} is "${text}", not an ISO time with its offset, such as 2026-06-10T08:00:00+01:00.`,
    );
  }
  return { epochMs, offsetMinutes: (Date.parse(`${local}Z`) - epochMs) / 60_000 };
}

function checkedColumns(file: string, header: string[]): string[] {
  const names = header.map((name) => name.toLowerCase());
  if (names.includes('time') && names.includes('mgdl')) return names;
  throw new Error(
    `${file} must start with the comma-separated columns time and mgdl, not "${header.join(',')}".`,
  );
}

function parseValue(text: string, what: string): number {
  const value = parseDecimal(text.replace(/^-/, ''));
  if (value === null && text !== '') throw new Error(`${what} is "${text}", not a number.`);
  return (text.startsWith('-') ? -1 : 1) * (value ?? NaN);
}

/** Each row of the CSV file is one sample with an id of its own. */
export function readTrace(file: string): FakeSample[] {
  const rows = parse<TraceRow>(readFileSync(file), {
    bom: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    relax_column_count_less: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    columns: (header: string[]) => checkedColumns(file, header),
  });
  return rows.map(({ time = '', mgdl = '', source, arrives }, index) => {
    const row = `${file}, row ${index + 1}:`;
    return {
      id: `row-${index + 1}`,
      timestamp: time,
      valueMgdl: parseValue(mgdl, `${row} mgdl`),
      source: source || 'Recorded trace',
      offsetMinutes: parseTime(time, `${row} time`).offsetMinutes,
      arrivesAt: arrives ? parseTime(arrives, `${row} arrives`).epochMs : undefined,
    };
  });
}
