/** Paints "Show me how" into build/filmstrips/. Jest does the work, as it can run the components. */
import jest from 'jest';

const USAGE = `npm run filmstrips -- [en|mi|de] QUESTION… [OPTION…]

A question is a sum in plain form, a question as JSON, or a family in test/support/families.
  --all           every method of a step, not only the first
  --cover         pictures alone
  --try           numbers hidden, as in "Let me try"
  --random=12     generated questions for each family, in place of its examples
  --seed=7        other generated questions
  --size=576x380  the frame
  --text=2 --font=dyslexic --dark
  --out=NAME      the folder under build/filmstrips/`;

const OPTIONS = /^--(all|cover|try|dark|(?:random|seed|size|text|font|out)(?==))(?:=(\w[\w.-]*))?$/;

const options = {};
const questions = [];
for (const word of process.argv.slice(2)) {
  const [, name, value = true] = OPTIONS.exec(word) ?? [];
  if (name) options[name] = value;
  else if (/^--[a-z]{2}/.test(word)) options.help = true;
  else if (/^(en|mi|de)$/.test(word)) options.language = word;
  else questions.push(word.startsWith('{') ? JSON.parse(word) : word);
}

if (options.help || questions.length === 0) {
  console.error(USAGE);
  process.exit(2);
}

const { language, font, dark, text = 1, size = '296x200', random = 0, seed = 1, ...rest } = options;
const [width, height] = size.split('x').map(Number);
process.env.SUMLIGHT_FILMSTRIPS = JSON.stringify({
  ...rest,
  questions,
  random: Number(random),
  seed: Number(seed),
  look: { language, font, dark, textScale: Number(text), width, height },
});
process.env.NODE_ENV = 'test';
await jest.run([
  ...['--config', 'jest.layout.config.js', '--selectProjects', 'android'],
  ...['--testPathPattern', 'filmstrips.layout'],
]);
