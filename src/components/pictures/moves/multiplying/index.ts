import type { MultiplyingPicture } from '@/types/moves';

import type { Drawers } from '../drawing';
import { drawColumnProduct } from './columnProduct';
import { drawDigitChart } from './digitChart';
import { drawEqualFactors } from './equalFactors';
import { drawEqualRows } from './equalRows';
import { drawProductGrid } from './productGrid';
import { drawRelatedFacts } from './relatedFacts';
import { drawSquareSides } from './squareSides';

export const MULTIPLYING_DRAWERS: Drawers<MultiplyingPicture> = {
  columnProduct: drawColumnProduct,
  digitChart: drawDigitChart,
  equalFactors: drawEqualFactors,
  equalRows: drawEqualRows,
  productGrid: drawProductGrid,
  relatedFacts: drawRelatedFacts,
  squareSides: drawSquareSides,
};
