/** Every ten-frame stands upright and fills in pairs from the bottom, as the dots on the keys do. */
import type { Point } from './paths';

export const [ACROSS, DOWN] = [2, 5];
export const CELLS = ACROSS * DOWN;

export const cellCentre = (index: number, [left, top]: Point, cell: number): Point => [
  left + ((index % ACROSS) + 0.5) * cell,
  top + (DOWN - Math.floor(index / ACROSS) - 0.5) * cell,
];
