/** The numbers that a fact, a phrase or a move's picture holds, as written and without signs. */

/** A fraction counts as one number. */
export const numbersInSum = (text) => text.match(/[\d.|?]+/g) ?? [];

/** A fraction also shows its parts. */
function withParts(number) {
  const parts = number.split('|');
  return parts.length === 1 ? parts : [number, ...parts, parts.slice(-2).join('|')];
}

export function numbersIn(value) {
  if (typeof value !== 'object') {
    return numbersInSum(String(value))
      .flatMap(withParts)
      .filter((number) => !number.includes('?'));
  }
  const { minutes, time, pieces, list, values: { count, ...values } = {} } = value;
  if (minutes !== undefined) return [minutes, Math.floor(minutes / 60), minutes % 60].map(String);
  if (time) return time.split(':').flatMap((part) => [part, String(Number(part))]);
  return pieces ? [pieces] : (list ?? Object.values(values)).flatMap(numbersIn);
}

const isLabel = (data) => data?.sizedAs !== undefined;

function everythingIn(data) {
  if (typeof data !== 'object' || data === null) return [];
  return isLabel(data) ? [data] : [data, ...Object.values(data).flatMap(everythingIn)];
}

export const labelsOn = (picture) => everythingIn(picture).filter(isLabel);

export const numbersOn = (labels) => labels.flatMap(({ value = '' }) => numbersIn(value));

/** Each list of one-digit labels, read as a row of digits. */
const digitRowsOn = (picture) =>
  everythingIn(picture)
    .filter((data) => Array.isArray(data) && data.some(isLabel))
    .map((row) => row.map((label) => (/^\d$/.test(label?.value) ? label.value : ' ')).join(''));

/** The numbers of a sum that are neither a label nor a run of digits, as 86 is in 864. */
export function missingFrom(picture, text) {
  const shown = numbersOn(labelsOn(picture));
  return numbersInSum(text)
    .filter((number) => !number.includes('?') && !shown.includes(number))
    .filter((number) => !digitRowsOn(picture).some((row) => row.includes(number.replace('.', ''))));
}
