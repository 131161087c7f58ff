import { convertPathToUri, convertUriToPath } from './fileUri';

const PATH = '/cache/Año #1 100%?.csv';

test('convertPathToUri percent-encodes each path segment', () => {
  expect(convertPathToUri(PATH)).toBe('file:///cache/A%C3%B1o%20%231%20100%25%3F.csv');
});

test('convertUriToPath is the inverse of convertPathToUri', () => {
  expect(convertUriToPath(convertPathToUri(PATH))).toBe(PATH);
});
