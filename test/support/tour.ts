/** Every screen and dialog, in any language. The browser audit and the layout test both take it. */
import { keyIdsFor } from './keys';
import { clockStops } from './stops/clocks';
import { dateStops } from './stops/dates';
import { listStops } from './stops/lists';
import { measureStops } from './stops/measures';
import { moneyStops } from './stops/money';
import { storyStops } from './stops/stories';
import de from '../../src/i18n/de.json';
import en from '../../src/i18n/en.json';
import mi from '../../src/i18n/mi.json';

export const MESSAGES = { en, mi, de };

export const TOUR_SETTINGS = { afterEquals: 'stay' };

/** The test ids of what must be seen whole, without scrolling, wherever it is drawn. */
export const ALWAYS_IN_VIEW =
  /^(sum-line|sum-words|result-line|examples|cursor-buttons|picked-time|hand-clock|time-steppers|snackbar|step-footer|move-in-use|key-\w+|pad-\w+|box-in-use|message-in-use|tab-\w+)$/;

const DOUBTFUL_PASTES = { 'time-offers': '9:45 - 8:30', 'four-offers': '1-1/2 * €2,500' };

/** Starts on the welcome page of a device with no voice, and pauses at each screen. */
export async function tour({ tap, tapLast, tapId, type, waitForId, ...user }, language, pause) {
  const words = MESSAGES[language];
  const fill = async (...texts) => {
    for (const [at, text] of texts.entries()) await user.fill(at, text);
  };
  const ask = async (name, ...texts) => {
    await fill(...texts);
    await tap(words.form.workItOut);
    await pause(name);
  };
  const show = async (name, keys) => {
    await tapId('key-clear');
    await type(keys);
    await pause(`calculator-${name}`);
  };
  const work = async (name, sum, more = async () => {}) => {
    await show(name, `${sum}=`);
    await tap(words.calculator.steps);
    await more();
    await pause(name);
    await tapId('go-back');
  };
  /** Types in one box on the docked keypad, and sends the form so that it gets a message. */
  const dock = async (name, at, keys, send = words.form.workItOut) => {
    await user.focus(at);
    for (const id of keyIdsFor(keys)) await tapId(id.replace('key-', 'pad-'));
    await pause(`keypad-${name}`);
    await tap(send);
    await waitForId('message-in-use');
    await pause(`keypad-${name}-message`);
    await tapId('pad-hide');
  };
  /** Opens a question from the Everyday list, and comes back. */
  const visit = async (mode, stops) => {
    await tap(words.ask[mode].title);
    await stops();
    await tapId('go-back');
  };
  const nextMove = () => tapId('step-next');

  await waitForId('welcome-skip');
  await fill('Sam');
  await pause('welcome');
  await tap(words.welcome.start);
  await pause('calculator-empty');
  await tapId('tab-history');
  await waitForId('history-list');
  await pause('history-empty');
  await tapId('tab-calculator');

  await show('message', '2(3)=');
  await show('two-mends', '2+3)=');
  await show('long-message', '0*?=5=');
  await show('rewrite', '24/?=6=');
  for (const [name, text] of Object.entries(DOUBTFUL_PASTES)) {
    await tapId('key-clear');
    await user.copy(text);
    await tap(words.calculator.paste);
    await pause(`calculator-${name}`);
    if (!(await user.sees('see-question'))) continue;
    await tap(words.typing.seeChoices);
    await pause(name);
    await tap(words.common.cancel);
  }
  await show('replaced-sign', '3+*2=');
  await type('?+5');
  await pause('calculator-other-side');
  await show('mending', '3-12.99');
  await user.tapStartOfSum();
  await pause('calculator-cursor');
  await tap(words.calculator.cursorRight);
  await tap(words.calculator.cursorRight);
  await tapId('key-delete');
  await tapId('key-equals');
  await pause('calculator-gap');
  await show('typing', '52-27');
  await tap(words.calculator.read);
  await waitForId('snackbar');
  await pause('notice');
  await show('notice-mends', '2+3)=');
  await show('notice-long-answer', '987654*98765=');
  await show('notice-again', '7');
  await tap(words.common.close);
  await work('workings', '2+3*4', () => tapLast(words.workings.showMeHow));
  await work('number-line', '52-27', async () => {
    await tap(words.letMeTry.title);
    await pause('let-me-try');
    for (const key of ['9', '8', 'check']) await tapId(`pad-${key}`);
    await pause('let-me-try-hint');
    await tap(words.letMeTry.showAnswer);
    await pause('let-me-try-answer');
    await tapId('pad-done');
    await nextMove();
  });
  await work('columns', '4003-1278', nextMove);
  await work('sharing', '17/5', nextMove);
  await work('long-division', '864/24');
  await work('more-digits', '28000/12', () => tap(words.answer.form.moreDigits));
  await pause('calculator-more-digits-chosen');
  await work('left-over', '28000/12', () => tap(words.answer.form.leftOver));
  await pause('calculator-left-over-chosen');
  await work('as-percent', '3/4', () => tap(words.answer.form.percent));
  await work('fractions', '1|2+1|3', nextMove);
  await work('mixed-numbers', '7|3|4-3|1|2', nextMove);
  await show('scrolling-answer', '2^80=');
  await work('long-sum', '(12.5+7)^2-380/(2-6)*11+15%');
  await work('long-numbers', '123456789012345*987654');
  await show('root-unfinished', '2+r');
  await show('root-negative', 'r-4=');
  await show('root-of-answer', '7+9=r');
  await work('root-between', 'r50', nextMove);
  await work('root-nested', 'r(r81+4^2)');
  await work('root-wrapped', 'r(1250.75+380*11-1|4+99999)+2^r4');
  await work('solve', '3+?=5');
  await work('same-size-pieces', '1|2=?|4');
  await work('solve-blocks', '2.5*(?-14)=60');
  await work('percent-square', '15%*80');
  await show('answer', '1250+39*3=');
  await tapId('open-meaning');
  await waitForId('place-chart');
  await pause('meaning');
  await tap(words.meaning.digitByDigit);
  await pause('meaning-digits');
  await tap(words.meaning.ask.round);
  await tap(words.place.wholes.split('/')[2]);
  await ask('round');
  await tapId('go-back');
  await tap(words.meaning.ask.compare);
  await ask('compare-bars', '2/3', '3/4');
  await ask('compare-line', '-1250', '-1249');
  await tapId('go-back');
  await tapId('go-back');

  await tapId('key-clear');
  await tap(words.everyday.title);
  await pause('everyday');
  for (const stops of [storyStops, clockStops, moneyStops, listStops, measureStops, dateStops])
    await stops({
      ...user,
      tap,
      tapLast,
      tapId,
      waitForId,
      words,
      fill,
      ask,
      dock,
      visit,
      pause,
    });
  await tapId('go-back');

  await tapId('tab-time');
  await dock('time', 0, '2570');
  await fill('9:00', '05:00');
  await pause('time-form');
  await ask('midnight');
  await tapLast(words.common.no);
  await pause('midnight-offers');
  await tap(words.common.cancel);
  await tap(words.time.pick.split(':')[0]);
  await waitForId('picked-time');
  await pause('wheels');
  await tapLast(words.time.clock);
  await pause('clock');
  await tap(words.common.done);
  await ask('time', '9:45', '12:00');
  await tap(words.answer.form.decimalHours);
  await pause('decimal-hours');
  await tap(words.time.elapsed.name);
  await ask('elapsed', '21:50', '30', '25');
  await tap(words.time.addDurations.name);
  await ask('durations', '1', '50', '2', '35');

  await tapId('tab-percent');
  await ask('percent-message');
  await tap(words.ask.of.title);
  await pause('percent-questions');
  await tap(words.ask.percentOff.title);
  await fill('79.99', '30');
  await pause('percent-form');
  await ask('percent');
  await tap(words.percent.topic.tax);
  await tap(words.ask.removeTax.way);
  await ask('tax', '115', '15');

  await tapId('tab-history');
  await tapId('history-delete');
  await pause('history');
  await tapId('history-open');
  await waitForId('step-next');
  await pause('history-workings');
  // On a tablet they are beside the list.
  if (await user.sees('go-back')) await tapId('go-back');
  await tap(words.history.clear.button);
  await pause('history-confirm');
  await tap(words.common.cancel);

  await tapId('tab-settings');
  await pause('settings');
  await tap(words.settings.shadeColor.blue);
  await tap(words.settings.moreKeys);
  await pause('settings-keys');
  await tap(words.settings.keyWords.own);
  await pause('own-word');
  await tap(words.common.cancel);
  await tap(words.settings.digitKeys.wide);
  await tapId('tab-calculator');
  await show('two-rows', 'r9');
  await tapId('tab-settings');
  await tap(words.settings.layout.traditional);
  for (const fold of [words.settings.decimalMode.fixed, words.settings.percentPresets.title]) {
    await tap(fold);
  }
  await pause('settings-numbers');
  await tap(words.settings.taxPresets.add);
  await pause('preset');
  await dock('dialog', 0, '150', words.common.save);
  await tap(words.common.cancel);
  await tap(words.common.delete.replace('{{name}}', '15'));
  await pause('preset-deleted');
  await tap(words.settings.reset.button);
  await pause('reset');
  await tap(words.common.cancel);
  await tapId('tab-time');
  await dock('traditional', 2, '.30');
  await tapId('tab-calculator');
  await pause('traditional');
  await show('traditional-message', '2(3)=');
  await tapId('tab-settings');
  await tap(words.settings.afterEquals.letMeTry);
  await tapId('tab-calculator');
  await show('let-me-try-step', '12+3*4=');
}
