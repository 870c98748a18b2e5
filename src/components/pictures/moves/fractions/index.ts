import type { FractionsPicture } from '@/types/moves';

import type { Drawers } from '../drawing';

export const FRACTIONS_DRAWERS: Drawers<FractionsPicture> = {};
