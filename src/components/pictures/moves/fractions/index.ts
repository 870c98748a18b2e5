import type { FractionsPicture } from '@/types/moves';

import type { Drawers } from '../drawing';
import { drawAmountBar } from './amountBar';
import { drawBalance } from './balance';
import { drawEquivalent } from './equivalent';
import { drawLatestLines } from './latestLines';
import { drawStrips } from './strips';
import { drawRectangle, drawUnitSquare } from './unitSquare';

export const FRACTIONS_DRAWERS: Drawers<FractionsPicture> = {
  strips: drawStrips,
  equivalent: drawEquivalent,
  amountBar: drawAmountBar,
  unitSquare: drawUnitSquare,
  rectangle: drawRectangle,
  balance: drawBalance,
  latestLines: drawLatestLines,
};
