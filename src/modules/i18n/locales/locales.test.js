import mapValues from 'lodash/mapValues';
import { en } from './en';
import { es } from './es';

function flattenResource(resource, prefix = '') {
  const entries = Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : Object.entries(flattenResource(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

function listPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

const englishStrings = flattenResource(en);
const spanishStrings = flattenResource(es);

test('English and Spanish have the same keys', () => {
  expect(Object.keys(spanishStrings).sort()).toEqual(Object.keys(englishStrings).sort());
});

test('English and Spanish use the same placeholders', () => {
  expect(mapValues(spanishStrings, listPlaceholders)).toEqual(
    mapValues(englishStrings, listPlaceholders),
  );
});

test('no string is empty', () => {
  expect([...Object.values(englishStrings), ...Object.values(spanishStrings)]).not.toContain('');
});
