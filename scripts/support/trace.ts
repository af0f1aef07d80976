import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { parseDecimal } from '@/lib/format/numbers';
import type { FakeSample } from '@/lib/health/FakeHealthSource';

type TraceRow = Partial<Record<'time' | 'mgdl' | 'source' | 'arrives' | 'leaves' | 'id' | 'manual', string>>;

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
  throw new Error(`${file} must start with the columns time and mgdl, not "${header.join(',')}".`);
}

function parseValue(text: string, what: string): number {
  const value = parseDecimal(text.replace(/^-/, ''));
  if (value === null && text !== '') throw new Error(`${what} is "${text}", not a number.`);
  return (text.startsWith('-') ? -1 : 1) * (value ?? NaN);
}

function parseFlag(text: string, what: string): boolean {
  if (/^(1|true|yes)$/i.test(text)) return true;
  if (/^(0|false|no|)$/i.test(text)) return false;
  throw new Error(`${what} is "${text}", not 1, 0 or empty.`);
}

const LAYOUT = {
  bom: true,
  trim: true,
  skip_empty_lines: true,
  skip_records_with_empty_values: true,
  relax_column_count_less: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/**
 * The one with which csv-parse splits the header. Allowing all at once would also split a decimal comma,
 * and its `delimiter_auto` throws on a byte-order mark, an accent or a quoted field.
 */
function delimiterOf(bytes: Buffer): string | undefined {
  const header = { ...LAYOUT, quote: false, to: 1 };
  return [',', ';', '\t'].find((delimiter) => parse(bytes, { ...header, delimiter })[0]?.length > 1);
}

/** Each row of the CSV file is one sample. */
export function readTrace(file: string): FakeSample[] {
  const bytes = readFileSync(file);
  const rows = parse<TraceRow>(bytes, {
    ...LAYOUT,
    delimiter: delimiterOf(bytes),
    columns: (header: string[]) => checkedColumns(file, header),
  });
  return rows.map(({ time = '', mgdl = '', source, arrives, leaves, id, manual = '' }, index) => {
    const row = `${file}, row ${index + 1}:`;
    return {
      id: id || `row-${index + 1}`,
      timestamp: time,
      valueMgdl: parseValue(mgdl, `${row} mgdl`),
      source: source || 'Recorded trace',
      offsetMinutes: parseTime(time, `${row} time`).offsetMinutes,
      arrivesAt: arrives ? parseTime(arrives, `${row} arrives`).epochMs : undefined,
      leavesAt: leaves ? parseTime(leaves, `${row} leaves`).epochMs : undefined,
      manual: parseFlag(manual, `${row} manual`),
    };
  });
}
