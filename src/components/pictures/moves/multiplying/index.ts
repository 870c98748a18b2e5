import type { MultiplyingPicture } from '@/types/moves';

import type { Drawers } from '../drawing';
import { drawDigitChart } from './digitChart';

export const MULTIPLYING_DRAWERS: Drawers<MultiplyingPicture> = { digitChart: drawDigitChart };
