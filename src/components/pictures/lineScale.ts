/** Where the stops and labels of a number line go, measured along the line. */

/** The shortest jump that can still be seen as an arc with an arrowhead. */
const LEAST_HOP = 14;

export const total = (sizes: readonly number[]): number => sizes.reduce((a, b) => a + b, 0);

export interface ScaledLine {
  readonly stops: readonly number[];
  /** The middle of each hop. */
  readonly middles: readonly number[];
  /** The middle of each hop that is drawn shorter than its scale. */
  readonly breaks: readonly number[];
}

/** The length that the longest hops must be cut to, for all of them to fit. */
function longestThatFits(lengths: readonly number[], room: number): number {
  const sorted = [...lengths].sort((a, b) => a - b);
  const limits = sorted.map((_, at) => (room - total(sorted.slice(0, at))) / (sorted.length - at));
  return limits.find((limit, at) => limit < sorted[at]) ?? Infinity;
}

/** The shortest that a cut hop gets, as a share of their mean length. */
const SHORTEST_CUT = 0.6;

/** Cuts the hops above a length to that length on average. A longer hop still looks longer. */
function cutTo(lengths: readonly number[], mean: number): number[] {
  const least = Math.max(SHORTEST_CUT * mean, ...lengths.filter((length) => length <= mean));
  const weightOf = (length: number): number => Math.log(length / least);
  const weights = lengths.filter((length) => length > mean).map(weightOf);
  const spare = (mean - least) * weights.length;
  return lengths.map((length) =>
    length > mean ? least + (spare * weightOf(length)) / total(weights) : length
  );
}

/** To scale. If that would hide the smallest hop, the scale grows and the longest hops get a break. */
export function scaleLine(
  shares: readonly number[],
  start: number,
  end: number,
  leastHop: number = LEAST_HOP
): ScaledLine {
  const room = end - start;
  const scale = Math.max(room, leastHop / Math.min(...shares));
  const toScale = shares.map((share) => share * scale);
  const longest = scale > room ? longestThatFits(toScale, room) : Infinity;
  const lengths = cutTo(toScale, longest);
  const stops = [start, ...lengths.map((_, at) => start + total(lengths.slice(0, at + 1)))];
  const middles = lengths.map((length, at) => stops[at] + length / 2);
  return { stops, middles, breaks: middles.filter((_, at) => toScale[at] > longest) };
}

/** The centres of labels, in order and as near as they can be to where they are wanted. */
export function spreadOut(
  wanted: readonly number[],
  sizes: readonly number[],
  room: number
): number[] {
  const packed = sizes.map((size, at) => total(sizes.slice(0, at)) + size / 2);
  const shifts = wanted.map((centre, at) => centre - packed[at]);
  // Packed labels stay clear of each other as long as none shifts less than the one before it.
  return packed.map((centre, at) => {
    const shift = (Math.max(...shifts.slice(0, at + 1)) + Math.min(...shifts.slice(at))) / 2;
    return centre + Math.max(0, Math.min(shift, room - total(sizes)));
  });
}
