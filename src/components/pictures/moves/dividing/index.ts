import type { DividingPicture } from '@/types/moves';

import type { Drawers } from '../drawing';

export const DIVIDING_DRAWERS: Drawers<DividingPicture> = {};
