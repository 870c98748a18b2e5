/** Reads JSON Lines files of published questions, each with its `exact` answer. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const readLines = (file: string) =>
  readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line));

export const readFolder = (folder: string) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.jsonl'))
    .map((name) => ({ name, lines: readLines(join(folder, name)) }));
