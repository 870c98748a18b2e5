import type { AddingPicture } from '@/types/moves';

import type { Drawers } from '../drawing';

export const ADDING_DRAWERS: Drawers<AddingPicture> = {};
