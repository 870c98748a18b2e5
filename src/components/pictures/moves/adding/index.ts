import type { AddingPicture } from '@/types/moves';

import type { Drawers } from '../drawing';
import { drawColumnSum } from './columnSum';
import { drawNearerEnd } from './nearerEnd';
import { drawTenFrames } from './tenFrames';

export const ADDING_DRAWERS: Drawers<AddingPicture> = {
  tenFrames: drawTenFrames,
  columnSum: drawColumnSum,
  nearerEnd: drawNearerEnd,
};
