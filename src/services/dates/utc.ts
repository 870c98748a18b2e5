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
};

/** Makes date-fns work in UTC. In local time a day may be missing: Samoa had no 30 December 2011. */
export const IN_UTC = {
  in: (value: Date | number | string): Date => Object.assign(new Date(value), UTC_METHODS),
};
