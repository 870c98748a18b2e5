/** Writes each message's placeholders as a type, which TypeScript cannot read from JSON itself. */
import { writeFileSync } from 'node:fs';

import en from '../src/i18n/en.json';

const PLURAL = /_(one|other)$/;

const placeholders: Record<string, string[]> = {};

function collect(tree: object, prefix: string) {
  for (const [name, text] of Object.entries(tree)) {
    if (typeof text !== 'string') collect(text, `${prefix}${name}.`);
    else {
      const names = (placeholders[prefix + name.replace(PLURAL, '')] ??= []);
      names.push(...(text.match(/(?<=\{\{)\w+/g) ?? []), ...(PLURAL.test(name) ? ['count'] : []));
    }
  }
}
collect(en, '');

const lines = Object.entries(placeholders).map(
  ([key, names]) =>
    `  '${key}': ${[...new Set(names)].map((name) => `'${name}'`).join(' | ') || 'never'};`
);
writeFileSync(
  'src/types/placeholders.d.ts',
  `// Written by dev/messageTypes.ts.\nexport interface Placeholders {\n${lines.join('\n')}\n}\n`
);
