import { splitLicenseParagraphs } from './licenseNotices';

test('splitLicenseParagraphs joins wrapped lines', () => {
  expect(splitLicenseParagraphs('one\ntwo\n\nthree')).toEqual(['one two', 'three']);
});

test('splitLicenseParagraphs keeps each copyright statement on its own line', () => {
  expect(splitLicenseParagraphs('Copyright A\nCopyright B')).toEqual(['Copyright A\nCopyright B']);
});
