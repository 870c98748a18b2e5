/** The sizes that the app accepts. */

export const LIMITS = {
  sumLength: 400,
  bracketDepth: 20,
  /** Each root inside another makes the line taller. */
  rootDepth: 5,
  typedDigits: 30,
  /** The furthest place from the ones that a number is rounded to. */
  place: 100,
  percentRate: 1000,
  taxRate: 100,
  /** The most money that is laid out as notes and coins. */
  cash: 100_000,
  people: 1000,
  hours: 999,
  listRows: 50,
  nameLength: 30,
  /** The largest denominator that is drawn as a pie. */
  pieDenominator: 12,
} as const;
