import { resolveLanguage } from './resolveLanguage';

test('an explicit setting overrides the system languages', () => {
  expect(resolveLanguage('en', ['es-ES'])).toBe('en');
});

test('the system setting takes the first supported language', () => {
  expect(resolveLanguage('system', ['ca-ES', 'es-ES', 'en-GB'])).toBe('es');
});

test('English is the fallback when no system language is supported', () => {
  expect(resolveLanguage('system', ['de-DE'])).toBe('en');
});
