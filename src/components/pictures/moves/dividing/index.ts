import type { DividingPicture } from '@/types/moves';

import type { Drawers } from '../drawing';
import { drawChunks, drawLotsBar } from './bars';
import { drawDivision } from './division';
import { drawSharing } from './sharing';

export const DIVIDING_DRAWERS: Drawers<DividingPicture> = {
  sharing: drawSharing,
  lotsBar: drawLotsBar,
  chunks: drawChunks,
  division: drawDivision,
};
