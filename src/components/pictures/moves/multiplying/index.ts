import type { MultiplyingPicture } from '@/types/moves';

import type { Drawers } from '../drawing';

export const MULTIPLYING_DRAWERS: Drawers<MultiplyingPicture> = {};
