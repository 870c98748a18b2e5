/** Lets a question whose fields have changed still take what an earlier release saved. */
import * as z from 'zod/mini';

import type { QuestionDefinition } from './defineQuestion';

type Earlier<Mode, Shape extends z.core.$ZodShape> = { readonly mode: Mode } & z.output<
  z.ZodMiniObject<Shape>
>;

/** `shape` has all the earlier fields. It is told apart by one that the question no longer has. */
export function withEarlierForm<
  Question extends object,
  Mode extends string,
  OfTopic,
  Shape extends z.core.$ZodShape,
>(
  definition: QuestionDefinition<Question, Mode, OfTopic>,
  shape: Shape,
  toPresent: (earlier: Earlier<Mode, Shape>) => NoInfer<Question>
): QuestionDefinition<Question | Earlier<Mode, Shape>, Mode, OfTopic> {
  const gone = Object.keys(shape).filter((name) => !(name in definition.fields));
  const isEarlier = (question: object): question is Earlier<Mode, Shape> =>
    gone.some((name) => name in question);
  const upgrade = (question: Question | Earlier<Mode, Shape>): Question =>
    isEarlier(question) ? toPresent(question) : question;
  const earlier: z.ZodMiniType = z.object({ mode: z.literal(definition.mode), ...shape });
  return {
    ...definition,
    schema: z.union([definition.schema, earlier as z.ZodMiniType<Earlier<Mode, Shape>>]),
    upgrade,
    explain: (question, options) => definition.explain(upgrade(question), options),
  };
}
