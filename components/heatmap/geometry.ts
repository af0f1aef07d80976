import type { Look } from '@/lib/ui/look';
import { GAP } from '@/lib/ui/tokens';

export const GRID_PADDING = GAP.medium;
export const CELL_GAP = 1;

export interface GridGeometry {
  labelWidth: number;
  column: number;
  row: number;
}

export function geometryFor({ scale, contentWidth }: Look): GridGeometry {
  const labelWidth = Math.ceil(58 * scale);
  return {
    labelWidth,
    column: (contentWidth - 2 * GRID_PADDING - labelWidth) / 24,
    row: Math.ceil(26 * scale),
  };
}

export function nearestHour(x: number, { column }: GridGeometry): number {
  return Math.min(23, Math.max(0, Math.floor(x / column)));
}
