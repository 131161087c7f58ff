import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import chardet from 'chardet';
import { AppError } from '../../utils/AppError';
import { assertListSize } from './listLimits';
import { parsePaintLines } from './parsePaintLines';
import { parsePaintTable } from './parsePaintTable';

// File signatures, as Latin-1 text, of formats that people mistake for a list.
const ERROR_CODE_BY_SIGNATURE = [
  ['PK\x03\x04', 'listIsWorkbook'],
  ['\xD0\xCF\x11\xE0', 'listIsWorkbook'],
  ['%PDF', 'listIsDocument'],
  ['{\\rtf', 'listIsDocument'],
  ['\x89PNG', 'listIsImage'],
  ['\xFF\xD8\xFF', 'listIsImage'],
  ['GIF8', 'listIsImage'],
  ['RIFF', 'listIsImage'],
  ['\x00\x00\x00', 'listIsImage'],
];
const SIGNATURE_LENGTH = 8;
const ENCODING_SAMPLE_SIZE = 8192;

const MARKUP_START = /^\s*(<[?!a-z]|\{\s*"|\[\s*[{"])/i;
const LINE_END = /\r+\n?/g;

function assertTextFormat(bytes) {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const [, code] = ERROR_CODE_BY_SIGNATURE.find(([prefix]) => start.startsWith(prefix)) ?? [];
  if (code) throw new AppError(code, 'bytes start with the signature of a binary format');
}

/** chardet takes about 10 s per megabyte on Hermes, so it reads the part that is not ASCII. */
function getEncodingSample(bytes) {
  const start = Math.max(0, bytes.findIndex(byte => byte > 0x7f) - ENCODING_SAMPLE_SIZE / 4);
  return bytes.subarray(start, start + ENCODING_SAMPLE_SIZE);
}

function decodeText(bytes) {
  try {
    return legacyHookDecode(bytes, chardet.detect(getEncodingSample(bytes)));
  } catch (cause) {
    throw new AppError('listUnreadable', 'bytes have an unsupported encoding', { cause });
  }
}

/** Returns the rows (see createPaintRow) of a table with a header row, or of one paint a line. */
export function parsePaintText(rawText) {
  assertListSize(rawText.length);
  if (rawText.includes('\0') || MARKUP_START.test(rawText)) {
    throw new AppError('listUnreadable', 'rawText is binary data, JSON or markup');
  }
  const text = rawText.replace(LINE_END, '\n');
  const rows = parsePaintTable(text) ?? parsePaintLines(text);
  if (rows.length === 0) throw new AppError('listEmpty', 'rawText has no paint rows');
  return rows;
}

/**
 * Returns the rows of a CSV, TSV or text file.
 *
 * @param {Uint8Array} bytes
 * @throws {AppError} with a code that starts with `list` and names the cause.
 */
export function parsePaintList(bytes) {
  assertListSize(bytes.length);
  assertTextFormat(bytes);
  return parsePaintText(decodeText(bytes));
}
