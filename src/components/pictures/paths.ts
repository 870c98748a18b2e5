/** SVG path data for the shapes that pictures are made of. Angles run clockwise from the top. */

export type Point = readonly [x: number, y: number];

export const each = <Item>(count: number, make: (at: number) => Item): Item[] =>
  Array.from({ length: count }, (_, at) => make(at));

export const stroke = (...points: readonly Point[]): string =>
  `M${points.map((point) => point.join(' ')).join('L')}`;

export const box = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

export const disc = ([x, y]: Point, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

export function towards([x, y]: Point, distance: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + distance * Math.sin(radians), y - distance * Math.cos(radians)];
}

export function arc(centre: Point, radius: number, from: number, sweep: number): string {
  // An arc cannot end where it starts, so it is drawn in two halves.
  const [start, middle, end] = [0, 0.5, 1].map((part) =>
    towards(centre, radius, from + sweep * part).join(' ')
  );
  return `M${start}A${radius} ${radius} 0 0 1 ${middle}A${radius} ${radius} 0 0 1 ${end}`;
}

export const wedge = (centre: Point, radius: number, from: number, sweep: number): string =>
  `${arc(centre, radius, from, sweep)}L${centre.join(' ')}z`;

export const arrowhead = (tip: Point, degrees: number, size: number = 8): string =>
  stroke(towards(tip, size, degrees + 150), tip, towards(tip, size, degrees - 150));

/** The lines of a grid of square cells, with its top left corner at a point. */
export const lattice = ([x, y]: Point, columns: number, rows: number, cell: number): string =>
  [
    ...each(columns + 1, (at) => `M${x + at * cell} ${y}v${rows * cell}`),
    ...each(rows + 1, (at) => `M${x} ${y + at * cell}h${columns * cell}`),
  ].join('');
