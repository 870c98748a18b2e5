/** Lines of working that fill up, for amounts that cannot be drawn. */
import { inTurn } from '@/services/numbers';
import type { Described, PictureLabel, WrittenPicture } from '@/types/moves';

import { say, shownIn } from './say';

export const writtenWorking = (lines: readonly PictureLabel[]): Described<WrittenPicture> => ({
  kind: 'written',
  lines,
  says: say('moves.written.says', { lines: inTurn(shownIn(lines)) }),
});
