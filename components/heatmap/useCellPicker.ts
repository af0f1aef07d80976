import { useCallback, useState } from 'react';
import type { DayNumber } from '@/lib/format/dates';
import type { HeatCell, HeatRow } from '@/lib/glucose/review/heatmap';

export interface CellPlace {
  date: DayNumber;
  hour: number;
}

export interface CellPicker {
  picked: (CellPlace & { cell: HeatCell }) | null;
  pick(date: DayNumber, hour: number): void;
  /** The way to move by so many hours, or null when that leaves the grid. */
  step(hours: number): (() => void) | null;
  clear(): void;
}

export function useCellPicker(rows: readonly HeatRow[]): CellPicker {
  /** Hours since 1970, so that stepping runs on over midnight. */
  const [chosen, setChosen] = useState<number | null>(null);
  const cellAt = (hours: number): CellPicker['picked'] => {
    const row = rows.find(({ date }) => date === Math.floor(hours / 24));
    const cell = row?.cells[hours % 24];
    return row && cell && !cell.blank ? { date: row.date, hour: hours % 24, cell } : null;
  };
  return {
    picked: chosen === null ? null : cellAt(chosen),
    pick: useCallback((date, hour) => setChosen(date * 24 + hour), []),
    step: (hours) => (chosen !== null && cellAt(chosen + hours) ? () => setChosen(chosen + hours) : null),
    clear: () => setChosen(null),
  };
}
