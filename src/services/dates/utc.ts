import { constructFromSymbol } from 'date-fns/constants';

const { getUTCDate, getUTCDay, getUTCFullYear, getUTCMonth } = Date.prototype;
const { setUTCDate, setUTCFullYear, setUTCHours, setUTCMonth } = Date.prototype;
const { getUTCHours, getUTCMinutes, getUTCSeconds } = Date.prototype;

const UTC_METHODS = {
  getDate: getUTCDate,
  getDay: getUTCDay,
  getFullYear: getUTCFullYear,
  getHours: getUTCHours,
  getMinutes: getUTCMinutes,
  getMonth: getUTCMonth,
  getSeconds: getUTCSeconds,
  setDate: setUTCDate,
  setFullYear: setUTCFullYear,
  setHours: setUTCHours,
  setMonth: setUTCMonth,
  [constructFromSymbol]: inUtc,
};

/**
 * A Date that date-fns works on in UTC. Local time may lack a day: Samoa had no 30 December 2011.
 * With the subclass in @date-fns/utc, the browser test of that day gets the wrong weekday.
 */
export function inUtc(value: Date | number | string): Date {
  return Object.assign(new Date(value), UTC_METHODS);
}
