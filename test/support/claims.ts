/** What each sentence that puts an equality into words states, for the reference evaluator. */
import { DATE_CLAIMS } from './calendar';
import { inOneUnit } from './measures';

const DAY = 24 * 60;

function minutesIn({ time, minutes, list, values }) {
  if (time) return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return list ? list.map(minutesIn).reduce((a, b) => a + b) : (minutes ?? values.number);
}

const onClock = (from, length, to) =>
  `${(minutesIn(from) + minutesIn(length)) % DAY}=${minutesIn(to) % DAY}`;
const after = ({ from, length, result }) => onClock(from, length, result);
const before = ({ from, length, result }) => onClock(result, length, from);
const share = ({ percent, whole, part }) => `(${percent})*(${whole})=${part}`;

/** The value of the sum, the "?" or the step that a sentence stands beside. */
function subject({ question, answer, step }) {
  if (answer.kind === 'unknown') return '?';
  return question.text ?? step.after;
}

const sameValue = ({ number }, context) => `${subject(context)}=${number}`;

const rewritten = ({ number, result }) => `${number}=${result}`;
const moreThan = ({ less, result }) => `${less}<${result}`;
const halfUnit = ({ place, value }) => `10^${place}/${value.endsWith('%') ? 200 : 2}`;

const sameSize = ({ one, many }) => `${inOneUnit(one)}=${inOneUnit(many)}`;
const converted = ({ found }, { question }) =>
  sameSize({ one: found, many: { measure: question.amount, unit: question.from } });

const forPeople = (people, shown, { serves, ingredients }) =>
  `${ingredients[0][0].split(' ')[0]}/${serves}*${people}=${shown.measure ?? shown}`;
const packCosts =
  (pack) =>
  ({ unit, cost }, { question }) => {
    const size = inOneUnit({ measure: question[`${pack}Size`], unit: question[`${pack}Unit`] });
    return `${question[`${pack}Price`]}/${size}*${inOneUnit(unit)}=${cost}`;
  };

export const CLAIMS = {
  'rule.share': (values) => share({ ...values, part: values.share }),
  'rule.shareAsTimes': (values) => `${values.share}=${values.factor}`,
  'workings.nowWeHave': ({ sum }, { question, answer }) =>
    answer.kind === 'arithmetic' && `${question.text}=${sum}`,
  'workings.missingIs': sameValue,
  'answer.shared': ({ sum, result: { values } }, { answer }) => {
    const groups = answer.steps.at(-1).operands[1];
    return [`${sum}=${values.whole}+${values.left}/${groups}`, `${values.left}<${groups}`];
  },
  'picture.balance': ({ left, right }) => `${left}=${right}`,
  'picture.between': ({ low, value, high }) => [`${low}<${value}`, `${value}<${high}`],
  'percent.found.part': share,
  'percent.found.percent': share,
  'percent.found.whole': share,
  'ask.findWhole.asked': share,
  'percent.partIs': (values, { picture, question }) =>
    share({ ...values, whole: picture.captions?.[0].values.whole ?? question.amount }),
  'percent.scaleUp': ({ percent, lots, easy }) => `${percent}=${lots}*${easy}`,
  'percent.went.up': ({ percent }, { question }) => `${question.from}+${percent}=${question.to}`,
  'percent.went.down': ({ percent }, { question }) =>
    `${percent}=1-${question.to}/${question.from}`,
  'ask.split.roundedDown': ({ exact, result }) => [
    `${result}<${exact}`,
    `${exact.replace('~', '')}<${result}+0.01`,
  ],
  'ask.enough.change': ({ price, gap, paid }) => `${price}+${gap}=${paid}`,
  'ask.enough.short': ({ price, gap, paid }) => `${paid}+${gap}=${price}`,
  'measure.multiply': sameSize,
  'measure.divide': sameSize,
  'measure.holds': sameSize,
  'measure.degrees.multiply': ({ factor }) => `${factor}=9/5`,
  'measure.degrees.divide': ({ factor }) => `${factor}=9/5`,
  'measure.doubleLine': ({ top, bottom }) => sameSize({ one: top, many: bottom }),
  'ask.convert.answer': ({ found }, context) =>
    found.key !== 'measure.about' && converted({ found }, context),
  'ask.convert.also': ({ amount }, context) =>
    !/about|pinch/.test(JSON.stringify(amount)) && converted({ found: amount }, context),
  'ask.recipe.each': ({ each }, { question }) => forPeople('1', each, question),
  'ask.recipe.bar': ({ people, needed }, { question }) => forPeople(people, needed, question),
  'ask.cheaper.firstCosts': packCosts('first'),
  'ask.cheaper.secondCosts': packCosts('second'),
  ...DATE_CLAIMS,
  'workings.rewritten': rewritten,
  'ask.compare.sameAs': rewritten,
  'ask.compare.more': moreThan,
  'ask.compare.moreIn': moreThan,
  'ask.compare.biggerThan': moreThan,
  'ask.compare.onlyBelow': ({ number }) => `${number}<0`,
  'ask.compare.bigger': ({ number }, { question }) =>
    `${question.first}/2+${question.second}/2<${number}`,
  'ask.round.nearer': ({ value, result, other }) => `(${value}-${result})^2<(${value}-${other})^2`,
  'ask.round.landsOn': ({ result }, { question }) => `${question.value}=${result}`,
  'ask.round.halfwayIs': ({ result }, { question, answer }) =>
    `(${result}-${answer.result})^2=(${halfUnit(question)})^2`,
  'ask.round.halfwayUp': ({ value, result }, { question }) =>
    `${value}+${halfUnit(question)}=${result}`,
  'ask.round.halfwayDown': ({ value, result }, { question }) => [
    `${value}<0`,
    `${value}-${halfUnit(question)}=${result}`,
  ],
  // Moves: adding
  'moves.adding.split': ({ number, first, second }) => `${number}=${first}+${second}`,
  'moves.adding.frames.needs': ({ number, gap }) => `${number}+${gap}=10`,
  'moves.adding.doubles.isDouble': ({ all, half }) => `${all}=2*${half}`,
  'moves.adding.inUnits.add': ({ first, second, result }) =>
    `${first.values.number}+${second.values.number}=${result.values.number}`,
  'moves.adding.inUnits.subtract': ({ first, second, result }) =>
    `${first.values.number}-${second.values.number}=${result.values.number}`,
  'moves.adding.roundFirst.almost': ({ near, round }) => [
    `${near}<${round}`,
    `${round}*0.89<${near}`,
  ],
  'moves.adding.rounding.between': ({ low, value, high }) => [
    `${low}<${value}`,
    `${value}<${high}`,
  ],

  // Moves: multiplying
  'moves.multiplying.easier.multiply': ({ from, factor, to }) => `${to}=${factor}*${from}`,
  'moves.multiplying.easier.divide': ({ from, factor, to }) => `${to}=${from}/${factor}`,

  // Moves: dividing
  'moves.sizeCheck': ({ rough, result }) => `${rough}=${result}`,
  'moves.dividing.withLeftOver': ({ sum, wholes, left }) => {
    const [, b] = sum.split('/');
    return [`${sum}=${wholes}+${left}/${b}`, `${left}<${b}`];
  },
  'moves.dividing.written.fit': ({ b, digit, amount }) => [
    `${digit}*${b}<${amount}+1`,
    `${amount}<(${digit}+1)*${b}`,
  ],
  'moves.dividing.written.fitAndLeft': ({ b, digit, amount, left }) => [
    `${digit}*${b}+${left}=${amount}`,
    `${left}<${b}`,
  ],
  'moves.dividing.written.noFit': ({ b, amount }) => `${amount}<${b}`,

  // Moves: fractions
  'moves.fractions.percent.halve': ({ percent, easy }) => `${percent}=${easy}/2`,
  'moves.fractions.percent.multiply': ({ percent, by, easy }) => `${percent}=${by}*${easy}`,

  'moves.time.takes': ({ from, length, to }) => onClock(from, length, to),
  'time.makes': ({ parts, result }) => `${minutesIn(parts)}=${minutesIn(result)}`,
  'time.elapsed.line': after,
  'time.elapsed.lastLine': after,
  'time.countBack.line': before,
  'time.countBack.lastLine': before,
  'time.difference.line': ({ from, result, to }) => onClock(from, result, to),
  'time.difference.breakLine': ({ span, rest, result }) =>
    `${span.minutes}-${rest.minutes}=${result.minutes}`,
};
