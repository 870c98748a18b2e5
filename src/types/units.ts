/** The units that an amount can have. A cup, spoon or pint has one id for each of its sizes. */

/** Under the headings that they are chosen from. */
export const UNIT_GROUPS = {
  count: ['item'],
  weight: ['mg', 'g', 'kg', 'oz', 'lb', 'st'],
  volume: ['ml', 'cl', 'dl', 'l'],
  length: ['mm', 'cm', 'm', 'km', 'in', 'ft', 'yd', 'mi'],
  temperature: ['C', 'F'],
  time: ['s', 'min', 'h', 'day', 'week'],
  kitchen: ['tsp', 'tbsp', 'cup', 'tbspAU'],
  uk: ['flozUK', 'pintUK', 'gallonUK'],
  us: ['tspUS', 'tbspUS', 'cupUS', 'flozUS', 'pintUS', 'quartUS', 'gallonUS'],
} as const;

export type UnitGroup = keyof typeof UNIT_GROUPS;
export type Unit = (typeof UNIT_GROUPS)[UnitGroup][number];

/** What a unit measures. */
export type UnitKind = Exclude<UnitGroup, 'kitchen' | 'uk' | 'us'>;

export const UNITS: readonly Unit[] = Object.values(UNIT_GROUPS).flat();

/** A number in plain form, with its unit. */
export interface Measure {
  readonly measure: string;
  readonly unit: Unit;
}

export const isMeasure = (value: unknown): value is Measure =>
  typeof value === 'object' && value !== null && 'measure' in value;
