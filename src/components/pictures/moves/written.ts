/** Pictures that are only text: lines of working, and the note above a drawing. */
import type { PictureLabel, WrittenPicture } from '@/types/moves';

import { total } from '../lineScale';
import type { Drawing, Room } from './drawing';

export function drawWritten({ lines }: WrittenPicture, room: Room): Drawing {
  const sizes = lines.map((line) => room.sizeOf(line));
  const heights = sizes.map(({ height }) => height + (room.tight ? 0 : room.points / 4));
  return {
    width: Math.max(...sizes.map(({ width }) => width)),
    height: total(heights),
    shapes: [],
    labels: lines.map((line, at) => ({
      ...line,
      at: [0, total(heights.slice(0, at)) + heights[at] / 2],
      align: 'left',
    })),
  };
}

/** One note shows at a time, on a line with room for any of them. */
export function drawNotes(notes: readonly PictureLabel[], room: Room): Drawing {
  const sizes = notes.map((note) => room.sizeOf(note));
  const width = Math.max(...sizes.map((size) => size.width));
  const height = Math.max(...sizes.map((size) => size.height));
  return {
    width,
    height,
    shapes: [],
    labels: notes.map((note) => ({ ...note, at: [width / 2, height / 2] })),
  };
}
