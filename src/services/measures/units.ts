/**
 * What each unit is, by its exact definition. They are from Unicode CLDR's units.xml, which follows
 * NIST SP 1038, and spoons from https://ourdailycalc.com/blog/cooking-measurement-conversion.
 */
import { dividedBy, parseRational, type Rational, times } from '@/services/numbers';
import { phrase, type Phrase } from '@/types/phrase';
import { type Unit, UNIT_GROUPS, type UnitGroup, type UnitKind } from '@/types/units';

const BASE_UNITS = {
  item: 'count',
  g: 'weight',
  ml: 'volume',
  m: 'length',
  C: 'temperature',
  s: 'time',
} as const satisfies Partial<Record<Unit, UnitKind>>;

type BaseUnit = keyof typeof BASE_UNITS;

const DEFINITIONS: Readonly<Record<Exclude<Unit, BaseUnit>, readonly [string, Unit]>> = {
  mg: ['0.001', 'g'],
  kg: ['1000', 'g'],
  oz: ['1|16', 'lb'],
  lb: ['0.45359237', 'kg'],
  st: ['14', 'lb'],
  cl: ['10', 'ml'],
  dl: ['100', 'ml'],
  l: ['1000', 'ml'],
  mm: ['0.001', 'm'],
  cm: ['0.01', 'm'],
  km: ['1000', 'm'],
  in: ['2.54', 'cm'],
  ft: ['12', 'in'],
  yd: ['3', 'ft'],
  mi: ['5280', 'ft'],
  // The size of a degree. The two scales also start in different places.
  F: ['5|9', 'C'],
  min: ['60', 's'],
  h: ['60', 'min'],
  day: ['24', 'h'],
  week: ['7', 'day'],
  tsp: ['5', 'ml'],
  tbsp: ['15', 'ml'],
  cup: ['250', 'ml'],
  tbspAU: ['20', 'ml'],
  flozUK: ['1|20', 'pintUK'],
  pintUK: ['1|8', 'gallonUK'],
  gallonUK: ['4.54609', 'l'],
  tspUS: ['1|3', 'tbspUS'],
  tbspUS: ['1|16', 'cupUS'],
  cupUS: ['1|2', 'pintUS'],
  flozUS: ['1|16', 'pintUS'],
  pintUS: ['1|8', 'gallonUS'],
  quartUS: ['1|4', 'gallonUS'],
  gallonUS: ['3.785411784', 'l'],
};

const METRIC: readonly Unit[] = ['mg', 'g', 'kg', 'ml', 'cl', 'dl', 'l', 'mm', 'cm', 'm', 'km'];

const isBase = (unit: Unit): unit is BaseUnit => unit in BASE_UNITS;

export const baseUnitOf = (unit: Unit): BaseUnit =>
  isBase(unit) ? unit : baseUnitOf(DEFINITIONS[unit][1]);

export const kindOf = (unit: Unit): UnitKind => BASE_UNITS[baseUnitOf(unit)];

/** Such units differ by powers of ten. */
export const isMetric = (unit: Unit): boolean => METRIC.includes(unit);

function inBaseUnits(count: string, unit: Unit): Rational {
  const value = parseRational(count);
  return isBase(unit) ? value : times(value, inBaseUnits(...DEFINITIONS[unit]));
}

const sizes: Record<string, Rational> = {};

/** How many of `other` make one `unit`. */
export const sizeIn = (unit: Unit, other: Unit): Rational =>
  (sizes[`${unit} ${other}`] ??= dividedBy(inBaseUnits('1', unit), inBaseUnits('1', other)));

export const unitName = (unit: Unit): Phrase => phrase(`unit.name.${unit}`, { count: 2 });

const unitsIn = (group: UnitGroup): readonly Unit[] => UNIT_GROUPS[group];

export const differsByCountry = (unit: Unit): boolean =>
  kindOf(unit) === 'volume' && !isMetric(unit);

/** What a bare "cup", "tbsp" or "degrees" means in a country. Elsewhere it is metric, or British. */
const LOCAL_UNITS: Readonly<Record<string, readonly Unit[] | undefined>> = {
  US: [...UNIT_GROUPS.us, 'F'],
  AU: ['tbspAU'],
};

export const localUnit = (units: readonly Unit[], region: string | null): Unit | undefined =>
  units.find((unit) => LOCAL_UNITS[region ?? '']?.includes(unit)) ?? units.at(0);

/** Under their headings. In the US, its own cups and spoons change places with the metric ones. */
export function inGroups(units: readonly Unit[], region: string | null): [UnitGroup, Unit[]][] {
  const swaps: Partial<Record<UnitGroup, UnitGroup>> =
    region === 'US' ? { kitchen: 'us', us: 'kitchen' } : {};
  return (Object.keys(UNIT_GROUPS) as UnitGroup[]).flatMap((usual) => {
    const group = swaps[usual] ?? usual;
    const members = unitsIn(group).filter((unit) => units.includes(unit));
    return members.length > 0 ? [[group, members]] : [];
  });
}

/** The message for two units that measure different things. */
export function mismatchOf(...units: [Unit, Unit]): Phrase | undefined {
  if (kindOf(units[0]) === kindOf(units[1])) return undefined;
  const [first, second] = units.map((unit) => phrase(`unit.kind.${kindOf(unit)}`));
  return phrase('measure.mismatch', { first, second });
}
