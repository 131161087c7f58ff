import fs from 'node:fs';
import { resolve } from 'node:path';

const ROOT_DIRECTORY = resolve(__dirname, '../..');

export const FONT_FILE_NAMES = fs
  .readdirSync(`${ROOT_DIRECTORY}/assets/fonts`)
  .filter(fileName => fileName.endsWith('.ttf'));

/** Returns the text of a file without XML comments, with each run of whitespace as one space. */
export function readProjectFile(relativePath) {
  return fs
    .readFileSync(`${ROOT_DIRECTORY}/${relativePath}`, 'utf8')
    .replace(/<!--.*?-->/gs, '')
    .replace(/\s+/g, ' ');
}
