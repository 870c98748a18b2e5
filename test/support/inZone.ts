/** Run as a program of its own, since Jest cannot change its time zone. Questions come on stdin. */
import { readFileSync } from 'node:fs';

import { weekdayOf } from '../../src/services/dates';
import { localDate } from '../../src/services/device/localDate';
import { explain } from '../../src/services/questions';

const answers = JSON.parse(readFileSync(0, 'utf8')).map(({ zone, moment, questions }) => {
  process.env.TZ = zone;
  const results = questions.map((question) => {
    const { result, steps } = explain(question) as any;
    return [result, weekdayOf(question.date ?? question.from), steps.map(({ after }) => after)];
  });
  return { today: localDate(new Date(moment)), results };
});
process.stdout.write(JSON.stringify(answers));
