import { type FormInputs, mapSaved } from '@/services/forms';

import { definitionOf, type Question } from './registry';

function cut(name: string, length: number): string {
  const characters = [...name];
  if (length === 0) return '';
  return characters.length > length + 1 ? `${characters.slice(0, length).join('')}…` : name;
}

/** The same question, with each name that the user gave cut to this many characters. */
export function shortenNames(question: Question & FormInputs, length: number): Question {
  if (question.mode === 'sum') return question;
  const changed = Object.entries(definitionOf(question.mode).fields)
    .filter(([name]) => name in question)
    .map(([name, field]) => [
      name,
      mapSaved(field, question[name], ({ kind }, saved) =>
        kind === 'name' ? cut(String(saved), length) : saved
      ),
    ]);
  return { ...question, ...Object.fromEntries(changed) };
}
