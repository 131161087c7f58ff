import { tokenizeText } from './tokenizeText';

test.each([
  ['splits at punctuation', 'Blue-Green (Dark)/Azul', ['blue', 'green', 'dark', 'azul']],
  ['drops apostrophes', "Bugman's Nurgle’s", ['bugmans', 'nurgles']],
  ['keeps a numeric code whole', '70.950 21-03 70,95', ['70950', '2103', '7095']],
  ['unifies regional spellings', 'Gray Colour', ['grey', 'color']],
  ['keeps non-Latin words', 'Красная 赤', ['красная', '赤']],
  ['returns no token for punctuation alone', ' - ?', []],
])('tokenizeText %s', (_title, text, expected) => {
  expect(tokenizeText(text)).toEqual(expected);
});
