/** Text such as `12/03/2024`, whose slashes and dashes are not meant to divide or take away. */
const DATE = /(?<![\d.,/])(\d{1,4})([-/.])(\d\d?)(?:\2(\d{1,4}))?(?![.,/]?\d)/g;
/** As in German, `24.12.`, which would pass for 24.12 and a full stop. A price is no date. */
const WITHOUT_YEAR = /(?<![\d.,/$€£])(\d\d?)\.(\d\d?)\.(?![\d.])/g;
const MONTH = [
  'jan(?:uary?)?|feb(?:ruary?)?|mar(?:ch)?|märz?|apr(?:il)?|ma[yi]|jun[ei]?|jul[yi]?|aug(?:ust)?',
  'sep(?:t|tember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?',
  'kohitātea|huitanguru|poutūterangi|paengawhāwhā|haratua|pipiri|hōngongoi|hereturikōkā|mahuru',
  'whiringa-ā-(?:nuku|rangi)|hakihea',
  'hānuere|pēpuere|māehe|āperira|mei|hune|hūrae|ākuhata|hepetema|oketopa|noema|tīhema',
].join('|');
const WITH_MONTH_NAME = new RegExp(
  `\\b\\d\\d?(?:\\.|st|nd|rd|th)?[ -]?(?:of? )?(?:${MONTH})(?![a-z])|\\b(?:${MONTH})\\.? \\d\\d?(?!\\d)`,
  'i'
);
const FULL_YEAR = /^(19|20)\d\d$/;

const isDayAndMonth = (day: string, month: string): boolean =>
  /^(0?[1-9]|[12]\d|3[01])$/.test(day) && /^(0?[1-9]|1[0-2])$/.test(month);

function isDate([typed, first, mark, second, third = '']: string[]): boolean {
  if (FULL_YEAR.test(first)) return isDayAndMonth(third, second);
  if (!isDayAndMonth(first, second) && !isDayAndMonth(second, first)) return false;
  const hasLeadingZero = /\b0/.test(typed);
  if (third === '') return mark === '/' && hasLeadingZero;
  // `20-5-10` is far more often a sum, and `20/5/10` a date.
  return third.length === 2 ? mark !== '-' || hasLeadingZero : FULL_YEAR.test(third);
}

/** A part that looks like a date. */
export const dateIn = (text: string): string | undefined =>
  [...text.matchAll(DATE)].find(isDate)?.[0] ??
  [...text.matchAll(WITHOUT_YEAR)].find(([, day, month]) => isDayAndMonth(day, month))?.[0] ??
  WITH_MONTH_NAME.exec(text)?.[0];
